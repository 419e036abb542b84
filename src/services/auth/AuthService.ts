import { startSignIn, verifyCode } from '@rondel/api-client';
import type { Client } from '@rondel/api-client/client';
import { addDays, OFFLINE_GRACE_DAYS } from '@rondel/domain';
import type { Adapters } from '@/platform/adapters';
import {
  type AccessLossReason,
  type AuthState,
  createAuthStore,
  type SignOutReason,
} from '@/stores/authStore';
import { logError } from '@/utils/logError';
import { SerialQueue } from '@/utils/SerialQueue';
import { createApiClient } from '../api/apiClient';
import type { AccessEvent } from '../sync/SyncScheduler';
import { UserSession } from '../UserSession';
import {
  type CachedAuthSession,
  deleteCachedAuthSession,
  loadDeviceId,
  readCachedAuthSession,
  saveCachedAuthSession,
} from './cachedAuthSession';
import { TokenManager } from './TokenManager';

const instances = new WeakMap<Adapters, AuthService>();

/** The screens and background fetch share one instance, so that only one sync runs at a time. */
export function getAuthService(adapters: Adapters): AuthService {
  const instance = instances.get(adapters) ?? new AuthService(adapters);
  instances.set(adapters, instance);
  return instance;
}

/** Signs users in and out, and owns the signed-in user's `UserSession`. */
export class AuthService {
  readonly store = createAuthStore();
  private readonly client: Client;
  private readonly transitions = new SerialQueue();

  constructor(private readonly adapters: Adapters) {
    this.client = createApiClient(adapters);
  }

  getSession(): UserSession | null {
    const state = this.store.getState();
    return 'session' in state ? state.session : null;
  }

  /** Opens the cached auth session, or ends it when it has expired. Call at launch and on each return to the foreground. */
  restoreSession(): Promise<void> {
    return this.transitions.enqueueTask(async () => {
      try {
        await this.openCachedSession();
      } catch (error) {
        logError(error);
        if (!this.getSession()) {
          this.setState({ status: 'start_failed' });
        }
      }
    });
  }

  async requestCode(email: string): Promise<void> {
    await startSignIn({ client: this.client, body: { email } });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { keyValueStore, device } = this.adapters;
    const deviceId = await loadDeviceId(keyValueStore);
    const { data } = await verifyCode({
      client: this.client,
      body: { email, code, deviceId, deviceName: device.name },
    });
    await this.transitions.enqueueTask(async () => {
      await new TokenManager(this.adapters, data.user.id).saveTokens(data);
      const signedInAt = new Date(device.getTime()).toISOString();
      await saveCachedAuthSession(keyValueStore, {
        user: data.user,
        signedInAt,
        accessLossReason: null,
      });
    });
    await this.restoreSession();
  }

  /** Keeps the user's database, so that unsent work uploads at their next sign-in. */
  signOut(): Promise<void> {
    return this.transitions.enqueueTask(async () => {
      const session = this.getSession();
      if (session) {
        await this.endSession(session, session.scheduler.accessLossReason);
      }
    });
  }

  /** Resolves when the sign-ins and sign-outs that have started are complete. */
  waitForTransitions(): Promise<void> {
    return this.transitions.waitForTasks();
  }

  private async openCachedSession(): Promise<void> {
    const cached = await readCachedAuthSession(this.adapters.keyValueStore);
    if (!cached) {
      if (this.store.getState().status !== 'signed_out') {
        this.setState({ status: 'signed_out', reason: null });
      }
      return;
    }
    const session = this.getSession() ?? (await this.openSession(cached));
    if (await this.isOfflineTooLong(session, cached)) {
      await this.endSession(session, session.scheduler.accessLossReason ?? 'offline_too_long');
    } else if (cached.accessLossReason) {
      this.setState({ status: 'final_upload', session, reason: cached.accessLossReason });
    } else {
      this.setState({ status: 'signed_in', session });
    }
  }

  private async openSession(cached: CachedAuthSession): Promise<UserSession> {
    const session = await UserSession.open(this.adapters, cached);
    session.scheduler.accessEvents.subscribe(event => {
      this.transitions
        .enqueueTask(() => this.handleAccessEvent(session, cached, event))
        .catch(logError);
    });
    return session;
  }

  private async isOfflineTooLong(
    session: UserSession,
    { signedInAt }: CachedAuthSession,
  ): Promise<boolean> {
    const isExpired = (): boolean => {
      // `signedInAt` is on the device's clock and `lastSyncAt` on the server's.
      const deviceTime = new Date(this.adapters.device.getTime()).toISOString();
      const { lastSyncAt } = session.syncStatus.getState();
      return (
        addDays(signedInAt, OFFLINE_GRACE_DAYS) <= deviceTime &&
        (lastSyncAt === null || addDays(lastSyncAt, OFFLINE_GRACE_DAYS) <= session.clock.getNow())
      );
    };
    if (isExpired()) {
      // The device clock may be wrong, so a reachable server decides.
      await session.scheduler.syncRecords();
    }
    return isExpired();
  }

  private async handleAccessEvent(
    session: UserSession,
    cached: CachedAuthSession,
    event: AccessEvent,
  ): Promise<void> {
    if (this.getSession() !== session) {
      return;
    }
    if (event.type === 'ended') {
      await this.endSession(session, event.reason);
    } else {
      await this.startFinalUpload(session, cached, event.reason);
    }
  }

  private async startFinalUpload(
    session: UserSession,
    cached: CachedAuthSession,
    reason: AccessLossReason,
  ): Promise<void> {
    this.setState({ status: 'final_upload', session, reason });
    await saveCachedAuthSession(this.adapters.keyValueStore, {
      ...cached,
      accessLossReason: reason,
    });
  }

  private async endSession(session: UserSession, reason: SignOutReason | null): Promise<void> {
    this.setState({ status: 'signed_out', reason });
    await (reason === 'user_removed' ? session.wipeAndClose() : session.close());
    await deleteCachedAuthSession(this.adapters.keyValueStore);
    await Promise.all([session.tokens.deleteTokens(), this.adapters.notifier.cancelAllAlerts()]);
  }

  private setState(state: AuthState): void {
    this.store.setState(state, true);
  }
}
