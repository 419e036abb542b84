import { viewDocument } from '@react-native-documents/viewer';
import { setImmediate } from 'node:timers/promises';
import { createNativeDevice } from './nativeDevice';

jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('react-native', () => ({
  Platform: {},
  Linking: { addEventListener: jest.fn(), getInitialURL: jest.fn(async () => null) },
}));

const reactNative = jest.requireMock('react-native');

describe('name', () => {
  it.each([
    [
      'Zebra TC52, Android 13',
      { OS: 'android', constants: { Manufacturer: 'Zebra', Model: 'TC52', Release: '13' } },
    ],
    ['iPhone, iOS 18.2', { OS: 'ios', Version: '18.2', isPad: false }],
    ['iPad, iPadOS 18.2', { OS: 'ios', Version: '18.2', isPad: true }],
  ])('is %s', (expectedName, platform) => {
    reactNative.Platform = platform;

    expect(createNativeDevice().name).toBe(expectedName);
  });
});

describe('openDocument', () => {
  const document = { uri: 'file:///manual.pdf', contentType: 'application/pdf', title: 'Manual' };

  it('gives the viewer the type and the title of the file', async () => {
    await createNativeDevice().openDocument(document);

    expect(viewDocument).toHaveBeenLastCalledWith({
      uri: 'file:///manual.pdf',
      mimeType: 'application/pdf',
      headerTitle: 'Manual',
    });
  });

  it('rejects when no app can open the file', async () => {
    jest.mocked(viewDocument).mockRejectedValueOnce(new Error('UNABLE_TO_OPEN_FILE_TYPE'));

    await expect(createNativeDevice().openDocument(document)).rejects.toThrow('UNABLE_TO_OPEN');
  });
});

describe('subscribeToLinks', () => {
  function emitLink(url: string) {
    reactNative.Linking.addEventListener.mock.lastCall[1]({ url });
  }

  it('delivers the link that launched the Android app', async () => {
    reactNative.Linking.getInitialURL.mockResolvedValueOnce('rondel://notifications');
    const listener = jest.fn();

    createNativeDevice().subscribeToLinks!(listener);
    await setImmediate();

    expect(listener.mock.calls).toEqual([['rondel://notifications']]);
  });

  it('delivers a link that arrived after the last subscriber left', () => {
    const device = createNativeDevice();
    const unsubscribe = device.subscribeToLinks!(jest.fn());
    unsubscribe();
    emitLink('rondel://notifications');
    const listener = jest.fn();

    device.subscribeToLinks!(listener);

    expect(listener.mock.calls).toEqual([['rondel://notifications']]);
  });

  it('does not repeat a delivered link to the next subscriber', () => {
    const device = createNativeDevice();
    emitLink('rondel://notifications');
    device.subscribeToLinks!(jest.fn());
    const listener = jest.fn();

    device.subscribeToLinks!(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
