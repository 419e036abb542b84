export interface Device {
  /** Shown to administrators in the user's list of devices. */
  name: string;
  /**
   * Absent where the system opens no `rondel://` links. It also reports the link that launched the
   * app or arrived without a subscriber. Returns a function that unsubscribes.
   */
  subscribeToLinks?: (listener: (url: string) => void) => () => void;
  /** The device's own clock in milliseconds, which may be wrong. */
  getTime: () => number;
  openSettings: () => Promise<void>;
  /** Opens a file in the system viewer. */
  openDocument: (document: { uri: string; contentType: string; title: string }) => Promise<void>;
}
