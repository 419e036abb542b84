import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Adapters } from '../adapters';
import { getApiUrl } from './apiUrl';
import { nativeCamera } from './nativeCamera';
import { getNativeDateTimePicker } from './nativeDateTimePicker';
import { createNativeDevice } from './nativeDevice';
import { nativeFileStore } from './nativeFileStore';
import { nativeHttpAdapter } from './nativeHttpAdapter';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { createNativeNotifier } from './nativeNotifier';
import { nativeSecureStore } from './nativeSecureStore';
import { createNativeSqlite } from './nativeSqlite';
import { createPlanEntitlementService } from './planEntitlementService';
import { createSyncPushGateway } from './syncPushGateway';

/** Call it once, when the bundle loads: it registers handlers that must exist without any screen. */
export function createNativeAdapters(): Adapters {
  const keyValueStore = createAsyncStorage('rondel');
  const notifier = createNativeNotifier(keyValueStore);
  return {
    apiUrl: getApiUrl(),
    httpAdapter: nativeHttpAdapter,
    sqlite: createNativeSqlite(nativeSecureStore),
    keyValueStore,
    secureStore: nativeSecureStore,
    fileStore: nativeFileStore,
    network: createNativeNetworkMonitor(),
    camera: nativeCamera,
    dateTimePicker: getNativeDateTimePicker(),
    notifier,
    device: createNativeDevice(),
    createPushGateway: source => createSyncPushGateway(notifier, keyValueStore, source),
    createEntitlementService: createPlanEntitlementService,
  };
}
