import type { Notification } from '@rondel/domain';
import type { Notifier } from '@/platform/notifier';
import type { NotificationListener, NotificationSource, PushGateway } from '@/platform/pushGateway';
import type { Emitter } from '@/utils/Emitter';

/** Emits what sync brings, and also whatever is emitted on `scriptedAlerts`. */
export class FakePushGateway implements PushGateway {
  constructor(
    private readonly notifier: Notifier,
    private readonly source: NotificationSource,
    private readonly scriptedAlerts: Emitter<Notification>,
  ) {}

  async registerDevice(): Promise<string | null> {
    return (await this.notifier.requestPermission()) === 'granted'
      ? 'fake-installation-token'
      : null;
  }

  onMessage(listener: NotificationListener): () => void {
    const unsubscribeFunctions = [
      this.source.subscribeToNotifications(listener),
      this.scriptedAlerts.subscribe(listener),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }
}
