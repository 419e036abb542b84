import { isActionOpen } from '../actions/status.ts';
import type { FormContent } from '../forms/form-content.ts';
import { isEditable } from '../forms/permissions.ts';
import { getFormVersionId } from '../ids.ts';
import {
  areTotalsEqual,
  addActionToTotals,
  addSubmissionToTotals,
  type Delta,
} from '../projects/totals.ts';
import type { ActionItem } from '../records/action.ts';
import type { RecordSet, RecordTypes } from '../records/collections.ts';
import type { Notification } from '../records/notification.ts';
import type { Project } from '../records/project.ts';
import type { Submission } from '../records/submission.ts';
import type { TemplateVersion } from '../records/template.ts';
import { ChangeRejection } from './rejection.ts';
import type { ProjectSnapshot, RecordKey } from './snapshot.ts';

/** The collections whose records affect no index or total. */
type PlainCollection =
  'signatures' | 'messages' | 'notifications' | 'favourites' | 'readReceipts' | 'auditEvents';
type WrittenCollection = PlainCollection | 'submissions' | 'actions';

/** The final state of each record that a batch wrote. `projects` holds changed totals. */
export type WrittenRecords = Required<Pick<RecordSet, WrittenCollection | 'projects'>>;

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

function collectIdsInProject(keys: RecordKey[], project: Project): Set<string> {
  return new Set(keys.filter(key => key.projectId === project.id).map(key => key.id));
}

/**
 * Gives each handler of a batch the snapshot plus the writes of the handlers before it, and keeps
 * the project's totals in step. It never modifies the snapshot.
 */
export class UnitOfWork {
  readonly snapshot: ProjectSnapshot;
  readonly openActionCounts: Map<string, number>;
  readonly equipmentIds: ReadonlySet<string>;
  readonly storedMediaIds: ReadonlySet<string>;
  private project: Project;
  private readonly templates: Map<string, TemplateVersion>;
  private readonly actions: Map<string, ActionItem>;
  private readonly submissions = new Map<string, Submission>();
  private readonly childrenByParentId = new Map<string, Map<string, Submission>>();
  private readonly written: { [Name in WrittenCollection]: Map<string, RecordTypes[Name]> } = {
    submissions: new Map(),
    signatures: new Map(),
    actions: new Map(),
    messages: new Map(),
    notifications: new Map(),
    favourites: new Map(),
    readReceipts: new Map(),
    auditEvents: new Map(),
  };

  constructor(snapshot: ProjectSnapshot) {
    this.snapshot = snapshot;
    this.project = snapshot.project;
    this.openActionCounts = new Map(snapshot.openActionCounts);
    this.equipmentIds = collectIdsInProject(snapshot.equipmentKeys, snapshot.project);
    this.storedMediaIds = collectIdsInProject(snapshot.storedMediaKeys, snapshot.project);
    this.templates = indexById(snapshot.templates);
    this.actions = indexById(snapshot.actions);
    snapshot.submissions.forEach(submission => this.indexSubmission(submission));
  }

  findSubmission(submissionId: string): Submission | undefined {
    return this.requireSameProject(this.submissions.get(submissionId));
  }

  getSubmission(submissionId: string): Submission {
    return requireRecord(this.findSubmission(submissionId));
  }

  findAction(actionId: string): ActionItem | undefined {
    return this.requireSameProject(this.actions.get(actionId));
  }

  getAction(actionId: string): ActionItem {
    return requireRecord(this.findAction(actionId));
  }

  getTemplate(form: Pick<Submission, 'templateId' | 'templateVersion'>): TemplateVersion {
    return requireRecord(this.templates.get(getFormVersionId(form)));
  }

  listNotifications(): Notification[] {
    return [...this.snapshot.notifications, ...this.written.notifications.values()].filter(
      notification => notification.projectId === this.project.id,
    );
  }

  listChildren(submissionId: string): Submission[] {
    return [...(this.childrenByParentId.get(submissionId)?.values() ?? [])];
  }

  /** Returns `submission` and the forms nested in it at any depth, without discarded ones. */
  listSubtree(submission: Submission): Submission[] {
    const children = this.listChildren(submission.id).filter(child => child.status !== 'archived');
    return [submission, ...children.flatMap(child => this.listSubtree(child))];
  }

  getFormContent(submission: Submission): FormContent {
    return {
      template: this.getTemplate(submission),
      answers: submission.answers,
      children: this.listChildren(submission.id),
    };
  }

  isEditable(submission: Submission): boolean {
    return isEditable(submission, this.submissions);
  }

  saveSubmission(submission: Submission): void {
    const previous = this.findSubmission(submission.id);
    if (previous) {
      this.project = addSubmissionToTotals(this.project, previous, -1);
    }
    this.project = addSubmissionToTotals(this.project, submission, 1);
    this.indexSubmission(submission);
    this.written.submissions.set(submission.id, submission);
  }

  saveAction(action: ActionItem): void {
    const previous = this.findAction(action.id);
    if (previous) {
      this.updateActionCounts(previous, -1);
    }
    this.updateActionCounts(action, 1);
    this.actions.set(action.id, action);
    this.written.actions.set(action.id, action);
  }

  saveRecord<Name extends PlainCollection>(collection: Name, record: RecordTypes[Name]): void {
    this.written[collection].set(record.id, record);
  }

  getWrittenRecords(): WrittenRecords {
    return {
      projects: areTotalsEqual(this.project, this.snapshot.project) ? [] : [this.project],
      submissions: [...this.written.submissions.values()],
      signatures: [...this.written.signatures.values()],
      actions: [...this.written.actions.values()],
      messages: [...this.written.messages.values()],
      notifications: [...this.written.notifications.values()],
      favourites: [...this.written.favourites.values()],
      readReceipts: [...this.written.readReceipts.values()],
      auditEvents: [...this.written.auditEvents.values()],
    };
  }

  private requireSameProject<Row extends { projectId: string }>(
    record: Row | undefined,
  ): Row | undefined {
    if (record && record.projectId !== this.project.id) {
      throw new ChangeRejection('forbidden');
    }
    return record;
  }

  private indexSubmission(submission: Submission): void {
    this.submissions.set(submission.id, submission);
    if (submission.parentSubmissionId) {
      const siblings =
        this.childrenByParentId.get(submission.parentSubmissionId) ?? new Map<string, Submission>();
      this.childrenByParentId.set(
        submission.parentSubmissionId,
        siblings.set(submission.id, submission),
      );
    }
  }

  private updateActionCounts(action: ActionItem, delta: Delta): void {
    this.project = addActionToTotals(this.project, action, delta);
    if (action.assigneeId && isActionOpen(action)) {
      const openCount = this.openActionCounts.get(action.assigneeId) ?? 0;
      this.openActionCounts.set(action.assigneeId, openCount + delta);
    }
  }
}

function requireRecord<Row>(record: Row | undefined): Row {
  if (record === undefined) {
    throw new ChangeRejection('record_not_found');
  }
  return record;
}
