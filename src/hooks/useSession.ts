import { createContext } from 'react';
import type { UserSession } from '@/services/UserSession';
import { useRequiredContext } from './useRequiredContext';

export const UserSessionContext = createContext<UserSession | null>(null);

/** For other hooks. Screens and components use the hook of the resource that they need. */
export function useSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'SessionProvider');
}
