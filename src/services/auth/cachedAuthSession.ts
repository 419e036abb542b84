import type { Instant, User } from '@rondel/domain';
import { v4 as generateRandomId } from 'uuid';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { AccessLossReason } from '@/stores/authStore';

const AUTH_SESSION_KEY = 'auth-session';
const DEVICE_ID_KEY = 'device-id';

/** What lets a signed-in user enter offline. It holds no token. */
export interface CachedAuthSession {
  user: User;
  signedInAt: Instant;
  accessLossReason: AccessLossReason | null;
}

export async function readCachedAuthSession(
  store: KeyValueStore,
): Promise<CachedAuthSession | null> {
  return JSON.parse((await store.getItem(AUTH_SESSION_KEY)) ?? 'null');
}

export function saveCachedAuthSession(
  store: KeyValueStore,
  authSession: CachedAuthSession,
): Promise<void> {
  return store.setItem(AUTH_SESSION_KEY, JSON.stringify(authSession));
}

export function deleteCachedAuthSession(store: KeyValueStore): Promise<void> {
  return store.removeItem(AUTH_SESSION_KEY);
}

/** Returns the installation's id, creating it on first use. */
export async function loadDeviceId(store: KeyValueStore): Promise<string> {
  const storedId = await store.getItem(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = generateRandomId();
  await store.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
