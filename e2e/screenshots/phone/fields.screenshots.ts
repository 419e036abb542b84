import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../../support/fixtures';
import {
  chooseAnswer,
  drawSignature,
  getFieldCard,
  openNestedForm,
  runFormCommand,
  scrollToField,
  signForm,
  typeAnswer,
} from '../../support/formScreens';
import { buildJpeg, drawMark, getThumbnails, pickFromGallery } from '../../support/photoScreens';
import { openProject, startForm } from '../../support/projectScreens';
import { capturePhone } from './capturePhone';

const BAY_NAMES = Array.from({ length: 24 }, (_, index) => `Bay ${index + 1}`);

test('each field type empty, invalid, filled and read-only', async ({
  organisation,
  openPhone,
}) => {
  const fields = [
    buildField(),
    buildField({
      id: 'bearing',
      label: 'Bearing temperature',
      type: 'number',
      unit: '°C',
      min: -20,
      max: 150,
    }),
    buildField({ id: 'bay', label: 'Location', type: 'choice', options: BAY_NAMES }),
    buildField({ id: 'service', label: 'Next service', type: 'date' }),
    buildField({ id: 'remarks', label: 'Remarks', type: 'text' }),
    buildField({ id: 'contractor', label: 'Contractor', type: 'signature' }),
  ];
  const { operator } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await openPhone(operator);
  await openProject(phone);
  await capturePhone(phone, 'project-empty', 'No forms yet');
  await startForm(phone);
  await capturePhone(phone, 'fields-empty', 'Choose an answer');

  await typeAnswer(phone, 'Bearing temperature', '685');
  await phone.getButton('Submit').click();
  await capturePhone(phone, 'fields-incomplete-list', '6 fields to complete');
  await phone.getButton(/^Bearing temperature Enter/).click();
  await capturePhone(phone, 'fields-invalid', 'An answer is required.');

  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await typeAnswer(phone, 'Bearing temperature', '68.5');
  await phone.getButton(/^Location,/).click();
  await capturePhone(phone, 'fields-long-choice', 'Bay 3');
  await phone.getInput('Search').fill('24');
  await phone.getText('Bay 24').click();
  await scrollToField(phone, 'Next service');
  await phone.getButton(/^Next service,/).click();
  await capturePhone(phone, 'fields-date-sheet', phone.getButton('Done'));
  await phone.getButton('Done').click();
  await capturePhone(phone, 'fields-filled-top', 'Bay 24');

  await typeAnswer(phone, 'Remarks', 'Slight vibration at start-up, gone after a minute.');
  await scrollToField(phone, 'Contractor');
  await phone.getButton('Collect signature').click();
  await phone.getInput('Name of the person signing').fill('Site Contractor');
  await drawSignature(phone);
  await capturePhone(phone, 'fields-signature-sheet', 'Save signature');
  await phone.getButton('Save signature').click();
  await phone.getButton('Replace signature').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'fields-filled-bottom', 'Replace signature');

  await signForm(phone);
  await phone.getButton('View form').click();
  await capturePhone(phone, 'fields-read-only-top', 'Compliance');
  await scrollToField(phone, 'Contractor');
  await phone.getText('Signed by Day Operator').scrollIntoViewIfNeeded();
  await capturePhone(phone, 'fields-read-only-bottom', 'Signatures');
});

test('camera, mark-up and photo limits', async ({ organisation, openPhone }) => {
  const fields = [buildField({ id: 'photos', label: 'Seal photos', type: 'photo' }), buildField()];
  const { operator } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await phone.setSwitch('Deny camera', true);
  await phone.getButton('Take photo').click();
  await capturePhone(phone, 'photo-camera-denied', 'Allow camera access in Settings');

  await phone.setSwitch('Deny gallery', true);
  await phone.getButton('Gallery').click();
  await capturePhone(phone, 'photo-gallery-denied', 'Allow photo access in Settings');

  await phone.setSwitch('Deny gallery', false);
  await phone.setSwitch('Deny camera', false);
  await phone.setSwitch('Broken camera', true);
  await phone.getButton('Take photo').click();
  await capturePhone(phone, 'photo-camera-failed', 'The camera did not start');

  await phone.setSwitch('Broken camera', false);
  await phone.getButton('Try again').click();
  await capturePhone(phone, 'photo-camera', 'Torch');
  await phone.getButton('Shutter').click();
  await capturePhone(phone, 'photo-review', 'Use photo');
  await phone.getButton('Use photo').click();

  await getThumbnails(phone).click();
  await phone.getButton('Mark up').click();
  await drawMark(phone, 'Arrow', [
    [0.2, 0.9],
    [0.5, 0.55],
  ]);
  await capturePhone(phone, 'photo-markup', 'Arrow');
  await phone.getButton('Save').click();
  await capturePhone(phone, 'photo-viewer', 'Remove');
  await phone.getButton('Close').click();

  await pickFromGallery(phone, Array(9).fill(await buildJpeg()));
  await capturePhone(phone, 'photo-limit', /10 photos at most/);

  await expect(phone.getText('Saved and synced')).toBeVisible();
  await phone.setSwitch('Full disk', true);
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await capturePhone(phone, 'form-save-failed', '1 answer is not saved');
  await phone.getButton('Back').click();
  await capturePhone(phone, 'form-leave-unsaved', 'Leave without saving');
});

test('photo, nested and short choice fields, and an action raised from a field', async ({
  organisation,
  openPhone,
}) => {
  const nestedTemplateId = await organisation.admin.publishTemplate(
    buildTemplateContent({ name: 'Valve check', isNestedOnly: true }),
  );
  const fields = [
    buildField({ id: 'photos', label: 'Nameplate', type: 'photo' }),
    buildField({ id: 'valve', label: 'Discharge valve', type: 'nested', nestedTemplateId }),
    buildField({
      id: 'oil',
      label: 'Oil condition',
      type: 'choice',
      options: ['Clear', 'Milky, with water at the bottom of the sight glass'],
    }),
  ];
  const { operator } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await capturePhone(phone, 'nested-and-photo-empty', 'Not started');
  await runFormCommand(phone, 'Discard draft');
  await capturePhone(phone, 'form-discard', phone.getButton('Discard'));
  await phone.getButton('Cancel').click();
  await phone.getButton('Submit').click();
  await phone.getButton(/^Nameplate/).click();
  await capturePhone(phone, 'nested-and-photo-invalid', 'An answer is required.');

  await pickFromGallery(phone, [await buildJpeg()]);
  await expect(getThumbnails(phone)).toBeVisible();
  await openNestedForm(phone, 'Discharge valve');
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await signForm(phone);
  await phone.getButton('Done').click();
  await chooseAnswer(phone, 'Oil condition', 'Milky, with water at the bottom of the sight glass');
  await capturePhone(phone, 'nested-and-photo-filled', 'Signed');
  await signForm(phone);
  await phone.getButton('View form').click();
  await capturePhone(phone, 'nested-and-photo-read-only', 'Compliance');

  await scrollToField(phone, 'Oil condition');
  await phone.getButton('Options for Oil condition').click();
  await capturePhone(phone, 'fields-commands', 'Raise an action');
  await phone.getButton('Raise an action').click();
  await phone.getButton('Raise action').click();
  await capturePhone(phone, 'action-new-from-field', 'This is required.');
  await phone.getInput('What needs to be done?').fill('Change the oil');
  await phone.getButton('Raise action').click();
  await phone.getButton(/^Change the oil/).click();
  await capturePhone(phone, 'action-from-field', 'Source answer');
});

test('repeating items', async ({ organisation, openPhone }) => {
  const itemCount = 7;
  const nestedTemplateId = await organisation.admin.publishTemplate(
    buildTemplateContent({ name: 'Valve check', isNestedOnly: true }),
  );
  const fields = [
    buildField({
      id: 'valves',
      label: 'Valves',
      type: 'nested',
      nestedTemplateId,
      isRepeating: true,
    }),
  ];
  const { operator } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await phone.getButton('Add item').click();
  for (let itemNumber = 2; itemNumber <= itemCount; itemNumber += 1) {
    await chooseAnswer(phone, 'Is the seal tight?', itemNumber === 3 ? 'No' : 'Yes');
    await phone.getButton('Next item').click();
    await expect(phone.getText(`Item ${itemNumber} of ${itemNumber}`)).toBeVisible();
  }
  await capturePhone(phone, 'items-item', getFieldCard(phone, 'Is the seal tight?'));

  await phone.getButton('Back').click();
  await capturePhone(phone, 'items-list', 'Show all 7 items');
  await phone.getButton('Sign 6 complete items').click();
  await capturePhone(phone, 'items-signature', 'You are signing 6 items');
  await drawSignature(phone);
  await phone.getButton('Sign 6 items').click();
  await phone.getButton('Done').click();
  await phone.getButton('Show all 7 items').click();
  await capturePhone(phone, 'items-show-all', 'Item 6');
  await phone.getButton(/^Item 6/).click();
  await expect(phone.getText('Item 6 of 7')).toBeVisible();
});
