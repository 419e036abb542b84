import { listAnswerMediaIds } from '../forms/answers.ts';
import { isEditable } from '../forms/permissions.ts';
import { getTemplateVersionId } from '../ids.ts';
import type { ActionItem } from '../records/action.ts';
import type { Notification } from '../records/notification.ts';
import type { Member } from '../records/people.ts';
import type { Project } from '../records/project.ts';
import type { Submission } from '../records/submission.ts';
import type { TemplateVersion } from '../records/template.ts';
import type { ProjectChange } from './change.ts';

/** What every batch needs, whatever its changes. */
export interface ProjectContext {
  project: Project;
  members: Member[];
  /** Keyed by assignee id. */
  openActionCounts: ReadonlyMap<string, number>;
}

/** The stored records that a batch of changes reads. */
export interface ProjectSnapshot extends ProjectContext {
  templates: TemplateVersion[];
  submissions: Submission[];
  actions: ActionItem[];
  notifications: Notification[];
  equipmentIds: string[];
  storedMediaIds: string[];
}

/** The queries that a store supplies to `loadSnapshot`. None is called with an empty list. */
export interface SnapshotReader {
  /** Returns every submission that shares a top form with one of `submissionIds`, in any project. */
  listSubmissionTrees: (submissionIds: string[]) => Promise<Submission[]>;
  /** Returns the actions whose `id` or `sourceSubmissionId` is in `ids`, in any project. */
  listActions: (ids: string[]) => Promise<ActionItem[]>;
  /** Returns the organisation's template versions among `templateVersionIds`. */
  listTemplates: (templateVersionIds: string[]) => Promise<TemplateVersion[]>;
  /** Returns the project's notifications among `notificationIds`. */
  listNotifications: (notificationIds: string[]) => Promise<Notification[]>;
  /** Returns the ids among `equipmentIds` that belong to the project. */
  filterEquipmentIds: (equipmentIds: string[]) => Promise<string[]>;
  /** Returns the ids among `mediaIds` whose files have arrived. */
  filterStoredMediaIds: (mediaIds: string[]) => Promise<string[]>;
}

type OptionalId = string | null;
type TemplateReference = Pick<Submission, 'templateId' | 'templateVersion' | 'nestedVersions'>;

function listSubmissionIds(change: ProjectChange): OptionalId[] {
  switch (change.type) {
    case 'submission.create_nested':
      return [change.entityId, change.payload.parentSubmissionId];
    case 'submission.correct':
      return [change.entityId, change.payload.originalId];
    case 'action.create':
      return [change.payload.sourceSubmissionId];
    case 'message.create':
      return change.payload.targetType === 'action' ? [] : [change.payload.targetId];
    default:
      return change.type.startsWith('submission.') ? [change.entityId] : [];
  }
}

function getActionId(change: ProjectChange): OptionalId {
  if (change.type === 'message.create' && change.payload.targetType === 'action') {
    return change.payload.targetId;
  }
  return change.type.startsWith('action.') ? change.entityId : null;
}

/** Returns the ids of a form's own template version and of all its nested ones. */
export function listTemplateVersionIds(reference: TemplateReference): string[] {
  const versions = {
    ...reference.nestedVersions,
    [reference.templateId]: reference.templateVersion,
  };
  return Object.entries(versions).map(([templateId, version]) =>
    getTemplateVersionId(templateId, version),
  );
}

async function readByIds<Row>(
  query: (ids: string[]) => Promise<Row[]>,
  ids: OptionalId[],
): Promise<Row[]> {
  const uniqueIds = [...new Set(ids)].filter(id => id !== null);
  return uniqueIds.length === 0 ? [] : query(uniqueIds);
}

/** Loads the trees that `changes` touch, and those that they correct or are superseded by. */
async function loadSubmissions(
  reader: SnapshotReader,
  changes: ProjectChange[],
): Promise<Submission[]> {
  const submissions: Submission[] = [];
  const seenIds = new Set<OptionalId>([null]);
  let ids = changes.flatMap(listSubmissionIds);
  while (ids.length > 0) {
    const trees = await readByIds(reader.listSubmissionTrees, ids);
    submissions.push(...trees);
    [...ids, ...trees.map(({ id }) => id)].forEach(id => seenIds.add(id));
    ids = trees
      .flatMap(({ correctsSubmissionId, supersededById }) => [correctsSubmissionId, supersededById])
      .filter(id => !seenIds.has(id));
  }
  return submissions;
}

/** False for answers to drafts, which raise no action and so never read `openActionCounts`. */
export function needsOpenActionCounts(
  changes: ProjectChange[],
  submissions: Submission[],
): boolean {
  const tree = new Map(submissions.map(submission => [submission.id, submission]));
  return changes.some(({ type, entityId }) => {
    const submission = tree.get(entityId);
    return type !== 'submission.answer' || !submission || !isEditable(submission, tree);
  });
}

/** Reads the records that `applyChanges` needs for `changes`. */
export async function loadSnapshot(
  reader: SnapshotReader,
  context: ProjectContext,
  changes: ProjectChange[],
): Promise<ProjectSnapshot> {
  const submissions = await loadSubmissions(reader, changes);
  const newForms = changes
    .filter(change => change.type === 'submission.create')
    .map(change => change.payload);
  const hasCountersignature = changes.some(change => change.type === 'submission.countersign');
  return {
    ...context,
    submissions,
    templates: await readByIds(
      reader.listTemplates,
      [...submissions, ...newForms].flatMap(listTemplateVersionIds),
    ),
    actions: await readByIds(reader.listActions, [
      ...changes.map(getActionId),
      ...submissions.map(submission => submission.id),
    ]),
    notifications: await readByIds(
      reader.listNotifications,
      changes.flatMap(({ payload }) =>
        'notificationIds' in payload ? payload.notificationIds : [],
      ),
    ),
    equipmentIds: await readByIds(
      reader.filterEquipmentIds,
      changes.map(({ payload }) => ('equipmentId' in payload ? payload.equipmentId : null)),
    ),
    storedMediaIds: await readByIds(
      reader.filterStoredMediaIds,
      hasCountersignature ? submissions.flatMap(({ answers }) => listAnswerMediaIds(answers)) : [],
    ),
  };
}
