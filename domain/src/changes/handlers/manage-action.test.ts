import type { ChangePayloads } from '../../index.ts';
import { buildAction, TEST_TIME } from '../../testing/index.ts';
import { buildInput, LEAD, OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

function buildCreation(overrides: Partial<ChangePayloads['action.create']>) {
  return buildInput('action.create', 'action', {
    title: 'Fix the guard',
    assigneeId: null,
    dueAt: TEST_TIME,
    sourceSubmissionId: null,
    sourceFieldId: null,
    equipmentId: null,
    ...overrides,
  });
}

const buildReassignment = (assigneeId: string) =>
  buildInput('action.update', 'action', { assigneeId });

describe('action.create', () => {
  it.each([
    ['the member whom a lead chooses', LEAD, 'teammate', 'teammate'],
    ['operators who choose themselves', OPERATOR, 'operator', 'operator'],
    ['a lead when an operator chooses a colleague', OPERATOR, 'teammate', 'lead'],
    ['a lead when the chosen user is not a member', LEAD, 'nonMember', 'lead'],
  ])('assigns %s', (_name, actor, requestedId, assigneeId) => {
    const project = new TestProject();

    project.applyChanges(actor, buildCreation({ assigneeId: requestedId }));

    expect(project.listRecords('actions')).toMatchObject([{ assigneeId }]);
  });

  it('copies the answer of its source field', () => {
    const project = new TestProject();
    project.saveAnswers(TEAMMATE, { seal: 'na' });

    project.applyChanges(
      OPERATOR,
      buildCreation({ sourceSubmissionId: 'form', sourceFieldId: 'seal' }),
    );

    expect(project.listRecords('actions')).toMatchObject([
      { sourceAnswer: { fieldLabel: 'Is the seal tight?', value: 'na', authorId: 'teammate' } },
    ]);
  });

  it.each([
    ['no', true],
    ['yes', false],
  ])('records whether the source answer %s fails', (seal, isFailing) => {
    const project = new TestProject();
    project.saveAnswers(OPERATOR, { seal });

    project.applyChanges(
      OPERATOR,
      buildCreation({ sourceSubmissionId: 'form', sourceFieldId: 'seal' }),
    );

    expect(project.listRecords('actions')).toMatchObject([{ sourceAnswer: { isFailing } }]);
  });

  it('leaves an existing action unchanged', () => {
    const project = new TestProject({ actions: [buildAction({ status: 'done' })] });

    project.applyChanges(LEAD, buildCreation({}));

    expect(project.listRecords('actions')).toMatchObject([{ status: 'done' }]);
  });

  it('rejects a blank title', () => {
    expect(new TestProject().applyChanges(LEAD, buildCreation({ title: ' ' }))).toBe(
      'invalid_change',
    );
  });
});

describe('action.update', () => {
  it('records and notifies the new assignee', () => {
    const project = new TestProject({ actions: [buildAction()] });

    project.applyChanges(LEAD, buildReassignment('teammate'));

    expect(project.listEvents('updated')).toMatchObject([
      { changes: [{ oldValue: 'operator', newValue: 'teammate' }] },
    ]);
    expect(project.listRecipientIds('assigned')).toEqual(['teammate']);
  });

  it.each([
    ['an operator', OPERATOR, 'open', 'teammate', 'forbidden'],
    ['an assignee outside the project', LEAD, 'open', 'nonMember', 'assignee_not_member'],
    ['a verified action', LEAD, 'verified', 'teammate', 'invalid_transition'],
  ] as const)('rejects %s', (_name, actor, status, assigneeId, outcome) => {
    const project = new TestProject({ actions: [buildAction({ status })] });

    expect(project.applyChanges(actor, buildReassignment(assigneeId))).toBe(outcome);
  });
});
