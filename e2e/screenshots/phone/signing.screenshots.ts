import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../../support/fixtures';
import {
  chooseAnswer,
  countersignForm,
  drawSignature,
  runFormCommand,
  signForm,
  typeAnswer,
} from '../../support/formScreens';
import { takePhoto } from '../../support/photoScreens';
import { openForm, openProject, startForm } from '../../support/projectScreens';
import { capturePhone } from './capturePhone';

const UPLOAD_REFUSAL = {
  type: 'urn:rondel:problem:unsupported_media_type',
  status: 415,
  code: 'unsupported_media_type',
};

test('signing, countersigning, correcting and archiving', async ({ organisation, openPhone }) => {
  const { operator, lead } = await organisation.createTeam(
    buildTemplateContent({
      requiresCountersign: true,
      fields: [buildField(), buildField({ id: 'guard', label: 'Is the guard in place?' })],
      rules: [buildRule()],
    }),
  );
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await chooseAnswer(phone, 'Is the seal tight?', 'No');
  await chooseAnswer(phone, 'Is the guard in place?', 'Yes');
  await phone.getButton('Submit').click();
  await capturePhone(phone, 'signature-empty', 'Your signature');
  await drawSignature(phone);
  await capturePhone(phone, 'signature-drawn', 'Your signature');
  await phone.getButton('Sign and submit').click();
  await capturePhone(phone, 'signature-confirmation', 'Form signed');
  await phone.getButton('View form').click();
  await capturePhone(phone, 'signed-awaiting-countersignature', 'Submitted');

  const leadPhone = await openPhone(lead);
  await leadPhone.getButton(/To countersign/).click();
  await capturePhone(leadPhone, 'tile-to-countersign', 'Submitted');
  await openForm(leadPhone);
  await capturePhone(leadPhone, 'signed-awaiting-this-lead', 'Request a correction');
  await leadPhone.getButton('Countersign').click();
  await capturePhone(leadPhone, 'signature-countersigning', 'Your signature');
  await leadPhone.getButton('Back').click();
  await countersignForm(leadPhone);
  await leadPhone.getButton('Done').click();

  await capturePhone(phone, 'signed-countersigned', 'Signed');
  await phone.getButton('History').click();
  await capturePhone(phone, 'history-signatures', /Shift Lead/);
  await phone.getButton('Back').click();
  await runFormCommand(phone, 'Correct this form');
  await phone.getInput('What needs correcting?').fill('The leak was on the standby pump.');
  await capturePhone(phone, 'signed-correction-reason', 'Start correction');
  await phone.getButton('Start correction').click();
  await capturePhone(phone, 'signed-correction-draft', /^Correction of/);
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await signForm(phone);
  await phone.getButton('Done').click();
  await openForm(leadPhone, 'Correction');
  await countersignForm(leadPhone);
  await capturePhone(phone, 'signed-corrected', /^Replaced by/);

  await leadPhone.getButton('View form').click();
  await leadPhone.getButton('Form options').click();
  await capturePhone(leadPhone, 'signed-commands', 'Archive form');
  await leadPhone.getButton('Archive form').click();
  await leadPhone.getInput('Reason').fill('The pump was taken out of service.');
  await leadPhone.getButton('Archive').click();
  await capturePhone(leadPhone, 'signed-archived', 'This form is archived');
});

test('more planned actions than fit above the pad', async ({ organisation, openPhone }) => {
  const rules = ['Isolate the pump', 'Replace the seal', 'Clean the spill', 'Order a spare'].map(
    (actionTitle, index) => buildRule({ id: `rule${index}`, actionTitle }),
  );
  const team = await organisation.createTeam(buildTemplateContent({ rules }));
  const phone = await openPhone(team.operator);
  await openProject(phone);
  await startForm(phone);
  await chooseAnswer(phone, 'Is the seal tight?', 'No');
  await phone.getButton('Submit').click();
  await capturePhone(phone, 'signature-many-actions', '4 actions will be created');
});

test('a form shared by two phones', async ({ organisation, openPhone }) => {
  const fields = [
    buildField({ id: 'pressure', label: 'Pressure', type: 'number', unit: 'bar', min: 0, max: 12 }),
    buildField({ id: 'photos', label: 'Gauge photo', type: 'photo' }),
  ];
  const team = await organisation.createTeam(buildTemplateContent({ fields }));
  await organisation.assignForm(team.project.id, team.templateId);
  const [phone, leadPhone] = await Promise.all([openPhone(team.operator), openPhone(team.lead)]);
  for (const [editingPhone, text] of [
    [phone, '5'],
    [leadPhone, '7'],
  ] as const) {
    await openProject(editingPhone);
    await openForm(editingPhone);
    await editingPhone.setSwitch('Offline', true);
    await typeAnswer(editingPhone, 'Pressure', text);
  }
  await leadPhone.page.route(/\/api\/media\?/, route =>
    route.fulfill({ status: 415, json: UPLOAD_REFUSAL }),
  );
  await takePhoto(leadPhone);
  await leadPhone.setSwitch('Offline', false);
  await phone.setSwitch('Offline', false);
  await expect(phone.getText('Still uploading')).toBeVisible();
  await capturePhone(phone, 'form-conflict', 'Conflict resolved');
  await phone.getButton(/^Conflict resolved/).click();
  await capturePhone(phone, 'form-conflict-answers', /^Not kept/);
  await phone.getButton('Done').click();

  await phone.setSwitch('Offline', true);
  await typeAnswer(phone, 'Pressure', '6.5');
  await runFormCommand(phone, 'History');
  await capturePhone(phone, 'history-conflict-and-unsynced', '6.5 bar');

  await runFormCommand(leadPhone, 'Assign');
  await capturePhone(leadPhone, 'form-assignment', 'Tomorrow');
  await leadPhone.getButton('Close').click();
  await leadPhone.getButton(/was not accepted/).click();
  await capturePhone(leadPhone, 'profile-rejected-upload', 'Photo not uploaded');
});

test('a colleague’s answer before and after the signature', async ({ organisation, openPhone }) => {
  const fields = [buildField(), buildField({ id: 'guard', label: 'Is the guard in place?' })];
  const team = await organisation.createTeam(buildTemplateContent({ fields }));
  await organisation.assignForm(team.project.id, team.templateId);
  const [phone, leadPhone] = await Promise.all([openPhone(team.operator), openPhone(team.lead)]);
  for (const editingPhone of [phone, leadPhone]) {
    await openProject(editingPhone);
    await openForm(editingPhone);
  }
  await chooseAnswer(leadPhone, 'Is the seal tight?', 'Yes');
  await chooseAnswer(phone, 'Is the guard in place?', 'N/A');
  await capturePhone(phone, 'form-colleague-answer', /^Shift Lead, /);

  await phone.getButton('Submit').click();
  await drawSignature(phone);
  await chooseAnswer(leadPhone, 'Is the seal tight?', 'No');
  await capturePhone(phone, 'signature-form-changed', 'A colleague just changed this form');
  await phone.getButton('Sign and submit').click();
  await phone.getButton('View form').click();
  await capturePhone(phone, 'signed-excluded-answer', '1 answer is not in this form');
  await phone.getButton(/^1 answer is not in this form/).click();
  await capturePhone(phone, 'signed-excluded-answer-sheet', 'Correct with this answer');
});
