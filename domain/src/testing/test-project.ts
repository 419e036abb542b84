import { applyChanges } from '../changes/apply-changes.ts';
import {
  type Actor,
  buildChange,
  buildUserActor,
  type ChangePayloads,
  type ProjectChangeInput,
  type ProjectChangeType,
} from '../changes/change.ts';
import type { RejectionCode } from '../changes/rejection.ts';
import type { ProjectSnapshot } from '../changes/snapshot.ts';
import { deriveNestedSubmissionId, type DeriveId } from '../ids.ts';
import type { AuditEvent, AuditKind } from '../records/audit-event.ts';
import type { Collection, RecordSet, RecordTypes } from '../records/collections.ts';
import type { NotificationKind } from '../records/notification.ts';
import type { Answers, Submission } from '../records/submission.ts';
import { buildProject, buildRule, buildSubmission, buildTemplate, TEST_TIME } from './builders.ts';
import { buildAnswerInput, buildSignInput } from './form-changes.ts';

export const OPERATOR = buildUserActor({
  id: 'operator',
  role: 'operator',
  displayName: 'Day Operator',
});
export const TEAMMATE = buildUserActor({
  id: 'teammate',
  role: 'operator',
  displayName: 'Night Operator',
});
export const LEAD = buildUserActor({ id: 'lead', role: 'lead', displayName: 'Shift Lead' });
export const API_KEY: Actor = { ...LEAD, userId: null, apiKeyId: 'key', name: 'ERP' };

const deriveId: DeriveId = name => name;

type Outcome = RejectionCode | 'applied';

export function buildInput<Type extends ProjectChangeType>(
  type: Type,
  entityId: string,
  payload: ChangePayloads[Type],
): { type: Type; projectId: string; entityId: string; payload: ChangePayloads[Type] } {
  return { type, projectId: 'project', entityId, payload };
}

/** Runs the handlers and keeps what they write. By default it holds the empty draft `form`. */
export class TestProject {
  private readonly initial: ProjectSnapshot;
  private readonly writes: RecordSet[] = [];
  private changeCount = 0;

  constructor(overrides: Partial<ProjectSnapshot> = {}) {
    this.initial = {
      project: buildProject(),
      members: [
        { id: 'operator', role: 'operator' },
        { id: 'teammate', role: 'operator' },
        { id: 'lead', role: 'lead' },
      ],
      openActionCounts: new Map(),
      templates: [buildTemplate({ rules: [buildRule()] })],
      submissions: [buildSubmission()],
      actions: [],
      notifications: [],
      equipmentKeys: [{ id: 'pump', projectId: 'project' }],
      storedMediaKeys: [],
      ...overrides,
    };
  }

  /** Applies `inputs` as one batch at `TEST_TIME`, and returns the last one's outcome. */
  applyChanges(actor: Actor, ...inputs: ProjectChangeInput[]): Outcome {
    const changes = inputs.map(input => {
      this.changeCount += 1;
      return buildChange(input, `change${this.changeCount}`, TEST_TIME);
    });
    const snapshot = {
      ...this.initial,
      project: this.listRecords('projects')[0] ?? this.initial.project,
      submissions: this.listRecords('submissions'),
      actions: this.listRecords('actions'),
      notifications: this.listRecords('notifications'),
    };
    const { outcomes, records } = applyChanges(snapshot, changes, actor, deriveId);
    this.writes.push(records);
    return outcomes.at(-1)?.code ?? 'applied';
  }

  /** Edits the stored values, as a phone that has pulled them does. */
  saveAnswers(actor: Actor, answers: Answers, formId = 'form'): Outcome {
    const form = this.getForm(formId);
    const inputs = Object.entries(answers).map(([fieldId, value]) =>
      buildAnswerInput(
        form,
        { [fieldId]: value },
        { baseEditId: form.editStamps[fieldId]?.editId ?? null },
      ),
    );
    return this.applyChanges(actor, ...inputs);
  }

  signForm(actor: Actor, answers: Answers, formId = 'form'): Outcome {
    return this.applyChanges(actor, buildSignInput(this.getForm(formId), answers));
  }

  /** Returns the item's id, whether or not the change applied. */
  createItem(
    actor: Actor,
    parentFieldId: string,
    itemKey = '',
    parentSubmissionId = 'form',
  ): { id: string; outcome: Outcome } {
    const position = { parentSubmissionId, parentFieldId, itemKey };
    const id = deriveNestedSubmissionId(deriveId, position);
    return {
      id,
      outcome: this.applyChanges(actor, buildInput('submission.create_nested', id, position)),
    };
  }

  listRecords<Name extends Collection>(collection: Name): RecordTypes[Name][] {
    const recordSets: RecordSet[] = [this.initial, ...this.writes];
    const versions = recordSets.flatMap(
      (records): RecordTypes[Name][] => records[collection] ?? [],
    );
    return [...new Map(versions.map(record => [record.id, record])).values()];
  }

  getForm(formId = 'form'): Submission {
    const form = this.listRecords('submissions').find(({ id }) => id === formId);
    if (!form) {
      throw new Error(`Form not found: formId=${formId}`);
    }
    return form;
  }

  listEvents(kind: AuditKind): AuditEvent[] {
    return this.listRecords('auditEvents').filter(event => event.kind === kind);
  }

  listRecipientIds(kind: NotificationKind): string[] {
    return this.listRecords('notifications')
      .filter(notification => notification.kind === kind)
      .map(notification => notification.userId);
  }
}
