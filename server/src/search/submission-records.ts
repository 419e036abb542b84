import { listTemplateVersionIds, type RecordSet } from '@rondel/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { actions } from '../database/schema/actions.js';
import { messages } from '../database/schema/messages.js';
import { auditEvents } from '../database/schema/streams.js';
import { signatures, submissions } from '../database/schema/submissions.js';
import { recordColumns } from '../records/record-columns.js';
import { readRecords } from '../records/record-reader.js';

export type SubmissionRecords = Required<
  Pick<
    RecordSet,
    | 'submissions'
    | 'templates'
    | 'signatures'
    | 'actions'
    | 'messages'
    | 'equipment'
    | 'auditEvents'
  >
>;

/**
 * Reads the whole tree that contains the form `id`, with the messages and audit events of its forms
 * and of their actions, oldest first. Throws `not_found`. The caller checks project access.
 */
export async function readSubmissionRecords(
  db: Executor,
  orgId: string,
  id: string,
): Promise<SubmissionRecords> {
  const { rootId, projectId } = requireRow(
    await db
      .select({ rootId: submissions.rootSubmissionId, projectId: submissions.projectId })
      .from(submissions)
      .where(and(eq(submissions.orgId, orgId), eq(submissions.id, id))),
  );
  const tree = await db
    .select(recordColumns.submissions)
    .from(submissions)
    .where(eq(submissions.rootSubmissionId, rootId))
    .orderBy(submissions.createdAt, submissions.id);
  const treeIds = tree.map(submission => submission.id);
  const treeActions = await db
    .select(recordColumns.actions)
    .from(actions)
    .where(inArray(actions.sourceSubmissionId, treeIds))
    .orderBy(actions.createdAt, actions.id);
  const owners = [...tree, ...treeActions];
  const ownerIds = owners.map(owner => owner.id);

  return {
    submissions: tree,
    actions: treeActions,
    templates: await readRecords(db, 'templates', tree.flatMap(listTemplateVersionIds)),
    equipment: await readRecords(
      db,
      'equipment',
      owners.flatMap(owner => owner.equipmentId ?? []),
    ),
    signatures: await db
      .select(recordColumns.signatures)
      .from(signatures)
      .where(inArray(signatures.submissionId, treeIds))
      .orderBy(signatures.role, signatures.signedAt),
    messages: await db
      .select(recordColumns.messages)
      .from(messages)
      .where(and(eq(messages.projectId, projectId), inArray(messages.targetId, ownerIds)))
      .orderBy(messages.createdAt),
    auditEvents: await db
      .select(recordColumns.auditEvents)
      .from(auditEvents)
      .where(and(eq(auditEvents.projectId, projectId), inArray(auditEvents.entityId, ownerIds)))
      .orderBy(auditEvents.sequence),
  };
}
