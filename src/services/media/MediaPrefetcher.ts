import type { RecordSet } from '@rondel/domain';
import { isAxiosError } from 'axios';
import { readOpenMediaRecords } from '@/database/queries/openRecords';
import type { SessionContext } from '../SessionContext';
import { RetryingTask } from '../sync/RetryingTask';
import { listRecordFiles } from './listRecordFiles';
import type { MediaLibrary } from './MediaLibrary';

/** One file that the server cannot serve must not block the others. A network error ends the run. */
function skipRefusedFile(error: unknown): false {
  if (!isAxiosError(error) || error.status !== 500) {
    throw error;
  }
  return false;
}

/** Downloads the files of open work ahead of time, so that they are there without a connection. */
export class MediaPrefetcher {
  private readonly task = new RetryingTask(() => this.downloadMissingFiles());
  /** Counts the pulls that may have brought a file. A run that has seen the latest one has nothing to do. */
  private pullCount = 0;
  private completedPullCount: number | null = null;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly media: MediaLibrary,
  ) {}

  handlePulledRecords(records: RecordSet): void {
    const hasNewFile = this.media.filterUncachedFiles(listRecordFiles(records)).length > 0;
    // A new action makes the photos of its closed form relevant.
    if (hasNewFile || records.actions?.length) {
      this.pullCount += 1;
    }
  }

  /** Resolves to whether every file is on the phone. Never rejects. */
  prefetchFiles(): Promise<boolean> {
    return this.task.requestRun();
  }

  stop(): void {
    this.isStopped = true;
    this.task.stop();
  }

  private async downloadMissingFiles(): Promise<void> {
    const { pullCount } = this;
    if (pullCount === this.completedPullCount) {
      return;
    }
    const files = listRecordFiles(await this.context.database.runRead(readOpenMediaRecords));
    let missingCount = 0;
    for (const file of this.media.filterUncachedFiles(files)) {
      if (this.isStopped) {
        return;
      }
      if (!(await this.media.cacheFile(file).catch(skipRefusedFile))) {
        missingCount += 1;
      }
    }
    if (missingCount > 0) {
      // No record changes when an upload finishes, so only a retry finds the file.
      throw new Error(`Media is not available yet: fileCount=${missingCount}`);
    }
    this.completedPullCount = pullCount;
  }
}
