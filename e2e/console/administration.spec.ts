import { listFormRows, updateUser } from '@rondel/api-client';
import { buildTemplateContent } from '@rondel/domain/testing';
import {
  getRow,
  openDialog,
  openMenuPage,
  openProjectTab,
  selectOption,
  selectRowAction,
  submitDialog,
} from '../support/administrationPages';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/TestOrganisation';

test('a pasted list invites the new people and names the address already in use', async ({
  organisation,
  consolePage,
}) => {
  const adminEmail = organisation.admin.user.email;
  const list = `Name\tEmail\tRole\nShift Lead\t${generateEmail('lead')}\tTeam lead\nPlant Admin\t${adminEmail}`;
  await openMenuPage(consolePage, 'Users and groups');
  const dialog = await openDialog(consolePage, 'Invite a list');

  await dialog.getByLabel('Names and addresses').fill(list);
  await dialog.getByRole('button', { name: 'Send 2 invitations' }).click();

  await expect(dialog.getByText(`already has an account: ${adminEmail}`)).toBeVisible();
  await expect(dialog.getByLabel('Names and addresses')).toHaveValue(list);
  await expect(getRow(consolePage, 'Shift Lead')).toContainText('Team lead');
});

test('the work of a removed user is reassigned in bulk', async ({ organisation, consolePage }) => {
  const { project, templateId, operator } = await organisation.createTeam(buildTemplateContent());
  await organisation.assignForm(project.id, templateId, { assigneeId: operator.id });
  await organisation.assignForm(project.id, templateId, { assigneeId: operator.id });
  await openMenuPage(consolePage, 'Users and groups');
  await selectRowAction(consolePage, 'Day Operator', 'Remove');
  await submitDialog(consolePage.getByRole('dialog'), 'Remove');
  await expect(getRow(consolePage, 'Day Operator')).toContainText('Removed');
  await openProjectTab(consolePage, project.id, 'settings');

  await consolePage.getByRole('link', { name: 'Review and reassign' }).click();
  await consolePage.getByRole('button', { name: 'Select page' }).click();
  const dialog = await openDialog(consolePage, 'Reassign 2 items');
  await selectOption(dialog, 'New assignee', 'Shift Lead');
  await submitDialog(dialog, 'Reassign');
  await consolePage.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getRow(consolePage, 'Shift Lead')).toHaveCount(2);
});

test("a form is assigned on pasted equipment, due in the project's time zone", async ({
  organisation,
  consolePage,
}) => {
  const templateId = await organisation.admin.publishTemplate(buildTemplateContent());
  const project = await organisation.createProject({
    timeZone: 'Asia/Tokyo',
    templateIds: [templateId],
  });
  await openProjectTab(consolePage, project.id, 'equipment');
  const pasteDialog = await openDialog(consolePage, 'Paste from a spreadsheet');
  await pasteDialog.getByLabel('Rows').fill('P-101\tFeed pump\tBay 1\nP-102\tStandby pump\tBay 2');
  await submitDialog(pasteDialog, 'Import 2 rows');

  const dialog = await openDialog(consolePage, 'Assign form');
  await selectOption(dialog, 'Template', 'Pump inspection');
  await selectOption(dialog, 'Equipment', 'P-102 · Standby pump');
  await dialog.getByLabel('Due').fill('2099-06-01T09:00');
  await submitDialog(dialog, 'Assign');

  const { data } = await listFormRows({ client: organisation.client });
  expect(data.items).toMatchObject([
    { equipment: { tag: 'P-102' }, dueAt: '2099-06-01T00:00:00.000Z' },
  ]);
});

test("a signed-in phone applies the studio's settings at sync", async ({
  organisation,
  consolePage,
  openPhone,
}) => {
  const { operator } = await organisation.createTeam(buildTemplateContent());
  const phone = await openPhone(operator);
  const logo = await consolePage.getByRole('link', { name: 'Rondel' }).screenshot();
  await openMenuPage(consolePage, 'App studio');

  await consolePage
    .locator('input[type=file]')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: logo });
  await expect(consolePage.getByRole('button', { name: 'Remove' })).toBeVisible();
  await consolePage.getByRole('switch', { name: 'My drafts' }).press('Space');
  await consolePage.getByRole('button', { name: 'Move Overdue up' }).click();
  await consolePage.getByRole('textbox', { name: 'Primary colour' }).fill('#1D4ED8');
  await consolePage.getByRole('button', { name: 'Save' }).click();

  await expect(phone.screen.getByTestId('organisation-logo')).toBeVisible();
  await expect(phone.getText(/^(Due today|Overdue|My drafts)$/)).toHaveText([
    'Overdue',
    'Due today',
  ]);
  await expect(phone.screen.getByRole('tab').getByText('Projects')).toHaveCSS(
    'color',
    'rgb(29, 78, 216)',
  );
});

test('the audit log finds who changed a role', async ({ organisation, consolePage }) => {
  const { id } = await organisation.inviteUser('operator', 'Day Operator');
  await updateUser({ client: organisation.client, path: { id }, body: { role: 'lead' } });
  await openMenuPage(consolePage, 'Audit log');

  await consolePage.getByRole('searchbox').fill('day operator');

  await expect(consolePage.getByRole('row')).toHaveCount(3);
  await expect(getRow(consolePage, 'Operator → Team lead')).toContainText('Plant Admin');
});
