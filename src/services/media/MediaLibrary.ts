import type { Photo } from '@rondel/domain';
import { AxiosError } from 'axios';
import { uploads } from '@/database/syncTables';
import type { CapturedPhoto } from '@/platform/camera';
import { generateId } from '@/utils/generateId';
import type { SessionContext } from '../SessionContext';
import {
  getMediaDirectory,
  getMediaPath,
  type MediaFile,
  PHOTO_CONTENT_TYPE,
  SIGNATURE_CONTENT_TYPE,
} from './mediaPaths';

/** The user's photo, signature and document files. A new file uploads once a change refers to it. */
export class MediaLibrary {
  private readonly runningDownloads = new Map<string, Promise<boolean>>();
  private readonly cachedMediaIds = new Set<string>();

  constructor(private readonly context: SessionContext) {}

  async savePhoto({ uri, width, height }: CapturedPhoto): Promise<Photo> {
    const mediaId = await this.saveFile(PHOTO_CONTENT_TYPE, path =>
      this.context.adapters.fileStore.importFile(uri, path),
    );
    return { mediaId, width, height };
  }

  /** Returns the media id. */
  saveSignatureImage(pngBase64: string): Promise<string> {
    return this.saveFile(SIGNATURE_CONTENT_TYPE, path =>
      this.context.adapters.fileStore.writeBase64(path, pngBase64),
    );
  }

  /** Downloads `file` unless it is cached. Returns false while its author is still uploading it. */
  async cacheFile(file: MediaFile): Promise<boolean> {
    const { adapters, user } = this.context;
    const path = getMediaPath(user.id, file);
    const isCached =
      (await adapters.fileStore.hasFile(path)) || (await this.downloadOnce(file.mediaId, path));
    if (isCached) {
      this.cachedMediaIds.add(file.mediaId);
    }
    return isCached;
  }

  /** Leaves out the files that `cacheFile` has already found, without reading the disk. */
  filterUncachedFiles(files: MediaFile[]): MediaFile[] {
    return files.filter(({ mediaId }) => !this.cachedMediaIds.has(mediaId));
  }

  /** Returns null while the file's author is still uploading it. */
  async loadFileUri(file: MediaFile): Promise<string | null> {
    const { adapters, user } = this.context;
    const isCached = await this.cacheFile(file);
    return isCached ? adapters.fileStore.getFileUri(getMediaPath(user.id, file)) : null;
  }

  /** `readKeptMediaIds` runs after the directory is listed, so a file saved meanwhile is never deleted. */
  async deleteUnreferencedFiles(readKeptMediaIds: () => Promise<string[]>): Promise<void> {
    const { fileStore } = this.context.adapters;
    const directory = getMediaDirectory(this.context.user.id);
    const fileNames = await fileStore.listFiles(directory);
    const keptMediaIds = new Set(await readKeptMediaIds());
    for (const fileName of fileNames.filter(name => !keptMediaIds.has(name.replace(/\..*/, '')))) {
      await fileStore.deletePath(`${directory}/${fileName}`);
    }
    this.cachedMediaIds.clear();
  }

  private async saveFile(
    contentType: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const { database, clock, user } = this.context;
    const file = { mediaId: generateId(), contentType };
    await database.runWrite(db =>
      db.insert(uploads).values({ ...file, state: 'unattached', updatedAt: clock.createStamp() }),
    );
    await writeFile(getMediaPath(user.id, file));
    return file.mediaId;
  }

  private downloadOnce(mediaId: string, path: string): Promise<boolean> {
    const download =
      this.runningDownloads.get(path) ??
      this.downloadFile(mediaId, path).finally(() => this.runningDownloads.delete(path));
    this.runningDownloads.set(path, download);
    return download;
  }

  private downloadFile(mediaId: string, path: string): Promise<boolean> {
    const { fileStore, apiUrl } = this.context.adapters;
    return this.context.tokens.sendAuthenticated(async authorization => {
      const status = await fileStore.downloadFile({
        url: `${apiUrl}/media/${mediaId}`,
        headers: { Authorization: authorization },
        path,
      });
      if (status !== 200 && status !== 404) {
        throw Object.assign(
          new AxiosError(`Media download failed: mediaId=${mediaId}, status=${status}`),
          { status },
        );
      }
      return status === 200;
    });
  }
}
