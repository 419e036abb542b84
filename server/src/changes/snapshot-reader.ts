import type { Member, ProjectContext, RecordReader } from '@rondel/domain';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { definePreparedQuery, inPlaceholder, requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { media } from '../database/schema/media.js';
import { projects } from '../database/schema/projects.js';
import { submissions } from '../database/schema/submissions.js';
import { templateVersions } from '../database/schema/templates.js';
import { recordColumns } from '../records/record-columns.js';
import { readRecords } from '../records/record-reader.js';
import type { Stream } from '../streams/stream.js';

const getContextQuery = definePreparedQuery(db =>
  db
    .select({
      project: recordColumns.projects,
      members: sql<Member[]>`(
        select coalesce(json_agg(json_build_object('id', users.id, 'role', users.role)), '[]')
        from project_members join users on users.id = project_members.user_id
        where project_members.project_id = projects.id and project_members.access_lost_at is null)`,
      openActionCounts: projects.openActionCounts,
    })
    .from(projects)
    .where(inPlaceholder(projects.id, 'ids'))
    .prepare('read_project_contexts'),
);

const getTreesQuery = definePreparedQuery(db => {
  const rootIds = db
    .select({ id: submissions.rootSubmissionId })
    .from(submissions)
    .where(inPlaceholder(submissions.id, 'ids'));
  return db
    .select(recordColumns.submissions)
    .from(submissions)
    .where(sql`${submissions.rootSubmissionId} = any(array${rootIds})`)
    .prepare('read_submission_trees');
});

const getActionsQuery = definePreparedQuery(db =>
  db
    .select(recordColumns.actions)
    .from(actions)
    .where(or(inPlaceholder(actions.id, 'ids'), inPlaceholder(actions.sourceSubmissionId, 'ids')))
    .prepare('read_related_actions'),
);

const getTemplatesQuery = definePreparedQuery(db =>
  db
    .select(recordColumns.templates)
    .from(templateVersions)
    .where(
      and(
        inPlaceholder(templateVersions.id, 'ids'),
        eq(templateVersions.orgId, sql.placeholder('orgId')),
      ),
    )
    .prepare('read_organisation_templates'),
);

const getMediaQuery = definePreparedQuery(db =>
  db
    .select({ id: media.id, projectId: media.projectId })
    .from(media)
    .where(inPlaceholder(media.id, 'ids'))
    .prepare('read_stored_media'),
);

export async function readProjectContexts(db: Executor, ids: string[]): Promise<ProjectContext[]> {
  const rows = await getContextQuery(db).execute({ ids });
  return rows.map(row => ({
    ...row,
    openActionCounts: new Map(Object.entries(row.openActionCounts)),
  }));
}

export async function readProjectContext({ db, id }: Stream): Promise<ProjectContext> {
  return requireRow(await readProjectContexts(db, [id]));
}

export function createRecordReader(db: Executor, orgId: string): RecordReader {
  return {
    listSubmissionTrees: ids => getTreesQuery(db).execute({ ids }),
    listActions: ids => getActionsQuery(db).execute({ ids }),
    listTemplates: ids => getTemplatesQuery(db).execute({ ids, orgId }),
    listNotifications: ids => readRecords(db, 'notifications', ids),
    listEquipment: ids => readRecords(db, 'equipment', ids),
    listStoredMedia: ids => getMediaQuery(db).execute({ ids }),
  };
}
