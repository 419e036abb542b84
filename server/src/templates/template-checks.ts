import { listNestedTemplateIds, listTemplateProblems, type TemplateContent } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { assertReferences } from '../database/references.js';
import { templates } from '../database/schema/templates.js';
import { ApiError } from '../http/api-error.js';
import type { Stream } from '../streams/stream.js';
import { assertValidNesting } from './template-nesting.js';
import { readLatestVersions } from './template-queries.js';
import type { Template } from './templates.schemas.js';

/** Call after writing `template`; throwing rolls the write back. */
export async function assertValidDraft(stream: Stream, template: Template): Promise<void> {
  const nestedIds = listNestedTemplateIds(template.draft);
  if (nestedIds.length === 0) {
    return;
  }
  await assertReferences(stream, templates, 'sections', nestedIds);
  const rows = await stream.db
    .select({ id: templates.id, draft: templates.draft })
    .from(templates)
    .where(eq(templates.orgId, stream.orgId));
  assertValidNesting(new Map(rows.map(row => [row.id, row.draft])), template.id);
}

export async function assertPublishable(
  { db, orgId }: Stream,
  { id, draft }: Template,
): Promise<void> {
  const contents = new Map<string, TemplateContent>(await readLatestVersions(db, orgId));
  const problems = listTemplateProblems(draft, new Set(contents.keys()));
  if (problems.length > 0) {
    throw new ApiError('invalid_template', {
      errors: problems.map(({ code, path, fieldId }) => ({
        field: path,
        code,
        message: `Template content is unusable: code=${code}, path=${path}`,
        values: fieldId ? [fieldId] : undefined,
      })),
    });
  }
  assertValidNesting(contents.set(id, draft), id);
}
