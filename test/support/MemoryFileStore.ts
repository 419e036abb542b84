import axios, { type AxiosAdapter } from 'axios';
import type { DownloadRequest, FileStore } from '@/platform/fileStore';

/** A one-pixel image, which passes the real server's content check. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export class MemoryFileStore implements FileStore {
  /** Keyed by relative path. */
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  documentsDirectory = '/documents';

  constructor(private readonly httpAdapter: AxiosAdapter) {}

  async writeBase64(path: string, base64: string) {
    this.files.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
  }

  importFile(_sourceUri: string, path: string) {
    return this.writeBase64(path, PNG_BASE64);
  }

  async downloadFile({ url, headers, path }: DownloadRequest) {
    const { status, data } = await axios.get<ArrayBuffer>(url, {
      adapter: this.httpAdapter,
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (status === 200) {
      this.files.set(path, new Uint8Array(data));
    }
    return status;
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async getFileUri(path: string) {
    return `file://${this.documentsDirectory}/${path}`;
  }

  async buildUploadBody(path: string, type: string) {
    const body = new FormData();
    body.append('file', new Blob([this.files.get(path)!], { type }), 'upload');
    return body;
  }

  async listFiles(directory: string) {
    return [...this.files.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => path.slice(directory.length + 1));
  }

  async deletePath(path: string) {
    this.files.delete(path);
    (await this.listFiles(path)).forEach(name => this.files.delete(`${path}/${name}`));
  }
}
