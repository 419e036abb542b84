export interface Device {
  /** Shown to administrators in the user's list of devices. */
  name: string;
  /** The prefix of the links that the system opens in the app, where it has registered one. */
  linkPrefix?: string;
  /** The device's own clock in milliseconds, which may be wrong. */
  getTime: () => number;
  openSettings: () => Promise<void>;
  /** Opens a file in the system viewer. */
  openDocument: (document: { uri: string; contentType: string; title: string }) => Promise<void>;
}
