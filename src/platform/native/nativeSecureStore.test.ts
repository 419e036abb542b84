import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeSecureStore } from './nativeSecureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
}));

it('returns null for a missing item', async () => {
  expect(await nativeSecureStore.getItem('tokens')).toBeNull();
});

it('does not report a locked keychain as a missing item', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Interaction not allowed'));

  await expect(nativeSecureStore.getItem('tokens')).rejects.toThrow('Interaction not allowed');
});

it('stores an item that background sync can read without a prompt', async () => {
  await nativeSecureStore.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('throws when the keychain does not store the item', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(nativeSecureStore.setItem('tokens', 'secret')).rejects.toThrow(
    'Keychain write failed',
  );
});
