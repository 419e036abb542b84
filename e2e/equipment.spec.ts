import { createEquipment } from '@rondel/api-client';
import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import {
  getRow,
  openDialog,
  openProjectTab,
  selectRowAction,
  submitDialog,
} from './support/administrationPages';
import { expect, test } from './support/fixtures';
import { chooseAnswer, getFieldCard, signForm, typeAnswer } from './support/formScreens';
import type { Phone } from './support/Phone';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

const TEMPLATE = buildTemplateContent({
  fields: [
    buildField({ id: 'bearing', label: 'Bearing temperature', type: 'number', unit: '°C' }),
    buildField(),
  ],
  rules: [buildRule()],
});

async function startStandbyPumpForm(phone: Phone) {
  await startForm(phone);
  await phone.getText('Choose equipment').click();
  const picker = phone.screen.getByRole('dialog');
  await picker.getByRole('textbox').fill('standby');
  await picker.getByText('P-102 · Standby pump').click();
  await expect(picker).toBeHidden();
}

async function signFailedInspection(phone: Phone) {
  await startStandbyPumpForm(phone);
  await typeAnswer(phone, 'Bearing temperature', '68');
  await chooseAnswer(phone, 'Is the seal tight?', 'No');
  await signForm(phone);
  await phone.getButton('Done').click();
}

test('carries equipment from the console to an offline form, its action and its report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const { operator, project } = await organisation.createTeam(TEMPLATE);
  await openProjectTab(consolePage, project.id, 'equipment');
  const dialog = await openDialog(consolePage, 'Paste from a spreadsheet');
  await dialog.getByLabel('Rows').fill('P-101\tFeed pump\tBay 1\nP-102\tStandby pump\tBay 2');
  await submitDialog(dialog, 'Import 2 rows');
  const phone = await openPhone(operator);
  await openProject(phone);

  await phone.setSwitch('Offline', true);
  await signFailedInspection(phone);
  await phone.setSwitch('Offline', false);

  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);
  await selectRowAction(consolePage, 'P-102', 'Show its actions');
  await expect(getRow(consolePage, 'Replace the seal')).toContainText('P-102');
  await openConsoleForm(consolePage, 'Pump inspection');
  expect(await downloadReportText(consolePage)).toContain('P-102 · Standby pump');
});

test('shows the previous reading and the open action on the next form, offline', async ({
  organisation,
  openPhone,
}) => {
  const { operator, project } = await organisation.createTeam(TEMPLATE);
  await createEquipment({
    client: organisation.client,
    path: { projectId: project.id },
    body: { tag: 'P-102', name: 'Standby pump', location: 'Bay 2' },
  });
  const phone = await openPhone(operator);
  await openProject(phone);
  await phone.setSwitch('Offline', true);
  await signFailedInspection(phone);

  await startStandbyPumpForm(phone);

  await expect(getFieldCard(phone, 'Bearing temperature')).toContainText('Previous reading: 68 °C');
  await expect(getFieldCard(phone, 'Is the seal tight?')).toContainText('Already reported');
});
