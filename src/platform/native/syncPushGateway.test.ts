import { FakeNotifier } from '../../../dev/fakes/FakeNotifier';
import { MemoryKeyValueStore } from '../../../test/support/MemoryKeyValueStore';
import { createSyncPushGateway } from './syncPushGateway';

function createGateway(notifier: FakeNotifier, store = new MemoryKeyValueStore()) {
  return createSyncPushGateway(notifier, store, { subscribeToNotifications: jest.fn() });
}

it('returns the installation id once permission is granted', async () => {
  const store = new MemoryKeyValueStore();
  await store.setItem('device-id', 'installation');

  expect(await createGateway(new FakeNotifier(), store).registerDevice()).toBe('installation');
});

it('returns no token when permission is denied', async () => {
  expect(await createGateway(new FakeNotifier(() => true)).registerDevice()).toBeNull();
});

it('does not request a permission that is already granted', async () => {
  const notifier = new FakeNotifier();
  await notifier.requestPermission();
  const requestPermission = jest.spyOn(notifier, 'requestPermission');

  await createGateway(notifier).registerDevice();

  expect(requestPermission).not.toHaveBeenCalled();
});
