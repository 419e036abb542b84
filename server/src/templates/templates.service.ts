import { Injectable } from '@nestjs/common';
import {
  getTemplateVersionId,
  listNestedTemplateIds,
  normalizeSearchText,
  type TemplateContent,
} from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { TenantActor } from '../auth/access.js';
import { requireRow } from '../database/queries.js';
import { assertReferences } from '../database/references.js';
import { templates, templateVersions } from '../database/schema/templates.js';
import { ApiError } from '../http/api-error.js';
import type { Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { assertValidNesting } from './template-nesting.js';
import { readLatestVersions } from './template-queries.js';
import type { DraftUpdate, Publication, Template } from './templates.schemas.js';

async function readTemplateAtRevision(
  { db, orgId }: Stream,
  templateId: string,
  revision: number,
): Promise<Template> {
  const template = requireRow(
    await db
      .select()
      .from(templates)
      .where(and(eq(templates.id, templateId), eq(templates.orgId, orgId))),
  );
  if (template.revision !== revision) {
    throw new ApiError('stale_revision', {
      detail: `Expected revision=${template.revision}, received revision=${revision}`,
    });
  }
  return template;
}

/** Call after writing `template`; throwing rolls the write back. */
async function assertValidDraft(stream: Stream, template: Template): Promise<void> {
  await assertReferences(stream, templates, 'sections', listNestedTemplateIds(template.draft));
  const rows = await stream.db
    .select({ id: templates.id, draft: templates.draft })
    .from(templates)
    .where(eq(templates.orgId, stream.orgId));
  assertValidNesting(new Map(rows.map(row => [row.id, row.draft])), template.id);
}

async function assertPublishable({ db, orgId }: Stream, { id, draft }: Template): Promise<void> {
  const contents = new Map<string, TemplateContent>(await readLatestVersions(db, orgId)).set(
    id,
    draft,
  );
  const unpublishedId = listNestedTemplateIds(draft).find(nestedId => !contents.has(nestedId));
  if (unpublishedId) {
    throw new ApiError('invalid_template', {
      detail: `Nested template is not published: templateId=${unpublishedId}`,
    });
  }
  assertValidNesting(contents, id);
}

@Injectable()
export class TemplatesService {
  constructor(private readonly streams: StreamWriter) {}

  createTemplate(actor: TenantActor, draft: TemplateContent): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const template = await stream.db
        .insert(templates)
        .values({ orgId: actor.orgId, name: draft.name, draft, updatedBy: actor.userId })
        .returning()
        .then(requireRow);
      await assertValidDraft(stream, template);
      stream.appendAdministrativeEvent(actor, {
        entityType: 'template',
        entityId: template.id,
        entityName: draft.name,
        kind: 'created',
      });
      return template;
    });
  }

  saveDraft(
    actor: TenantActor,
    templateId: string,
    { revision, draft }: DraftUpdate,
  ): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      await readTemplateAtRevision(stream, templateId, revision);
      const template = await stream.db
        .update(templates)
        .set({
          name: draft.name,
          draft,
          revision: revision + 1,
          hasUnpublishedChanges: true,
          updatedBy: actor.userId,
          updatedAt: stream.receivedAt,
        })
        .where(eq(templates.id, templateId))
        .returning()
        .then(requireRow);
      await assertValidDraft(stream, template);
      return template;
    });
  }

  publishTemplate(
    actor: TenantActor,
    templateId: string,
    { revision, changeNote }: Publication,
  ): Promise<Template> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const template = await readTemplateAtRevision(stream, templateId, revision);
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
      return stream.db
        .update(templates)
        .set({ latestVersion: version, hasUnpublishedChanges: false })
        .where(eq(templates.id, templateId))
        .returning()
        .then(requireRow);
    });
  }
}
