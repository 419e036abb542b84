import { Injectable } from '@nestjs/common';
import { parseSearchCriteria, type RecordSet, type SubmissionSummary } from '@rondel/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { Database, type Executor, READ_ONLY_SNAPSHOT } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { projectMembers } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { buildSearchCondition, listSubmissionSummaries } from './search-queries.js';
import type { SearchQuery } from './search.schemas.js';
import { readSubmissionRecords } from './submission-records.js';

async function listMemberProjectIds(db: Executor, { userId }: Caller): Promise<string[]> {
  const rows = await db
    .select({ projectId: projectMembers.projectId })
    .from(projectMembers)
    .where(and(eq(projectMembers.userId, userId), isNull(projectMembers.accessLostAt)));
  return rows.map(row => row.projectId);
}

@Injectable()
export class SearchService {
  constructor(private readonly database: Database) {}

  async searchSubmissions(caller: Caller, query: SearchQuery): Promise<SubmissionSummary[]> {
    const { db } = this.database;
    const projectIds = (await listMemberProjectIds(db, caller)).filter(
      projectId => query.projectId === undefined || projectId === query.projectId,
    );
    const scope = { orgId: caller.orgId, projectIds };
    const condition = await buildSearchCondition(db, scope, parseSearchCriteria(query.text));
    return listSubmissionSummaries(db, condition, query);
  }

  /** A form outside the caller's projects is `not_found`, like one that does not exist. */
  getSubmissionRecords(caller: Caller, id: string): Promise<RecordSet> {
    return this.database.runTransaction(async db => {
      const projectIds = await listMemberProjectIds(db, caller);
      requireRow(
        await db
          .select({ id: submissions.id })
          .from(submissions)
          .where(and(eq(submissions.id, id), inArray(submissions.projectId, projectIds))),
      );
      return readSubmissionRecords(db, caller.orgId, id);
    }, READ_ONLY_SNAPSHOT);
  }
}
