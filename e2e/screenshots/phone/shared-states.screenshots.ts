import { buildSignedFormInputs, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { openInbox } from '../../support/actionScreens';
import { expireRecords } from '../../support/expireRecords';
import { expect, test } from '../../support/fixtures';
import { openForm, openProject, openResource, searchForms } from '../../support/projectScreens';
import { captureAppearances, capturePhone } from './capturePhone';

const NOT_FOUND_PROBLEM = { type: 'urn:rondel:problem:not_found', status: 404, code: 'not_found' };

test('empty states', async ({ organisation, openPhone }) => {
  const groupIds = [(await organisation.createGroup('Maintenance')).id];
  await organisation.createProject({ groupIds });
  const phone = await openPhone(await organisation.inviteUser('lead', 'Shift Lead', { groupIds }));
  await phone.getButton('0 Overdue').click();
  await capturePhone(phone, 'tile-empty', 'All clear');
  await phone.getButton('Back').click();
  await openInbox(phone);
  await capturePhone(phone, 'notifications-empty', 'No notifications');
  await phone.getButton('Back').click();
  await phone.openTab('Actions');
  await capturePhone(phone, 'actions-empty', 'No actions yet');
  await phone.openTab('Search');
  await capturePhone(phone, 'search-empty', 'No recent forms');

  await phone.openTab('Projects');
  await openProject(phone);
  await phone.getButton('New form').click();
  await capturePhone(phone, 'project-templates-empty', 'No templates yet');
  await phone.getButton('Back').click();
  await phone.openTab('Actions');
  await capturePhone(phone, 'project-actions-empty', 'No actions yet');
  await phone.openTab('Execution');
  await capturePhone(phone, 'project-execution-empty', 'No steps planned');
  await openResource(phone, 'Documents');
  await capturePhone(phone, 'documents-empty', 'No documents yet');
  await phone.getButton('Back').click();
  await openResource(phone, 'Equipment');
  await capturePhone(phone, 'equipment-empty', 'No equipment yet');
});

test('the loading and error states that every screen shares', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone((await organisation.createTeam(buildTemplateContent())).operator);
  await openProject(phone);
  await phone.setSwitch('Offline', true);

  await phone.selectSetting('Database reads', 'Paused');
  await phone.getButton('New form').click();
  await expect(phone.screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureAppearances(phone, 'screen-loading');

  await phone.selectSetting('Database reads', 'Failing');
  await capturePhone(phone, 'screen-error', 'This could not be shown');

  await phone.selectSetting('Database reads', 'Paused');
  await phone.restartApp();
  await capturePhone(phone, 'launch', phone.screen.getByTestId('launch-screen'));

  await phone.selectSetting('Database reads', 'Failing');
  await capturePhone(phone, 'launch-error', 'This could not be shown');
});

test('a form that has left the phone', async ({ organisation, openPhone }) => {
  const { operator, lead, project, templateId } =
    await organisation.createTeam(buildTemplateContent());
  const form = { id: randomUUID(), projectId: project.id, templateId };
  await (
    await organisation.signInToApi(lead)
  ).pushChanges(buildSignedFormInputs(form, { seal: 'yes' }));
  await expireRecords(project.id);
  const phone = await openPhone(operator);
  await phone.openTab('Search');
  await searchForms(phone, 'pump');

  await phone.page.route(/\/api\/submissions\//, route =>
    route.fulfill({ status: 404, json: NOT_FOUND_PROBLEM }),
  );
  await openForm(phone);
  await capturePhone(phone, 'screen-unavailable', 'No longer available');
  await phone.getButton('Back').click();
  await phone.page.unrouteAll();
  await openForm(phone);
  await capturePhone(phone, 'signed-from-server', /shown from the server/);
});
