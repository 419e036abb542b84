import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { mapFields, MINUTE_MS, pickTemplateContent } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { Piscina } from 'piscina';
import type { TenantActor } from '../auth/access.js';
import { ApiError } from '../http/api-error.js';
import { TemplatesService } from '../templates/templates.service.js';
import type { ImportTask } from './import-file.js';
import { ImportRefusal } from './import-refusal.js';
import type { ImportOutcome } from './import-worker.js';
import type { ImportResult, ReviewedImport, SavedImport } from './imports.schemas.js';

/** Names `dist`, because a worker runs compiled code even when tests run this file from `src`. */
const WORKER_URL = new URL('../../dist/imports/import-worker.js', import.meta.url);
const WORKER_HEAP_MEGABYTES = 384;
const IMPORT_TIMEOUT_MS = 20_000;

function exceedsWorkerLimits(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.name === 'AbortError' || ('code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'))
  );
}

function buildRefusalError({ code, message, details }: ImportRefusal): ApiError {
  const values = details.rowNumber ? [String(details.rowNumber)] : undefined;
  return new ApiError('unreadable_file', {
    detail: message,
    errors: [{ field: 'file', code, message, values }],
  });
}

@Injectable()
export class ImportsService implements OnApplicationShutdown {
  /** A small workbook can describe billions of cells, so parsing gets its own thread and heap. */
  private readonly pool = new Piscina<ImportTask, ImportOutcome>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 2 * MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });

  constructor(private readonly templates: TemplatesService) {}

  async parseFile(task: ImportTask): Promise<ImportResult> {
    const outcome = await this.pool
      .run(task, { signal: AbortSignal.timeout(IMPORT_TIMEOUT_MS) })
      .catch((error: unknown) => {
        throw exceedsWorkerLimits(error)
          ? buildRefusalError(new ImportRefusal('too_complex'))
          : error;
      });
    if ('refusalCode' in outcome) {
      throw buildRefusalError(new ImportRefusal(outcome.refusalCode, outcome));
    }
    return outcome.result;
  }

  /** Creates the drafts, replacing each placeholder id with a new one. */
  async saveTemplates(actor: TenantActor, { templates }: ReviewedImport): Promise<SavedImport> {
    const newIds = new Map<string | undefined, string>(
      templates.map(({ id }) => [id, randomUUID()]),
    );
    const newTemplates = templates.map(template => ({
      id: newIds.get(template.id),
      draft: mapFields(pickTemplateContent(template), field => ({
        ...field,
        nestedTemplateId: newIds.get(field.nestedTemplateId) ?? field.nestedTemplateId,
      })),
    }));
    return { templates: await this.templates.createTemplates(actor, newTemplates) };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }
}
