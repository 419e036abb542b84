import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { MINUTE_MS } from '@rondel/domain';
import { Piscina } from 'piscina';
import type { ImageTask, RenderTask, ReportImage } from './report-data.js';

/** Names `dist`, because a worker runs compiled code even when tests run this file from `src`. */
const WORKER_URL = new URL('../../dist/reports/rendering/worker.js', import.meta.url);
const MAX_WORKER_COUNT = 2;
const WORKER_IDLE_TIMEOUT_MS = 15 * MINUTE_MS;

/** Runs sharp and pdfmake in worker threads, which start on demand and stop when idle. */
@Injectable()
export class ReportRenderer implements OnApplicationShutdown {
  private readonly pool = new Piscina({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  /** Returns one image for each of `tasks`, or null where the file is lost or corrupt. */
  prepareImages(tasks: ImageTask[]): Promise<(ReportImage | null)[]> {
    return this.pool.run(tasks, { name: 'prepareImages' });
  }

  renderPdf(task: RenderTask): Promise<Uint8Array> {
    return this.pool.run(task, { name: 'renderPdf' });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }
}
