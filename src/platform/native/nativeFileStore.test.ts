import * as fs from '@dr.pogodin/react-native-fs';
import { writeFileSync } from 'node:fs';
import { nativeFileStore } from './nativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/support/nativeFileSystem'),
);

const PATH = 'media/user/photo.jpg';
const REQUEST = { url: 'https://rondel.plant.test/media/photo', headers: {}, path: PATH };

function stubDownload(finishDownload: (options: fs.DownloadFileOptionsT) => Promise<number>) {
  jest.mocked(fs.downloadFile).mockImplementation(options => {
    writeFileSync(options.toFile, 'body');
    const promise = finishDownload(options).then(statusCode => ({
      jobId: 1,
      statusCode,
      bytesWritten: 4,
    }));
    return { jobId: 1, promise };
  });
}

it('creates missing directories when it writes a file', async () => {
  await nativeFileStore.writeBase64(PATH, 'aW5r');

  expect(await fs.readFile(`${fs.DocumentDirectoryPath}/${PATH}`, 'utf8')).toBe('ink');
});

it('resolves a URI against the current documents directory', async () => {
  expect(await nativeFileStore.getFileUri(PATH)).toBe(
    `file://${fs.DocumentDirectoryPath}/media/user/photo.jpg`,
  );
});

it('lists no files for a missing directory', async () => {
  expect(await nativeFileStore.listFiles('media/user')).toEqual([]);
});

it('accepts the deletion of a missing path', async () => {
  await expect(nativeFileStore.deletePath(PATH)).resolves.toBeUndefined();
});

it('stores the body of a 200 response', async () => {
  stubDownload(async () => 200);

  await nativeFileStore.downloadFile(REQUEST);

  expect(await nativeFileStore.listFiles('media/user')).toEqual(['photo.jpg']);
});

it('stores nothing for a 404 response', async () => {
  stubDownload(async () => 404);

  expect(await nativeFileStore.downloadFile(REQUEST)).toBe(404);
  expect(await nativeFileStore.hasFile(PATH)).toBe(false);
});

it('leaves no partial file when the connection drops', async () => {
  stubDownload(() => Promise.reject(new Error('Connection reset')));

  await expect(nativeFileStore.downloadFile(REQUEST)).rejects.toThrow('Connection reset');
  expect(await nativeFileStore.hasFile(PATH)).toBe(false);
  expect(await fs.readdir(fs.CachesDirectoryPath)).toEqual([]);
});

it('fails when iOS suspends an interrupted download as resumable', async () => {
  stubDownload(options => new Promise(() => options.resumable?.({ jobId: 1 })));

  await expect(nativeFileStore.downloadFile(REQUEST)).rejects.toThrow('Download interrupted');
});
