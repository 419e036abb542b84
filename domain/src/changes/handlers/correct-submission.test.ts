import type { ChangePayloads } from '../../index.ts';
import { buildField, buildSignInput, buildTemplate } from '../../testing/index.ts';
import { createNestedProject } from '../../testing/nested-project.ts';
import { buildInput, LEAD, OPERATOR, TestProject } from '../../testing/test-project.ts';

function buildCorrection(overrides: Partial<ChangePayloads['submission.correct']> = {}) {
  const payload = { originalId: 'form', reason: 'Wrong pump', assigneeId: null, ...overrides };
  return buildInput('submission.correct', 'correction', payload);
}

function correctSignedForm(seal: string) {
  const project = new TestProject();
  project.signForm(OPERATOR, { seal });
  project.applyChanges(OPERATOR, buildCorrection());
  return project;
}

describe('submission.correct', () => {
  it('creates a prefilled draft that names its original and its reason', () => {
    expect(correctSignedForm('no').getForm('correction')).toMatchObject({
      status: 'draft',
      answers: { seal: 'no' },
      correctsSubmissionId: 'form',
      correctionReason: 'Wrong pump',
    });
  });

  it("leaves out a third party's signature", () => {
    const fields = [buildField({ id: 'witness', type: 'signature' })];
    const project = new TestProject({ templates: [buildTemplate({ fields })] });
    project.signForm(OPERATOR, { witness: { name: 'Site Visitor', mediaId: 'drawing' } });

    project.applyChanges(OPERATOR, buildCorrection());

    expect(project.getForm('correction').answers).toEqual({});
  });

  it('copies nested forms as drafts', () => {
    const project = createNestedProject();
    const item = project.createItem(OPERATOR, 'valve');
    project.signForm(OPERATOR, { seal: 'na' }, item.id);
    const nestedSignatureIds = [project.getForm(item.id).signatureId!];
    project.applyChanges(
      OPERATOR,
      buildSignInput(project.getForm(), { seal: 'yes' }, { nestedSignatureIds }),
    );

    project.applyChanges(OPERATOR, buildCorrection());

    expect(project.listRecords('submissions').at(-1)).toMatchObject({
      parentSubmissionId: 'correction',
      status: 'draft',
      answers: { seal: 'na' },
    });
  });

  it('notifies the member from whom a lead requests it', () => {
    const project = new TestProject();
    project.signForm(OPERATOR, { seal: 'yes' });

    project.applyChanges(LEAD, buildCorrection({ assigneeId: 'operator' }));

    expect(project.listRecipientIds('assigned')).toEqual(['operator']);
  });

  it('rejects a blank reason', () => {
    expect(new TestProject().applyChanges(OPERATOR, buildCorrection({ reason: ' ' }))).toBe(
      'reason_required',
    );
  });

  it('rejects a nested form as the original', () => {
    const project = createNestedProject();
    const originalId = project.createItem(OPERATOR, 'valve').id;

    expect(project.applyChanges(OPERATOR, buildCorrection({ originalId }))).toBe('invalid_change');
  });
});

describe('signing a correction', () => {
  it('supersedes the original without changing its answers', () => {
    const project = correctSignedForm('no');

    project.signForm(OPERATOR, { seal: 'yes' }, 'correction');

    expect(project.getForm()).toMatchObject({
      supersededById: 'correction',
      answers: { seal: 'no' },
    });
  });

  it('supersedes an earlier correction of the same form', () => {
    const project = correctSignedForm('no');
    project.applyChanges(LEAD, { ...buildCorrection(), entityId: 'second' });
    project.signForm(OPERATOR, { seal: 'yes' }, 'correction');

    project.signForm(LEAD, { seal: 'na' }, 'second');

    expect(project.getForm('correction').supersededById).toBe('second');
  });

  it('does not raise the action of an unchanged answer again', () => {
    const project = correctSignedForm('no');

    project.signForm(OPERATOR, { seal: 'no' }, 'correction');

    expect(project.listRecords('actions')).toMatchObject([{ sourceSubmissionId: 'form' }]);
  });

  it('raises the action of a changed answer', () => {
    const project = correctSignedForm('yes');

    project.signForm(OPERATOR, { seal: 'no' }, 'correction');

    expect(project.listRecords('actions')).toMatchObject([{ sourceSubmissionId: 'correction' }]);
  });
});
