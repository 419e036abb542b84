import { act, render } from '@testing-library/react-native';
import { nativeCamera } from './nativeCamera';

jest.mock('./nativeGallery', () => ({}));
jest.mock('./preparePhoto', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const { Camera } = jest.requireMock('react-native-vision-camera');

function renderWithTorchOn(device: { hasTorch: boolean }) {
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  render(
    <nativeCamera.Viewfinder ref={null} isActive isTorchOn style={null} onError={jest.fn()} />,
  );
  const { ref, onStarted, onStopped } = Camera.mock.lastCall[0];
  ref.current = { controller: { device, setTorchMode } };
  return { setTorchMode, startSession: () => act(onStarted), stopSession: () => act(onStopped) };
}

it('turns the torch on again after the session restarts', async () => {
  const { setTorchMode, startSession, stopSession } = renderWithTorchOn({ hasTorch: true });

  await startSession();
  await stopSession();
  await startSession();

  expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

it('does not set the torch of a camera that has none', async () => {
  const { setTorchMode, startSession } = renderWithTorchOn({ hasTorch: false });

  await startSession();

  expect(setTorchMode).not.toHaveBeenCalled();
});
