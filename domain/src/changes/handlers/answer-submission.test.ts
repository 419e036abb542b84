import { buildAnswerInput } from '../../testing/index.ts';
import { createNestedProject } from '../../testing/nested-project.ts';
import { OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

describe('submission.answer', () => {
  it('updates the progress of the form and of the project', () => {
    const project = new TestProject();

    project.saveAnswers(OPERATOR, { seal: 'yes' });

    expect(project.getForm().progress).toBe(100);
    expect(project.listRecords('projects')).toMatchObject([{ formProgressSum: 100 }]);
  });

  it('records the old and the new value', () => {
    const project = new TestProject();
    project.saveAnswers(OPERATOR, { seal: 'no' });

    project.saveAnswers(TEAMMATE, { seal: 'yes' });

    expect(project.listEvents('answers_changed').at(-1)).toMatchObject({
      userId: 'teammate',
      changes: [{ field: 'seal', oldValue: 'no', newValue: 'yes' }],
    });
  });

  it('runs no rule before signing', () => {
    const project = new TestProject();

    project.saveAnswers(OPERATOR, { seal: 'no' });

    expect(project.listRecords('actions')).toEqual([]);
  });

  it.each(['unknown', 'valve'])('rejects the field %s, which takes no answer', fieldId => {
    expect(createNestedProject().saveAnswers(OPERATOR, { [fieldId]: 'no' })).toBe('invalid_change');
  });
});

describe('a conflicting answer', () => {
  function createConflict() {
    const project = new TestProject();
    project.saveAnswers(OPERATOR, { seal: 'no' });
    const laterEdit = { editId: 'edit2', editedAt: '2027-01-08T10:00:00.000Z' };
    project.applyChanges(TEAMMATE, buildAnswerInput(project.getForm(), { seal: 'yes' }, laterEdit));
    return project;
  }

  it('puts the losing value and its author in History', () => {
    expect(createConflict().listEvents('conflict_resolved')).toMatchObject([
      {
        changes: [
          { oldValue: 'no', oldAuthorId: 'operator', newValue: 'yes', newAuthorId: 'teammate' },
        ],
      },
    ]);
  });

  it('notifies both authors', () => {
    expect(createConflict().listRecipientIds('conflict')).toEqual(['operator', 'teammate']);
  });
});

describe('an answer to a signed form', () => {
  function answerAfterSigning(seal: string) {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'yes' });
    return { project, outcome: project.saveAnswers(TEAMMATE, { seal }) };
  }

  it('is rejected and leaves the form unchanged', () => {
    const { project, outcome } = answerAfterSigning('no');

    expect([outcome, project.getForm().answers]).toEqual(['submission_locked', { seal: 'yes' }]);
  });

  it('goes to History', () => {
    expect(answerAfterSigning('no').project.listEvents('answers_excluded')).toMatchObject([
      { changes: [{ oldValue: 'no', oldAuthorId: 'teammate', newValue: 'yes' }] },
    ]);
  });

  it('still runs its rule', () => {
    expect(answerAfterSigning('no').project.listRecords('actions')).toMatchObject([
      { sourceAnswer: { value: 'no', authorId: 'teammate', differsFromForm: true } },
    ]);
  });

  it('notifies its author and the leads', () => {
    expect(answerAfterSigning('no').project.listRecipientIds('conflict')).toEqual([
      'teammate',
      'lead',
    ]);
  });

  it('notifies nobody when it equals the signed value', () => {
    expect(answerAfterSigning('yes').project.listRecipientIds('conflict')).toEqual([]);
  });
});
