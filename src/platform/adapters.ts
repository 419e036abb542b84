import type { AxiosAdapter } from 'axios';
import type { Camera } from './camera';
import type { DateTimePicker } from './dateTimePicker';
import type { Device } from './device';
import type { EntitlementService, OrganisationReader } from './entitlementService';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { NetworkMonitor } from './network';
import type { Notifier } from './notifier';
import type { NotificationSource, PushGateway } from './pushGateway';
import type { SqliteDriver } from './sqlite';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Adapters {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  sqlite: SqliteDriver;
  keyValueStore: KeyValueStore;
  /** May throw while the phone is locked. */
  secureStore: KeyValueStore;
  fileStore: FileStore;
  network: NetworkMonitor;
  camera: Camera;
  dateTimePicker: DateTimePicker;
  notifier: Notifier;
  device: Device;
  createPushGateway: (source: NotificationSource) => PushGateway;
  createEntitlementService: (readOrganisation: OrganisationReader) => EntitlementService;
}
