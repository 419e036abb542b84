import type { Instant, Notification } from '@rondel/domain';
import type { AxiosAdapter } from 'axios';
import type { Adapters } from '@/platform/adapters';
import type { Camera } from '@/platform/camera';
import { Emitter } from '@/utils/Emitter';
import { createFakeEntitlementService } from '../../dev/fakes/fakeEntitlementService';
import { FakeNotifier } from '../../dev/fakes/FakeNotifier';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';
import { MemorySqlite } from './MemorySqlite';
import { TestNetwork } from './TestNetwork';

export const CAPTURED_PHOTO = { uri: 'file:///tmp/photo.jpg', width: 1600, height: 1200 };

export interface ServerConnection {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  takeSignInCode: (email: string) => Promise<string>;
}

/** The parts of a phone that outlive the app's process. */
export class TestDevice {
  readonly sqlite = new MemorySqlite();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly secureStore = new MemoryKeyValueStore();
  readonly notifier = new FakeNotifier(() => this.areNotificationsDenied);
  readonly scriptedAlerts = new Emitter<Notification>();
  readonly network: TestNetwork;
  readonly fileStore: MemoryFileStore;
  readonly camera: Camera = {
    requestPermission: async () => true,
    Viewfinder: () => null,
    pickFromGallery: async () => ({ status: 'picked', photos: [CAPTURED_PHOTO], failedCount: 0 }),
  };
  areNotificationsDenied = false;
  clockOffsetMs = 0;

  constructor(protected readonly server: ServerConnection) {
    this.network = new TestNetwork(server.httpAdapter);
    this.fileStore = new MemoryFileStore(this.network.httpAdapter);
  }

  /** The clock keeps running from `time`. */
  setClock(time: Instant) {
    this.clockOffsetMs = Date.parse(time) - Date.now();
  }

  /** The app keeps its services for each `Adapters` object, so a new object is a new process. */
  protected createAdapters(): Adapters {
    return {
      apiUrl: this.server.apiUrl,
      httpAdapter: this.network.httpAdapter,
      sqlite: this.sqlite,
      keyValueStore: this.keyValueStore,
      secureStore: this.secureStore,
      fileStore: this.fileStore,
      network: this.network,
      camera: this.camera,
      dateTimePicker: { presentation: 'inline', Picker: () => null },
      notifier: this.notifier,
      device: {
        name: 'Test phone',
        getTime: () => Date.now() + this.clockOffsetMs,
        openSettings: () => Promise.resolve(),
        openDocument: () => Promise.resolve(),
      },
      createPushGateway: source => new FakePushGateway(this.notifier, source, this.scriptedAlerts),
      createEntitlementService: readOrganisation =>
        createFakeEntitlementService(readOrganisation, () => false),
    };
  }
}
