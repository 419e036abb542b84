import type { SubmissionStatus } from '@rondel/domain';
import { sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { submissions } from './schema/submissions.js';

export const roots = alias(submissions, 'roots');

/** The domain's `inheritRootState` as columns. The query must join `roots` on `rootSubmissionId`. */
export const inheritedStateColumns = {
  status: sql<SubmissionStatus>`case when ${roots.status} = 'archived' then ${roots.status} else ${submissions.status} end`,
  supersededById: roots.supersededById,
};
