import type { ShownContent } from '@rondel/domain';
import { buildRule, buildTemplateContent, TEST_SIGNATURE_MEDIA_ID } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { createTeam } from '../../../test/support/createTeam';
import type { TestPhone } from '../../../test/support/TestPhone';
import { buildSignatureInput, hasSubjectChanged, readSigningSubject } from './signingSubject';

async function createAnsweredDraft(seal: string) {
  const team = createTeam(buildTemplateContent({ rules: [buildRule()] }));
  const phone = await team.openPhone(team.operator);
  const form = await phone.createForm(team);
  await phone.saveAnswers(form, { seal });
  await phone.syncNow();
  return { team, phone, form };
}

async function readSubject(
  { session }: TestPhone,
  submissionId: string,
  shownContent?: ShownContent,
) {
  const request = { mode: 'sign' as const, submissionIds: [submissionId], shownContent };
  return (await session.database.runRead(db => readSigningSubject(db, session, request)))!;
}

/** The signer opens Signature on a Yes, and a colleague's No then reaches their phone. */
async function receiveNoWhileSigning() {
  const { team, phone, form } = await createAnsweredDraft('yes');
  const subject = await readSubject(phone, form.id);
  const colleaguePhone = await team.openPhone(team.colleague);
  await colleaguePhone.saveAnswers(form, { seal: 'no' });
  await colleaguePhone.syncNow();
  await phone.syncNow();
  return { phone, form, subject };
}

describe('a signing subject', () => {
  it('lists the action of a failing answer without creating it', async () => {
    const { phone, form } = await createAnsweredDraft('no');

    const { plannedActions } = await readSubject(phone, form.id);

    expect(plannedActions).toMatchObject([{ title: 'Replace the seal' }]);
    expect(await phone.listRecords('actions')).toEqual([]);
  });

  it('lists no action for a correction’s unchanged answer', async () => {
    const { phone, form } = await createAnsweredDraft('no');
    await phone.signForm(form);
    const entityId = randomUUID();
    const payload = { originalId: form.id, reason: 'Wrong pump', assigneeId: null };
    await phone.submitChange({
      type: 'submission.correct',
      projectId: form.projectId,
      entityId,
      payload,
    });

    expect((await readSubject(phone, entityId)).plannedActions).toEqual([]);
  });

  it('takes the stored equipment when the form’s screen was behind', async () => {
    const { phone, form } = await createAnsweredDraft('yes');
    const shownContent = {
      answers: { seal: 'yes' },
      nestedSignatureIds: [],
      equipmentId: randomUUID(),
    };

    const { forms } = await readSubject(phone, form.id, shownContent);

    expect(forms).toMatchObject([{ content: { equipmentId: null } }]);
  });

  it('detects an answer that arrived after it was read', async () => {
    const { phone, subject } = await receiveNoWhileSigning();

    expect(await phone.session.database.runRead(db => hasSubjectChanged(db, subject))).toBe(true);
  });

  it('is signed with the answers that the signer saw', async () => {
    const { phone, form, subject } = await receiveNoWhileSigning();
    const drawing = { mediaId: TEST_SIGNATURE_MEDIA_ID, deviceId: 'test-device' };

    await phone.submitChange(buildSignatureInput('sign', subject.forms[0]!, drawing));

    expect((await phone.getRecord('submissions', form.id)).answers).toEqual({ seal: 'yes' });
  });
});
