import { buildCreateInput, buildSubmission } from '../../testing/index.ts';
import { createNestedProject } from '../../testing/nested-project.ts';
import { LEAD, OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

const NEW_FORM = { id: 'new', projectId: 'project', templateId: 'template' };

describe('submission.create', () => {
  it('notifies the member whom a lead assigns', () => {
    const project = new TestProject();

    project.applyChanges(LEAD, buildCreateInput(NEW_FORM, { assigneeId: 'teammate' }));

    expect(project.listRecipientIds('assigned')).toEqual(['teammate']);
  });

  it.each([
    ['operator', 'teammate', OPERATOR],
    ['lead', 'nonMember', LEAD],
  ])('assigns the form to the %s who may not assign it to %s', (creatorId, assigneeId, actor) => {
    const project = new TestProject();

    project.applyChanges(actor, buildCreateInput(NEW_FORM, { assigneeId }));

    expect(project.getForm('new').assigneeId).toBe(creatorId);
  });

  it('creates the form without equipment that the project does not hold', () => {
    const project = new TestProject();

    project.applyChanges(OPERATOR, buildCreateInput(NEW_FORM, { equipmentId: 'unknown' }));

    expect(project.getForm('new').equipmentId).toBeNull();
  });

  it('leaves an existing form unchanged', () => {
    const project = new TestProject();
    project.saveAnswers(OPERATOR, { seal: 'no' });

    project.applyChanges(OPERATOR, buildCreateInput(project.getForm()));

    expect(project.getForm().answers).toEqual({ seal: 'no' });
  });

  it('rejects an unknown template version', () => {
    const input = buildCreateInput(NEW_FORM, { templateVersion: 9 });

    expect(new TestProject().applyChanges(OPERATOR, input)).toBe('record_not_found');
  });

  it("rejects the id of another project's form", () => {
    const project = new TestProject({
      submissions: [buildSubmission({ id: 'new', projectId: 'other' })],
    });

    expect(project.applyChanges(OPERATOR, buildCreateInput(NEW_FORM))).toBe('forbidden');
  });
});

describe('submission.create_nested', () => {
  it('uses the version that the top form froze', () => {
    const project = createNestedProject();

    const item = project.createItem(OPERATOR, 'valve');

    expect(project.getForm(item.id)).toMatchObject({
      templateVersion: 1,
      rootSubmissionId: 'form',
    });
  });

  it('makes one form when two users open the same field', () => {
    const project = createNestedProject();
    project.saveAnswers(OPERATOR, { seal: 'no' }, project.createItem(OPERATOR, 'valve').id);

    const item = project.createItem(TEAMMATE, 'valve');

    expect(project.getForm(item.id).answers).toEqual({ seal: 'no' });
  });

  it('rejects a second item in a field that does not repeat', () => {
    expect(createNestedProject().createItem(OPERATOR, 'valve', 'second').outcome).toBe(
      'invalid_change',
    );
  });

  it('rejects a field that is not nested', () => {
    expect(createNestedProject().createItem(OPERATOR, 'seal').outcome).toBe('invalid_change');
  });

  it('accepts a third level and rejects a fourth', () => {
    const project = createNestedProject();
    const second = project.createItem(OPERATOR, 'valve');
    const third = project.createItem(OPERATOR, 'valve', '', second.id);

    const fourth = project.createItem(OPERATOR, 'valve', '', third.id);

    expect([third.outcome, fourth.outcome]).toEqual(['applied', 'invalid_change']);
  });

  it('rejects the 201st item of a field', () => {
    const project = createNestedProject({ isRepeating: true });

    const outcomes = Array.from(
      { length: 201 },
      (_, index) => project.createItem(OPERATOR, 'valve', `item${index}`).outcome,
    );

    expect(outcomes.slice(-2)).toEqual(['applied', 'too_many_items']);
  });

  it('raises the action of an item that arrives after its parent was signed', () => {
    const project = createNestedProject();
    project.signForm(OPERATOR, { seal: 'yes' });

    const item = project.createItem(TEAMMATE, 'valve');
    project.saveAnswers(TEAMMATE, { seal: 'no' }, item.id);

    expect(item.outcome).toBe('submission_locked');
    expect(project.listRecords('actions')).toMatchObject([{ sourceSubmissionId: item.id }]);
  });
});
