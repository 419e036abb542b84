import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserSession } from '@/services/UserSession';

/** The reasons for which a user's access ends while their pending work can still upload. */
export type AccessLossReason = 'user_removed' | 'plan_lapsed';

export type SignOutReason = AccessLossReason | 'offline_too_long' | 'auth_session_ended';

export type AuthState =
  | { status: 'starting' }
  | { status: 'start_failed' }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; session: UserSession }
  | { status: 'final_upload'; session: UserSession; reason: AccessLossReason };

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(): AuthStore {
  return createStore<AuthState>(() => ({ status: 'starting' }));
}
