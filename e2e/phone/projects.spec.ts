import { createDocument, createEquipment, reviseDocument } from '@rondel/api-client';
import { buildField, buildSignedFormInputs, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { expireRecords } from '../support/expireRecords';
import { expect, test } from '../support/fixtures';
import { getFieldCard, signForm, typeAnswer } from '../support/formScreens';
import {
  openForm,
  openProject,
  openResource,
  searchForms,
  startForm,
} from '../support/projectScreens';

const PDF_BODY = { file: new Blob(['%PDF-1.4\n%%EOF\n']) };

test('online search opens a form that is no longer on the phone', async ({
  organisation,
  openPhone,
}) => {
  const { operator, lead, project, templateId } =
    await organisation.createTeam(buildTemplateContent());
  const author = await organisation.signInToApi(lead);
  await author.pushChanges(
    buildSignedFormInputs({ id: randomUUID(), projectId: project.id, templateId }, { seal: 'yes' }),
  );
  await expireRecords(project.id);
  const phone = await openPhone(operator);
  await phone.openTab('Search');
  await expect(phone.getText('No recent forms')).toBeVisible();

  await searchForms(phone, 'pump');
  await openForm(phone);

  await expect(getFieldCard(phone, 'Is the seal tight?')).toContainText('Yes');
});

test("the calendar shows a deadline on the phone's local day and opens it", async ({
  organisation,
  openPhone,
}) => {
  const { operator, project, templateId } = await organisation.createTeam(buildTemplateContent());
  const timeZone = 'Asia/Tokyo';
  const month = new Date().toLocaleDateString('sv', { timeZone }).slice(0, 7);
  await organisation.assignForm(project.id, templateId, { dueAt: `${month}-14T23:00:00.000Z` });
  const phone = await openPhone(operator, { timezoneId: timeZone });
  await phone.openTab('Calendar');

  await phone.screen.getByRole('radio', { name: / 15 .*work/ }).click();
  await phone.getButton(/^Pump inspection.*08:00/).click();

  await expect(getFieldCard(phone, 'Is the seal tight?')).toBeVisible();
});

test('a document opens offline once cached, and each revision is new until opened', async ({
  organisation,
  openPhone,
}) => {
  const { operator, project } = await organisation.createTeam(buildTemplateContent());
  const request = { client: organisation.client, path: { projectId: project.id }, body: PDF_BODY };
  const { id } = (await createDocument({ ...request, query: { title: 'Lockout' } })).data;
  const phone = await openPhone(operator);
  const card = phone.getButton(/^Lockout/);
  await openProject(phone);
  await openResource(phone, 'Documents');
  await expect(card).toContainText('New');
  await Promise.all([phone.page.waitForEvent('popup'), card.click()]);
  await expect(card).not.toContainText('New');

  await phone.setSwitch('Offline', true);
  await Promise.all([phone.page.waitForEvent('popup'), card.click()]);

  await reviseDocument({ ...request, path: { ...request.path, id } });
  await phone.setSwitch('Offline', false);
  await expect(card).toContainText(/Rev\. 2.*New/);
});

test('a form started from an equipment page adds to its readings', async ({
  organisation,
  openPhone,
}) => {
  const fields = [buildField({ type: 'number', label: 'Bearing temperature', unit: '°C' })];
  const { operator, project } = await organisation.createTeam(buildTemplateContent({ fields }));
  await createEquipment({
    client: organisation.client,
    path: { projectId: project.id },
    body: { tag: 'P-101', name: 'Cooling water pump', location: 'Bay 1' },
  });
  const phone = await openPhone(operator);
  await openProject(phone);
  await openResource(phone, 'Equipment');
  await phone.getButton(/^P-101/).click();

  await startForm(phone);
  await typeAnswer(phone, 'Bearing temperature', '68,5');
  await signForm(phone);
  await phone.getButton('Done').click();
  await phone.openTab('Readings');

  await expect(phone.getText('Bearing temperature')).toBeVisible();
  await expect(phone.getText('68.5 °C')).toBeVisible();
});
