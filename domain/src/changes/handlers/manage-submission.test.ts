import { buildProject } from '../../testing/index.ts';
import { createNestedProject } from '../../testing/nested-project.ts';
import { buildInput, LEAD, OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

const buildAssignment = (assigneeId: string) =>
  buildInput('submission.assign', 'form', { assigneeId, dueAt: null });
const buildEquipmentChoice = (equipmentId: string) =>
  buildInput('submission.set_equipment', 'form', { equipmentId });
const buildArchival = (reason: string | null, formId = 'form') =>
  buildInput('submission.archive', formId, { reason });

describe('submission.assign', () => {
  it('assigns and notifies the member', () => {
    const project = new TestProject();

    project.applyChanges(LEAD, buildAssignment('teammate'));

    expect(project.getForm().assigneeId).toBe('teammate');
    expect(project.listRecipientIds('assigned')).toEqual(['teammate']);
  });

  it('rejects an operator', () => {
    expect(new TestProject().applyChanges(OPERATOR, buildAssignment('teammate'))).toBe('forbidden');
  });

  it('rejects an assignee outside the project', () => {
    expect(new TestProject().applyChanges(LEAD, buildAssignment('nonMember'))).toBe(
      'assignee_not_member',
    );
  });
});

describe('submission.set_equipment', () => {
  it('records the choice in History', () => {
    const project = new TestProject();

    project.applyChanges(OPERATOR, buildEquipmentChoice('pump'));

    expect(project.listEvents('updated')).toMatchObject([
      { changes: [{ field: 'equipmentId', newValue: 'pump' }] },
    ]);
  });

  it('rejects equipment that the project does not hold', () => {
    expect(new TestProject().applyChanges(OPERATOR, buildEquipmentChoice('unknown'))).toBe(
      'record_not_found',
    );
  });

  it('rejects a signed form', () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.applyChanges(LEAD, buildEquipmentChoice('pump'))).toBe('submission_locked');
  });
});

describe('submission.archive', () => {
  it("lets operators discard their own draft, which leaves the project's totals", () => {
    const project = new TestProject({ project: buildProject({ formCount: 1 }) });
    project.saveAnswers(OPERATOR, { seal: 'yes' });

    project.applyChanges(OPERATOR, buildArchival(null));

    expect(project.listRecords('projects')).toMatchObject([{ formCount: 0, formProgressSum: 0 }]);
  });

  it.each([
    ['a failing answer', OPERATOR, 'no'],
    ["a colleague's answer", TEAMMATE, 'yes'],
  ])('does not let an operator discard %s', (_name, author, seal) => {
    const project = new TestProject();
    project.saveAnswers(author, { seal });

    expect(project.applyChanges(OPERATOR, buildArchival(null))).toBe('forbidden');
  });

  it('does not let an operator discard a failing answer in a nested form', () => {
    const project = createNestedProject();
    project.saveAnswers(OPERATOR, { seal: 'no' }, project.createItem(OPERATOR, 'valve').id);

    expect(project.applyChanges(OPERATOR, buildArchival(null))).toBe('forbidden');
  });

  it("requires a reason for somebody else's form", () => {
    expect(new TestProject().applyChanges(LEAD, buildArchival(null))).toBe('reason_required');
  });

  it("keeps a signed form's answers", () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'no' });

    project.applyChanges(LEAD, buildArchival('Duplicate'));

    expect(project.getForm()).toMatchObject({
      status: 'archived',
      archiveReason: 'Duplicate',
      answers: { seal: 'no' },
    });
  });

  it('locks the nested drafts', () => {
    const project = createNestedProject();
    const item = project.createItem(OPERATOR, 'valve');

    project.applyChanges(LEAD, buildArchival('Duplicate'));

    expect(project.saveAnswers(OPERATOR, { seal: 'yes' }, item.id)).toBe('submission_locked');
  });

  it('rejects the only form of a field that does not repeat', () => {
    const project = createNestedProject();
    const item = project.createItem(OPERATOR, 'valve');

    expect(project.applyChanges(OPERATOR, buildArchival(null, item.id))).toBe('invalid_change');
  });
});
