import { Injectable } from '@nestjs/common';
import { listPropertyChanges, type ValueChange } from '@rondel/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TenantActor } from '../auth/access.js';
import { Database, type Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { media } from '../database/schema/media.js';
import { organisations } from '../database/schema/organisations.js';
import { buildFieldError } from '../http/api-error.js';
import type { Media } from '../media/media.schemas.js';
import { MediaService } from '../media/media.service.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { normalizeLogo } from './normalize-logo.js';
import type { StudioSettings } from './studio.schemas.js';

async function readSettings(db: Executor, orgId: string): Promise<StudioSettings> {
  return requireRow(await db.select().from(organisations).where(eq(organisations.id, orgId)));
}

async function assertLogo({ db, orgId }: Stream, logoMediaId: string): Promise<void> {
  const isLogo = and(eq(media.id, logoMediaId), eq(media.orgId, orgId), isNull(media.projectId));
  if ((await db.$count(media, isLogo)) === 0) {
    throw buildFieldError(
      'logoMediaId',
      'unknown_reference',
      `logoMediaId=${logoMediaId} is not an uploaded logo`,
    );
  }
}

function listSettingChanges(previous: StudioSettings, next: StudioSettings): ValueChange[] {
  return listPropertyChanges(
    { ...previous, homeTiles: previous.homeTiles.join() },
    { ...next, homeTiles: next.homeTiles.join() },
    ['name', 'logoMediaId', 'primaryColor', 'homeTiles', 'reportHeader', 'reportFooter'],
  );
}

@Injectable()
export class StudioService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly mediaService: MediaService,
  ) {}

  getSettings(orgId: string): Promise<StudioSettings> {
    return readSettings(this.database.db, orgId);
  }

  updateSettings(actor: TenantActor, settings: StudioSettings): Promise<StudioSettings> {
    const { orgId } = actor;
    return this.streams.writeOrganisation(orgId, async stream => {
      if (settings.logoMediaId) {
        await assertLogo(stream, settings.logoMediaId);
      }
      const changes = listSettingChanges(await readSettings(stream.db, orgId), settings);
      if (changes.length > 0) {
        await stream.db.update(organisations).set(settings).where(eq(organisations.id, orgId));
        stream.publishRecord('organisations', { id: orgId });
        stream.appendAdministrativeEvent(actor, {
          entityType: 'organisation',
          entityId: orgId,
          entityName: settings.name,
          kind: 'updated',
          changes,
        });
      }
      return settings;
    });
  }

  /** Stores a logo. It takes effect once `updateSettings` names it. */
  async storeLogo(actor: TenantActor, content: Buffer): Promise<Media> {
    return this.mediaService.storeMedia(actor, {
      id: randomUUID(),
      projectId: null,
      content: await normalizeLogo(content),
      allowedContentTypes: ['image/png'],
    });
  }
}
