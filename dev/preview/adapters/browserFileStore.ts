import axios, { type AxiosAdapter } from 'axios';
import { delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '@/platform/fileStore';
import { assertDiskSpace } from '../previewSettings';

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) {
    throw new Error(`File not found: path=${path}`);
  }
  return blob;
}

async function copyUri(uri: string, path: string): Promise<void> {
  assertDiskSpace();
  await set(path, await (await fetch(uri)).blob());
}

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await keys<string>()).filter(path => path.startsWith(`${directory}/`));
}

/** Keeps each file as a blob in IndexedDB, under its path. */
export function createBrowserFileStore(httpAdapter: AxiosAdapter): FileStore {
  return {
    writeBase64: (path, base64) => copyUri(`data:image/png;base64,${base64}`, path),
    importFile: copyUri,
    hasFile: async path => (await get(path)) !== undefined,
    getFileUri: async path => URL.createObjectURL(await readBlob(path)),
    listFiles: async directory =>
      (await listPathsUnder(directory)).map(path => path.slice(directory.length + 1)),
    deletePath: async path => delMany([path, ...(await listPathsUnder(path))]),

    async downloadFile({ url, headers, path }) {
      const { status, data } = await axios.get<Blob>(url, {
        adapter: httpAdapter,
        headers,
        responseType: 'blob',
        validateStatus: null,
      });
      if (status === 200) {
        await set(path, data);
      }
      return status;
    },

    async buildUploadBody(path, type) {
      const body = new FormData();
      body.append('file', new File([await readBlob(path)], 'upload', { type }));
      return body;
    },
  };
}
