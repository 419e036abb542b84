import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import type { SystemAlert } from '../notifier';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockNotifee = jest.requireMock('@notifee/react-native').default;

const ALERT: SystemAlert = {
  id: 'alert',
  title: 'Overdue',
  body: 'Pressure <b 2 bar & falling',
  channelName: 'Alerts',
  link: {
    kind: 'overdue',
    projectId: 'project',
    targetType: 'action',
    targetId: 'action',
    fieldId: null,
  },
};

function createNotifier(
  platform: 'android' | 'ios',
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  mockNotifee.getInitialNotification.mockResolvedValue(null);
  return createNativeNotifier(new MemoryKeyValueStore());
}

async function displayAlert(platform: 'android' | 'ios') {
  const notifier = createNotifier(platform);
  await notifier.displayAlert(ALERT);
  const notification = mockNotifee.displayNotification.mock.lastCall[0];
  const emitEvent = (type: EventType) =>
    mockNotifee.onBackgroundEvent.mock.lastCall[0]({ type, detail: { notification } });
  return { notifier, notification, emitEvent };
}

describe('permission', () => {
  it('is undetermined on Android before the first prompt', async () => {
    const notifier = createNotifier('android', AuthorizationStatus.DENIED);

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  it('is denied on Android after a refused prompt', async () => {
    const notifier = createNotifier('android', AuthorizationStatus.DENIED);

    await notifier.requestPermission();

    expect(await notifier.getPermission()).toBe('denied');
  });

  it.each([
    ['undetermined', 'NOT_DETERMINED'],
    ['denied', 'DENIED'],
    ['granted', 'PROVISIONAL'],
  ] as const)('is %s for the iOS status %s', async (permission, status) => {
    expect(await createNotifier('ios', AuthorizationStatus[status]).getPermission()).toBe(
      permission,
    );
  });
});

describe('alerts', () => {
  it('escapes HTML on Android', async () => {
    expect((await displayAlert('android')).notification.body).toBe(
      'Pressure &lt;b 2 bar &amp; falling',
    );
  });

  it('leaves text unescaped on iOS', async () => {
    expect((await displayAlert('ios')).notification.body).toBe('Pressure <b 2 bar & falling');
  });

  it('moves a trigger time that has just passed into the future', async () => {
    const now = Date.now();

    await createNotifier('ios').scheduleAlert({ ...ALERT, timestamp: now - 1 });

    expect(mockNotifee.createTriggerNotification.mock.lastCall[1].timestamp).toBeGreaterThan(now);
  });
});

describe('presses', () => {
  it('delivers a press that arrived before the first subscriber', async () => {
    const { notifier, emitEvent } = await displayAlert('android');
    const listener = jest.fn();
    await emitEvent(EventType.PRESS);

    notifier.subscribeToPresses(listener);

    expect(listener).toHaveBeenCalledWith(ALERT.link, 'alert');
  });

  it('reports a launching press once', async () => {
    const { notifier, notification, emitEvent } = await displayAlert('android');
    mockNotifee.getInitialNotification.mockResolvedValue({ notification });
    const listener = jest.fn();

    notifier.subscribeToPresses(listener);
    await emitEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', async () => {
    const { notifier, emitEvent } = await displayAlert('android');
    const listener = jest.fn();
    notifier.subscribeToPresses(listener);

    await emitEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});
