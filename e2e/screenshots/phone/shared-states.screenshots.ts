import { buildTemplateContent } from '@rondel/domain/testing';
import { openInbox } from '../../support/actionScreens';
import { expect, test } from '../../support/fixtures';
import { openProject, openResource } from '../../support/projectScreens';
import { captureAppearances, capturePhone } from './capturePhone';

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

  await phone.restartApp();
  await capturePhone(phone, 'launch-error', 'This could not be shown');
});
