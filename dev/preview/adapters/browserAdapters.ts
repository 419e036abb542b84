import type { Notification } from '@rondel/domain';
import axios from 'axios';
import type { Adapters } from '@/platform/adapters';
import { Emitter } from '@/utils/Emitter';
import { createFakeEntitlementService } from '../../fakes/fakeEntitlementService';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { FakePushGateway } from '../../fakes/FakePushGateway';
import { applyNetworkConditions } from '../../fakes/networkConditions';
import { previewSettings } from '../previewSettings';
import { browserCamera } from './browserCamera';
import { browserDateTimePicker } from './browserDateTimePicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { createBrowserSqlite } from './browserSqlite';

export const notifier = new FakeNotifier(() => previewSettings.getState().areNotificationsDenied);
export const scriptedAlerts = new Emitter<Notification>();

const httpAdapter = applyNetworkConditions(axios.getAdapter('xhr'), previewSettings.getState);

export const browserAdapters: Adapters = {
  apiUrl: `${location.origin}/api`,
  httpAdapter,
  sqlite: createBrowserSqlite(),
  keyValueStore: createBrowserKeyValueStore('storage'),
  secureStore: createBrowserKeyValueStore('keychain'),
  fileStore: createBrowserFileStore(httpAdapter),
  camera: browserCamera,
  dateTimePicker: browserDateTimePicker,
  notifier,
  network: {
    subscribeToConnectivity(listener) {
      listener(!previewSettings.getState().isOffline);
      return previewSettings.subscribe(settings => listener(!settings.isOffline));
    },
  },
  device: {
    name: 'Browser preview',
    getTime: () => Date.now(),
    openSettings: async () => {
      previewSettings.setState({
        isCameraDenied: false,
        isGalleryDenied: false,
        areNotificationsDenied: false,
      });
    },
    openDocument: async ({ uri }) => {
      window.open(uri);
    },
  },
  createPushGateway: source => new FakePushGateway(notifier, source, scriptedAlerts),
  createEntitlementService: readOrganisation =>
    createFakeEntitlementService(readOrganisation, () => previewSettings.getState().isPlanLapsed),
};
