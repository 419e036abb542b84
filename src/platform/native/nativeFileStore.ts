import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as generateRandomId } from 'uuid';
import type { DownloadRequest, FileStore } from '../fileStore';

declare global {
  interface FormData {
    /** React Native streams the part from the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const DOWNLOAD_INACTIVITY_TIMEOUT_MS = 30_000;

function resolvePath(path: string): string {
  return `${fs.DocumentDirectoryPath}/${path}`;
}

function buildFileUri(path: string): string {
  return `file://${resolvePath(path)}`;
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(resolvePath(path).replace(/\/[^/]*$/, ''));
}

async function importFile(sourceUri: string, path: string): Promise<void> {
  await createParentDirectory(path);
  await fs.moveFile(sourceUri, resolvePath(path));
}

function runDownload({ url, headers }: DownloadRequest, toFile: string): Promise<number> {
  return new Promise((resolve, reject) => {
    fs.downloadFile({
      fromUrl: url,
      headers,
      toFile,
      cacheable: false,
      connectionTimeout: DOWNLOAD_INACTIVITY_TIMEOUT_MS,
      readTimeout: DOWNLOAD_INACTIVITY_TIMEOUT_MS,
      // On iOS the library's promise never settles when an interrupted download is resumable.
      resumable: () => reject(new Error(`Download interrupted: url=${url}`)),
    }).promise.then(result => resolve(result.statusCode), reject);
  });
}

export const nativeFileStore: FileStore = {
  importFile,
  hasFile: path => fs.exists(resolvePath(path)),
  getFileUri: async path => buildFileUri(path),
  deletePath: path => deleteIfPresent(resolvePath(path)),

  async writeBase64(path, base64) {
    await createParentDirectory(path);
    await fs.writeFile(resolvePath(path), base64, 'base64');
  },

  async downloadFile(request) {
    // Android writes the body as it arrives, so a partial file must not be at the final path.
    const temporaryPath = `${fs.CachesDirectoryPath}/${generateRandomId()}.download`;
    try {
      const status = await runDownload(request, temporaryPath);
      if (status === 200) {
        await importFile(temporaryPath, request.path);
      }
      return status;
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  },

  async buildUploadBody(path, contentType) {
    const body = new FormData();
    body.append('file', { uri: buildFileUri(path), name: 'upload', type: contentType });
    return body;
  },

  async listFiles(directory) {
    return (await fs.exists(resolvePath(directory))) ? fs.readdir(resolvePath(directory)) : [];
  },
};
