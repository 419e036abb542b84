import type { Adapters } from '@/platform/adapters';
import { getAuthService } from './auth/AuthService';

/** The body of the background fetch task. It works whether or not the screens are mounted. */
export async function runBackgroundSync(adapters: Adapters): Promise<void> {
  const authService = getAuthService(adapters);
  await authService.restoreSession();
  await authService.getSession()?.scheduler.syncNow();
  await authService.waitForTransitions();
  await authService.getSession()?.alerts.waitForAlerts();
  await authService.getSession()?.prefetcher.prefetchFiles();
}
