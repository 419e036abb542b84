import { loadTemplateTree, type ProjectDocument, type TemplateVersion } from '@rondel/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { documents, readReceipts, templates } from '../recordTables';
import { findRecord, inList, listRecords } from './records';

// What administrators publish to a project: templates and documents. Each revision is new until opened.

export interface TemplateOption extends Pick<
  TemplateVersion,
  'templateId' | 'version' | 'name' | 'requiresCountersign'
> {
  fieldCount: number;
  isNew: boolean;
}

export interface DocumentEntry extends ProjectDocument {
  isNew: boolean;
}

const IS_LATEST_VERSION = sql`(template_id, version) in (select template_id, max(version) from templates group by template_id)`;

/** The phone holds only its own user's receipts. */
async function readIsNewPredicate(
  db: Executor,
  projectId: string,
): Promise<(targetId: string, revision: number) => boolean> {
  const receipts = await listRecords(db, 'readReceipts', eq(readReceipts.projectId, projectId));
  return (targetId, revision) =>
    !receipts.some(receipt => receipt.targetId === targetId && receipt.revision === revision);
}

/** Returns the latest version of each template that members can start, sorted by name. */
export async function listTemplateOptions(
  db: Executor,
  projectId: string,
): Promise<TemplateOption[]> {
  const project = await findRecord(db, 'projects', projectId);
  const isNew = await readIsNewPredicate(db, projectId);
  const rows = await db
    .select({
      templateId: templates.templateId,
      version: templates.version,
      name: templates.name,
      requiresCountersign: sql`data ->> 'requiresCountersign'`.mapWith(Boolean),
      fieldCount: sql<number>`(select total(json_array_length(value, '$.fields')) from json_each(data, '$.sections'))`,
    })
    .from(templates)
    .where(
      and(
        inList(templates.templateId, project?.templateIds ?? []),
        IS_LATEST_VERSION,
        sql`not data ->> 'isNestedOnly'`,
      ),
    );
  return rows
    .map(row => ({ ...row, isNew: isNew(row.templateId, row.version) }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function readLatestTemplateTree(
  db: Executor,
  templateId: string,
): Promise<Map<string, TemplateVersion>> {
  return loadTemplateTree(templateId, async id => {
    const condition = and(eq(templates.templateId, id), IS_LATEST_VERSION);
    const [version] = await listRecords(db, 'templates', condition);
    return version;
  });
}

/** Most recently published first. */
export async function listDocumentEntries(
  db: Executor,
  projectId: string,
): Promise<DocumentEntry[]> {
  const isNew = await readIsNewPredicate(db, projectId);
  const records = await listRecords(db, 'documents', eq(documents.projectId, projectId));
  return records
    .map(record => ({ ...record, isNew: isNew(record.id, record.revision) }))
    .sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
}
