import type { UploadMediaData } from '@rondel/api-client';
import { isAxiosError } from 'axios';
import { listPendingUploads, updateUpload } from '@/database/queries/uploads';
import type { UploadRow } from '@/database/syncTables';
import { SerialQueue } from '@/utils/SerialQueue';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { getProblem, isPermanentRefusal } from '../api/apiErrors';
import type { SessionContext } from '../SessionContext';
import { getMediaPath } from './mediaPaths';

const UPLOAD_URL: UploadMediaData['url'] = '/media';

type UploadResult = Pick<UploadRow, 'state' | 'rejectionCode'>;

export class MediaUploader {
  private readonly queue = new SerialQueue();

  constructor(private readonly context: SessionContext) {}

  /** Uploads the pending files in order, and throws when one needs a retry. */
  uploadPendingMedia(): Promise<void> {
    const { database, clock } = this.context;
    return this.queue.enqueueTask(async () => {
      const sizeErrors: unknown[] = [];
      for (const upload of await database.runRead(listPendingUploads)) {
        try {
          const result = await this.uploadFile(upload);
          await database.runWrite(db =>
            updateUpload(db, upload.mediaId, { ...result, updatedAt: clock.getNow() }),
          );
        } catch (error) {
          if (!isAxiosError(error) || error.status !== 413) {
            throw error;
          }
          // A proxy's size limit on one file must not block the files after it.
          sizeErrors.push(error);
        }
      }
      if (sizeErrors.length > 0) {
        throw sizeErrors[0];
      }
    });
  }

  private async uploadFile(upload: UploadRow): Promise<UploadResult> {
    const { fileStore } = this.context.adapters;
    const path = getMediaPath(this.context.user.id, upload);
    if (!(await fileStore.hasFile(path))) {
      return { state: 'rejected', rejectionCode: 'file_missing' };
    }
    try {
      await this.sendFile(upload, await fileStore.buildUploadBody(path, upload.contentType));
      return { state: 'stored', rejectionCode: null };
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      return { state: 'rejected', rejectionCode: getProblem(error)?.code ?? null };
    }
  }

  /** Written by hand, because React Native's `{ uri }` file part does not fit the generated types. */
  private async sendFile({ mediaId, projectId }: UploadRow, body: FormData): Promise<void> {
    // The timeout counts inactivity, so that a slow link still finishes.
    const abortController = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimeout = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    };
    restartTimeout();
    try {
      await this.context.client.instance.postForm(UPLOAD_URL, body, {
        params: { id: mediaId, projectId },
        timeout: 0,
        signal: abortController.signal,
        onUploadProgress: restartTimeout,
      });
    } finally {
      clearTimeout(timer);
    }
  }
}
