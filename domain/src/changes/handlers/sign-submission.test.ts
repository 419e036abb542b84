import { buildField, buildRule, buildSignInput, buildTemplate } from '../../testing/index.ts';
import { createNestedProject } from '../../testing/nested-project.ts';
import { API_KEY, OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

const IS_SEAL_LEAKING = { fieldId: 'seal', condition: 'equals', value: 'no' } as const;

describe('submission.sign', () => {
  it("stores the signature with the signer's name and role", () => {
    const project = new TestProject();

    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.getForm()).toMatchObject({ status: 'signed', signatureId: 'change1' });
    expect(project.listRecords('signatures')).toMatchObject([
      { id: 'change1', role: 'signer', userName: 'Day Operator', userRole: 'operator' },
    ]);
  });

  it('leaves out the answer of a hidden field', () => {
    const cause = buildField({ id: 'cause', type: 'text', visibleIf: IS_SEAL_LEAKING });
    const project = new TestProject({
      templates: [buildTemplate({ fields: [buildField(), cause] })],
    });

    project.signForm(OPERATOR, { seal: 'yes', cause: 'Wear' });

    expect(project.getForm().answers).toEqual({ seal: 'yes' });
  });

  it('rejects a form without a required answer', () => {
    expect(new TestProject().signForm(OPERATOR, {})).toBe('submission_incomplete');
  });

  it('rejects an API key', () => {
    expect(new TestProject().signForm(API_KEY, { seal: 'yes' })).toBe('forbidden');
  });

  it('rejects a second signature and records the attempt', () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.signForm(TEAMMATE, { seal: 'yes' })).toBe('submission_locked');
    expect(project.listEvents('signature_rejected')).toMatchObject([{ userId: 'teammate' }]);
  });
});

describe('an answer that the signer had not seen', () => {
  function signOverUnseenAnswer() {
    const project = new TestProject();
    project.saveAnswers(TEAMMATE, { seal: 'no' });
    project.signForm(OPERATOR, { seal: 'yes' });
    return project;
  }

  it('moves from the form to History', () => {
    const project = signOverUnseenAnswer();

    expect(project.getForm().answers).toEqual({ seal: 'yes' });
    expect(project.listEvents('answers_excluded')).toMatchObject([
      { changes: [{ oldValue: 'no' }] },
    ]);
  });

  it('still runs its rule', () => {
    expect(signOverUnseenAnswer().listRecords('actions')).toMatchObject([
      { sourceAnswer: { authorId: 'teammate', differsFromForm: true } },
    ]);
  });
});

describe('action rules', () => {
  it('make the action due dueDays after the signature', () => {
    const project = new TestProject();

    project.signForm(OPERATOR, { seal: 'no' });

    expect(project.listRecords('actions')).toMatchObject([
      { title: 'Replace the seal', status: 'open', dueAt: '2027-01-11T09:00:00.000Z' },
    ]);
  });

  it('count the actions of the same signature when choosing assignees', () => {
    const rules = [buildRule({ id: 'rule1' }), buildRule({ id: 'rule2' })];
    const project = new TestProject({ templates: [buildTemplate({ rules })] });

    project.signForm(OPERATOR, { seal: 'no' });

    expect(project.listRecords('actions').map(action => action.assigneeId)).toEqual([
      'operator',
      'teammate',
    ]);
  });

  it('assign the signer when no member has the role', () => {
    const rules = [buildRule({ assigneeRole: 'admin' })];
    const project = new TestProject({ templates: [buildTemplate({ rules })] });

    project.signForm(TEAMMATE, { seal: 'no' });

    expect(project.listRecords('actions')).toMatchObject([{ assigneeId: 'teammate' }]);
  });

  it('notify the assignee and the leads', () => {
    const project = new TestProject({ openActionCounts: new Map([['operator', 1]]) });

    project.signForm(OPERATOR, { seal: 'no' });

    expect(project.listRecipientIds('action_created')).toEqual(['teammate', 'lead']);
  });

  it('run for a rejected signature', () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'yes' });

    project.signForm(TEAMMATE, { seal: 'no' });

    expect(project.listRecords('actions')).toMatchObject([
      { sourceAnswer: { differsFromForm: true } },
    ]);
  });

  it('make one action when two users sign the same answer', () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'no' });

    project.signForm(TEAMMATE, { seal: 'no' });

    expect(project.listEvents('created')).toMatchObject([
      { entityType: 'action', userId: 'operator' },
    ]);
  });

  it("give a nested form's action the equipment of its top form", () => {
    const project = createNestedProject();

    project.signForm(OPERATOR, { seal: 'no' }, project.createItem(OPERATOR, 'valve').id);

    expect(project.listRecords('actions')).toMatchObject([{ equipmentId: 'pump' }]);
  });
});

describe('signing with nested forms', () => {
  function signItem(project: TestProject) {
    const { id } = project.createItem(TEAMMATE, 'valve');
    project.signForm(TEAMMATE, { seal: 'yes' }, id);
    return project.getForm(id);
  }

  it("advances the parent's progress", () => {
    const project = createNestedProject({ required: true });

    signItem(project);

    expect(project.getForm().progress).toBe(50);
  });

  function signFormWithItem() {
    const project = createNestedProject();
    const item = signItem(project);
    const nestedSignatureIds = [item.signatureId!];
    project.applyChanges(
      OPERATOR,
      buildSignInput(project.getForm(), { seal: 'no' }, { nestedSignatureIds }),
    );
    return { project, item };
  }

  it('counts the checks of a signed item', () => {
    const { project } = signFormWithItem();

    expect(project.getForm()).toMatchObject({
      status: 'signed',
      checkCount: 2,
      passedCheckCount: 1,
    });
  });

  it('keeps the item whose signature the signer saw', () => {
    const { project, item } = signFormWithItem();

    expect(project.getForm(item.id).status).toBe('signed');
  });

  it('rejects a nested signature that the signer had not seen', () => {
    const project = createNestedProject();
    signItem(project);

    expect(project.signForm(OPERATOR, { seal: 'yes' })).toBe('signature_changed');
  });

  it('archives an empty optional item', () => {
    const project = createNestedProject();
    const item = project.createItem(OPERATOR, 'valve');

    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.getForm(item.id).status).toBe('archived');
  });

  it('archives a signed item of a hidden field', () => {
    const project = createNestedProject({ visibleIf: IS_SEAL_LEAKING });
    const item = signItem(project);

    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.getForm(item.id).status).toBe('archived');
  });

  it("runs the rules of an item that only a colleague's unseen answer shows", () => {
    const project = createNestedProject({ visibleIf: IS_SEAL_LEAKING });
    project.saveAnswers(TEAMMATE, { seal: 'no' });
    const item = project.createItem(TEAMMATE, 'valve');
    project.saveAnswers(TEAMMATE, { seal: 'no' }, item.id);

    project.signForm(OPERATOR, { seal: 'yes' });

    expect(project.listRecords('actions')).toMatchObject([{ sourceSubmissionId: item.id }]);
  });
});
