import { type ImagePickerResponse, launchImageLibrary } from 'react-native-image-picker';
import { pickFromGallery } from './nativeGallery';
import { preparePhoto } from './preparePhoto';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./preparePhoto', () => ({ preparePhoto: jest.fn(async (uri: string) => ({ uri })) }));

function stubPicker(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

it('returns no photos when the user cancels', async () => {
  stubPicker({ didCancel: true });

  expect(await pickFromGallery(10)).toEqual({ status: 'picked', photos: [], failedCount: 0 });
});

it('keeps to maxCount when the picker ignores the limit', async () => {
  stubPicker({ assets: [{ uri: 'first' }, { uri: 'second' }] });

  expect(await pickFromGallery(1)).toMatchObject({ photos: [{ uri: 'first' }] });
});

it('keeps the other photos when one cannot be decoded', async () => {
  stubPicker({ assets: [{ uri: 'corrupt' }, { uri: 'second' }] });
  jest.mocked(preparePhoto).mockRejectedValueOnce(new Error('Simulated decoding failure'));

  expect(await pickFromGallery(10)).toMatchObject({ photos: [{ uri: 'second' }], failedCount: 1 });
});

it('reports denied access', async () => {
  stubPicker({ errorCode: 'permission' });

  expect(await pickFromGallery(10)).toEqual({ status: 'denied' });
});

it('throws for any other picker error', async () => {
  stubPicker({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(pickFromGallery(10)).rejects.toThrow('Unsupported file type');
});
