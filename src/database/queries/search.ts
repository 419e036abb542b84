import {
  filterBySearchText,
  getReferenceIdRange,
  type SearchCriteria,
  type SubmissionSummary,
} from '@rondel/domain';
import { and, between, eq, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../LocalDatabase';
import { equipment, submissions, templates } from '../recordTables';
import { IS_TOP_LEVEL } from './conditions';
import { inList } from './records';
import { listSubmissionSummaries } from './submissionSummaries';

interface LocalSearch {
  criteria: SearchCriteria;
  projectId?: string;
  limit: number;
}

const TEMPLATE_VERSION_ID = sql`${submissions.templateId} || ':' || ${submissions.templateVersion}`;

function listMatchingIds(rows: { id: string; text: string }[], term: string): string[] {
  return filterBySearchText(rows, term, row => row.text).map(row => row.id);
}

/** SQLite cannot ignore accents, so names are matched here and forms are selected by id. */
async function buildMatchCondition(
  db: Executor,
  { terms, referencePrefix }: SearchCriteria,
): Promise<SQL | undefined> {
  const templateRows = await db.select({ id: templates.id, text: templates.name }).from(templates);
  const equipmentRows = await db
    .select({ id: equipment.id, text: sql<string>`(data ->> 'tag') || ' ' || (data ->> 'name')` })
    .from(equipment);
  const termConditions = terms.map(term =>
    or(
      inList(TEMPLATE_VERSION_ID, listMatchingIds(templateRows, term)),
      inList(submissions.equipmentId, listMatchingIds(equipmentRows, term)),
    ),
  );
  const referenceCondition =
    referencePrefix === null
      ? undefined
      : between(sql`substr(${submissions.id}, -10)`, ...getReferenceIdRange(referencePrefix));
  return or(and(...termConditions), referenceCondition);
}

/** Most recently updated first. Criteria without terms select the recent top-level forms. */
export async function searchLocalSubmissions(
  db: Executor,
  { criteria, projectId, limit }: LocalSearch,
): Promise<SubmissionSummary[]> {
  const condition = and(
    projectId === undefined ? undefined : eq(submissions.projectId, projectId),
    criteria.terms.length === 0
      ? and(IS_TOP_LEVEL, ne(submissions.status, 'archived'))
      : await buildMatchCondition(db, criteria),
  );
  return listSubmissionSummaries(db, { condition, limit });
}
