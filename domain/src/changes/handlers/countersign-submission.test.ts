import type { Actor, Answers } from '../../index.ts';
import { buildField, buildPhoto, buildRule, buildTemplate } from '../../testing/index.ts';
import { buildInput, LEAD, OPERATOR, TEAMMATE, TestProject } from '../../testing/test-project.ts';

function createProject() {
  const fields = [buildField(), buildField({ id: 'photos', type: 'photo', required: false })];
  return new TestProject({
    templates: [buildTemplate({ fields, rules: [buildRule()], requiresCountersign: true })],
    storedMediaKeys: [{ id: 'stored', projectId: 'project' }],
  });
}

function submitForm(signer = OPERATOR, answers: Answers = { seal: 'yes' }) {
  const project = createProject();
  project.signForm(signer, answers);
  return project;
}

function countersignForm(
  project: TestProject,
  actor: Actor,
  signatureId = project.getForm().signatureId!,
) {
  const payload = { signatureId, mediaId: 'drawing', deviceId: 'device' };
  return project.applyChanges(actor, buildInput('submission.countersign', 'form', payload));
}

describe('a first signature that needs a countersignature', () => {
  it('makes the form submitted and asks the leads', () => {
    const project = submitForm();

    expect(project.getForm().status).toBe('submitted');
    expect(project.listRecipientIds('countersign_requested')).toEqual(['lead']);
  });

  it('already raises its actions', () => {
    expect(submitForm(OPERATOR, { seal: 'no' }).listRecords('actions')).toHaveLength(1);
  });
});

describe('submission.countersign', () => {
  it('makes the form signed', () => {
    const project = submitForm();

    countersignForm(project, LEAD);

    expect(project.getForm().status).toBe('signed');
    expect(project.listRecords('signatures').map(({ role }) => role)).toEqual([
      'signer',
      'countersigner',
    ]);
  });

  it('leaves one action after No, Yes, No and both signatures', () => {
    const project = createProject();
    ['no', 'yes', 'no'].forEach(seal => project.saveAnswers(OPERATOR, { seal }));
    project.signForm(OPERATOR, { seal: 'no' });

    countersignForm(project, LEAD);

    expect(project.listRecords('actions')).toHaveLength(1);
  });

  it('rejects an operator', () => {
    expect(countersignForm(submitForm(), TEAMMATE)).toBe('forbidden');
  });

  it('rejects the signer', () => {
    expect(countersignForm(submitForm(LEAD), LEAD)).toBe('forbidden');
  });

  it('rejects a countersigner who saw another signature', () => {
    expect(countersignForm(submitForm(), LEAD, 'other')).toBe('signature_changed');
  });

  it('reports a first signature that has not arrived as a missing record', () => {
    expect(countersignForm(createProject(), LEAD, 'pending')).toBe('record_not_found');
  });

  it('rejects a second countersignature', () => {
    const project = submitForm();
    countersignForm(project, LEAD);

    expect(countersignForm(project, LEAD)).toBe('submission_locked');
  });

  it.each([
    ['applied', 'stored'],
    ['media_pending', 'uploading'],
  ])('ends as %s when the photo is %s', (outcome, mediaId) => {
    const project = submitForm(OPERATOR, { seal: 'yes', photos: [buildPhoto(mediaId)] });

    expect(countersignForm(project, LEAD)).toBe(outcome);
  });
});
