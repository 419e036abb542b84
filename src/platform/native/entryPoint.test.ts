// Loads index.js as a headless launch does: the bundle runs, and no component mounts.
import notifee from '@notifee/react-native';
import { AppRegistry, Linking } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { runBackgroundSync } from '@/services/runBackgroundSync';

jest.mock('@/App', () => ({ App: 'App' }));
jest.mock('@/services/runBackgroundSync', () => ({ runBackgroundSync: jest.fn(async () => {}) }));
jest.mock('./nativeCamera', () => ({}));
jest.mock('./nativeDateTimePicker', () => ({ getNativeDateTimePicker: jest.fn() }));
jest.mock('./nativeHttpAdapter', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => ({
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native', () => ({
  AppRegistry: { registerComponent: jest.fn() },
  Linking: { addEventListener: jest.fn() },
  Platform: { OS: 'ios' },
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({}));

beforeAll(() => {
  jest.requireActual('../../../index.js');
});

it('registers the component that the native projects start', () => {
  expect(AppRegistry.registerComponent).toHaveBeenCalledWith('Rondel', expect.any(Function));
});

it('listens for presses on alerts in the background', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('listens for links before the first render', () => {
  expect(Linking.addEventListener).toHaveBeenCalledWith('url', expect.any(Function));
});

it('gives the headless task and the screens the same adapters, so that they share one session', async () => {
  const [runHeadlessTask] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall!;
  const [, getRoot] = jest.requireMock('react-native').AppRegistry.registerComponent.mock.lastCall;
  const Root = getRoot();

  await runHeadlessTask({ taskId: 'fetch', timeout: false });

  expect(jest.mocked(runBackgroundSync).mock.lastCall![0]).toBe(Root().props.adapters);
});
