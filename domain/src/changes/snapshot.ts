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

export interface RecordKey {
  id: string;
  projectId: string | null;
}

/** The records that a batch of changes reads. They may belong to several projects. */
export interface StoredRecords {
  templates: TemplateVersion[];
  submissions: Submission[];
  actions: ActionItem[];
  notifications: Notification[];
  equipmentKeys: RecordKey[];
  /** The media whose files have arrived. */
  storedMediaKeys: RecordKey[];
}

export type ProjectSnapshot = ProjectContext & StoredRecords;

/** The queries that a store supplies to `loadStoredRecords`. None is called with an empty list. */
export interface RecordReader {
  /** Returns every submission that shares a top form with one of `submissionIds`. */
  listSubmissionTrees: (submissionIds: string[]) => Promise<Submission[]>;
  /** Returns the actions whose `id` or `sourceSubmissionId` is in `ids`. */
  listActions: (ids: string[]) => Promise<ActionItem[]>;
  /** Returns the organisation's template versions among `templateVersionIds`. */
  listTemplates: (templateVersionIds: string[]) => Promise<TemplateVersion[]>;
  listNotifications: (notificationIds: string[]) => Promise<Notification[]>;
  listEquipment: (equipmentIds: string[]) => Promise<RecordKey[]>;
  listStoredMedia: (mediaIds: string[]) => Promise<RecordKey[]>;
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
  reader: RecordReader,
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

/** Only a countersignature needs media: that of a stored form, or of one signed earlier in the batch. */
function listRequiredMediaIds(changes: ProjectChange[], submissions: Submission[]): string[] {
  if (!changes.some(change => change.type === 'submission.countersign')) {
    return [];
  }
  const signings = changes
    .filter(change => change.type === 'submission.sign')
    .map(change => change.payload);
  return [...submissions, ...signings].flatMap(({ answers }) => listAnswerMediaIds(answers));
}

/** True when every change answers an editable form. Such changes raise no action. */
export function areAllDraftAnswers(changes: ProjectChange[], submissions: Submission[]): boolean {
  const tree = new Map(submissions.map(submission => [submission.id, submission]));
  return changes.every(({ type, entityId }) => {
    const submission = tree.get(entityId);
    return type === 'submission.answer' && submission !== undefined && isEditable(submission, tree);
  });
}

/** Reads the records that `applyChanges` needs for `changes`. */
export async function loadStoredRecords(
  reader: RecordReader,
  changes: ProjectChange[],
): Promise<StoredRecords> {
  const submissions = await loadSubmissions(reader, changes);
  const newForms = changes
    .filter(change => change.type === 'submission.create')
    .map(change => change.payload);
  return {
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
    equipmentKeys: await readByIds(
      reader.listEquipment,
      changes.map(({ payload }) => ('equipmentId' in payload ? payload.equipmentId : null)),
    ),
    storedMediaKeys: await readByIds(
      reader.listStoredMedia,
      listRequiredMediaIds(changes, submissions),
    ),
  };
}
