import { createStore } from 'zustand/vanilla';
import type {
  AlertLink,
  NotificationPermission,
  Notifier,
  ScheduledAlert,
  SystemAlert,
} from '@/platform/notifier';
import { Emitter } from '@/utils/Emitter';

interface AlertLists {
  displayed: SystemAlert[];
  scheduled: ScheduledAlert[];
}

function replaceAlert<Alert extends SystemAlert>(alerts: Alert[], alert: Alert): Alert[] {
  return [...alerts.filter(({ id }) => id !== alert.id), alert];
}

/** Keeps system alerts in `store`, where the preview's toolbar and tests read them. */
export class FakeNotifier implements Notifier {
  readonly store = createStore<AlertLists>(() => ({ displayed: [], scheduled: [] }));
  private readonly presses = new Emitter<SystemAlert>();
  private hasPrompted = false;

  constructor(private readonly isDenied: () => boolean = () => false) {}

  async getPermission(): Promise<NotificationPermission> {
    if (this.isDenied()) {
      return 'denied';
    }
    return this.hasPrompted ? 'granted' : 'undetermined';
  }

  requestPermission(): Promise<NotificationPermission> {
    this.hasPrompted = true;
    return this.getPermission();
  }

  async displayAlert(alert: SystemAlert): Promise<void> {
    this.store.setState(({ displayed }) => ({ displayed: replaceAlert(displayed, alert) }));
  }

  async scheduleAlert(alert: ScheduledAlert): Promise<void> {
    this.store.setState(({ scheduled }) => ({ scheduled: replaceAlert(scheduled, alert) }));
  }

  async listScheduledAlertIds(): Promise<string[]> {
    return this.store.getState().scheduled.map(({ id }) => id);
  }

  async cancelScheduledAlerts(ids: string[]): Promise<void> {
    this.store.setState(({ scheduled }) => ({
      scheduled: scheduled.filter(({ id }) => !ids.includes(id)),
    }));
  }

  async cancelAllAlerts(): Promise<void> {
    this.store.setState({ displayed: [], scheduled: [] });
  }

  subscribeToPresses(listener: (link: AlertLink, alertId: string) => void): () => void {
    return this.presses.subscribe(alert => listener(alert.link, alert.id));
  }

  pressAlert(alert: SystemAlert): void {
    this.store.setState(({ displayed }) => ({
      displayed: displayed.filter(({ id }) => id !== alert.id),
    }));
    this.presses.emit(alert);
  }
}
