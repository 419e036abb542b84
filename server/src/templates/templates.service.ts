import { Injectable } from '@nestjs/common';
import {
  getTemplateVersionId,
  normalizeSearchText,
  pickTemplateContent,
  type TemplateContent,
} from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { TenantActor } from '../auth/access.js';
import { requireRow } from '../database/queries.js';
import { assertRevision } from '../database/revisions.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { readRecord } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { assertPublishable, assertValidDraft } from './template-checks.js';
import { notifyProjectMembers, republishProjects } from './template-projects.js';
import { readTemplate } from './template-queries.js';
import type { DraftUpdate, Publication, Template } from './templates.schemas.js';

/** `id` is given when another template of the same batch nests this one. */
interface NewTemplate {
  id?: string;
  draft: TemplateContent;
}

async function insertTemplates(
  stream: Stream,
  actor: TenantActor,
  newTemplates: NewTemplate[],
): Promise<Template[]> {
  const { orgId, userId: updatedBy } = actor;
  const rows = await stream.db
    .insert(templates)
    .values(
      newTemplates.map(({ id, draft }) => ({ id, orgId, name: draft.name, draft, updatedBy })),
    )
    .returning();
  for (const template of rows) {
    await assertValidDraft(stream, template);
    stream.appendAdministrativeEvent(actor, {
      entityType: 'template',
      entityId: template.id,
      entityName: template.name,
      kind: 'created',
    });
  }
  return rows;
}

function updateTemplate(
  { db }: Stream,
  templateId: string,
  columns: Partial<typeof templates.$inferInsert>,
): Promise<Template> {
  return db
    .update(templates)
    .set(columns)
    .where(eq(templates.id, templateId))
    .returning()
    .then(requireRow);
}

async function differsFromLatestVersion(
  { db }: Stream,
  { id, latestVersion }: Template,
  draft: TemplateContent,
): Promise<boolean> {
  if (latestVersion === null) {
    return true;
  }
  const version = await readRecord(db, 'templates', getTemplateVersionId(id, latestVersion));
  return !isDeepStrictEqual(pickTemplateContent(version), draft);
}

@Injectable()
export class TemplatesService {
  constructor(private readonly streams: StreamWriter) {}

  createTemplate(actor: TenantActor, draft: TemplateContent): Promise<Template> {
    return this.createTemplates(actor, [{ draft }]).then(requireRow);
  }

  /** Creates all of `newTemplates` or none. */
  createTemplates(actor: TenantActor, newTemplates: NewTemplate[]): Promise<Template[]> {
    return this.streams.writeOrganisation(actor.orgId, stream =>
      insertTemplates(stream, actor, newTemplates),
    );
  }

  duplicateTemplate(actor: TenantActor, templateId: string, name: string): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const { draft } = await readTemplate(stream.db, actor.orgId, templateId);
      return requireRow(await insertTemplates(stream, actor, [{ draft: { ...draft, name } }]));
    });
  }

  saveDraft(
    actor: TenantActor,
    templateId: string,
    { revision, draft }: DraftUpdate,
  ): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const previous = await readTemplate(stream.db, actor.orgId, templateId);
      // A save whose reply was lost is retried with the old revision, and overwrites nothing.
      if (isDeepStrictEqual(previous.draft, draft)) {
        return previous;
      }
      assertRevision(previous, revision);
      const template = await updateTemplate(stream, templateId, {
        name: draft.name,
        draft,
        revision: revision + 1,
        hasUnpublishedChanges: await differsFromLatestVersion(stream, previous, draft),
        updatedBy: actor.userId,
        updatedAt: stream.receivedAt,
      });
      await assertValidDraft(stream, template);
      return template;
    });
  }

  publishTemplate(
    actor: TenantActor,
    templateId: string,
    { revision, changeNote }: Publication,
  ): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async (stream, lockProject) => {
      const template = await readTemplate(stream.db, actor.orgId, templateId);
      assertRevision(template, revision);
      if (!template.hasUnpublishedChanges) {
        return template;
      }
      await assertPublishable(stream, template);
      const { draft, latestVersion } = template;
      const version = (latestVersion ?? 0) + 1;
      const id = getTemplateVersionId(templateId, version);
      await stream.db.insert(templateVersions).values({
        ...draft,
        id,
        orgId: actor.orgId,
        templateId,
        version,
        searchName: normalizeSearchText(draft.name),
        changeNote,
        publishedBy: actor.userId,
      });
      stream.publishRecord('templates', { id });
      stream.appendAdministrativeEvent(actor, {
        entityType: 'template',
        entityId: templateId,
        entityName: draft.name,
        kind: 'published',
        changes: [{ field: 'version', oldValue: latestVersion, newValue: version }],
        note: changeNote || null,
      });
      if (template.retiredAt === null) {
        await notifyProjectMembers(stream, lockProject, actor, template);
      }
      return updateTemplate(stream, templateId, {
        latestVersion: version,
        hasUnpublishedChanges: false,
      });
    });
  }

  setRetired(actor: TenantActor, templateId: string, isRetired: boolean): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async (stream, lockProject) => {
      const template = await readTemplate(stream.db, actor.orgId, templateId);
      if (isRetired === (template.retiredAt !== null)) {
        return template;
      }
      await republishProjects(stream, lockProject, templateId);
      stream.appendAdministrativeEvent(actor, {
        entityType: 'template',
        entityId: templateId,
        entityName: template.draft.name,
        kind: isRetired ? 'retired' : 'restored',
      });
      return updateTemplate(stream, templateId, {
        retiredAt: isRetired ? stream.receivedAt : null,
      });
    });
  }
}
