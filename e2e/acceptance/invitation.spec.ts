import {
  openDialog,
  openMenuPage,
  selectOption,
  submitDialog,
} from '../support/administrationPages';
import { BuilderPage } from '../support/builderPage';
import { expect, test } from '../support/fixtures';
import { getProjectCards } from '../support/projectScreens';
import { generateEmail } from '../support/TestOrganisation';

test('an invited user signs in and sees the new project at 0%', async ({
  consolePage,
  openPhone,
}) => {
  const email = generateEmail('operator');
  await openMenuPage(consolePage, 'Users and groups');
  const groupDialog = await openDialog(consolePage, 'New group');
  await groupDialog.getByLabel('Name').fill('Maintenance');
  await submitDialog(groupDialog);

  const invitationDialog = await openDialog(consolePage, 'Invite a person');
  await invitationDialog.getByLabel('Name').fill('Day Operator');
  await invitationDialog.getByLabel('Email').fill(email);
  await selectOption(invitationDialog, 'Groups', 'Maintenance');
  await submitDialog(invitationDialog, 'Send invitation');

  const builder = new BuilderPage(consolePage);
  await builder.createTemplate('Pump inspection');
  await builder.addField('Yes / No / N/A', 'Is the seal intact?');
  await builder.publish();

  await openMenuPage(consolePage, 'Projects');
  const projectDialog = await openDialog(consolePage, 'New project');
  await projectDialog.getByLabel('Name').fill('Pump house');
  await selectOption(projectDialog, 'Groups', 'Maintenance');
  await selectOption(projectDialog, 'Templates', 'Pump inspection');
  await submitDialog(projectDialog, 'Create project');

  const phone = await openPhone({ email });

  await expect(getProjectCards(phone)).toContainText('Pump house');
  await expect(getProjectCards(phone).getByText('0%', { exact: true })).toBeVisible();
});
