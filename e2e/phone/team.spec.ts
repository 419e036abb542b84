import {
  createTeamWithAction,
  markActionDone,
  openAction,
  openInbox,
} from '../support/actionScreens';
import { expect, test } from '../support/fixtures';

test('an unsent message survives a restart', async ({ organisation, openPhone }) => {
  const phone = await openPhone((await createTeamWithAction(organisation)).operator);
  await openAction(phone, 'Replace the seal');
  await phone.getInput('Write a message').fill('Waiting for the part');
  // Reads queue behind writes, so a loaded History shows that the draft is stored.
  await phone.getButton('History').click();
  await expect(phone.getText('Action raised')).toBeVisible();

  await phone.restartApp();
  await openAction(phone, 'Replace the seal');

  await expect(phone.getInput('Write a message')).toHaveValue('Waiting for the part');
});

test('a mention queued offline becomes a system alert that opens its thread', async ({
  organisation,
  openPhone,
}) => {
  const team = await createTeamWithAction(organisation);
  const leadPhone = await openPhone(team.lead);
  await openInbox(leadPhone);
  await leadPhone.getButton(/^Allow alerts/).click();
  const phone = await openPhone(team.operator);
  await phone.setSwitch('Offline', true);
  await openAction(phone, 'Replace the seal');
  await phone.getInput('Write a message').fill('No spare in stores @sh');
  await phone.getButton('Shift Lead').click();
  await phone.getButton('Send').click();
  await expect(phone.getText('Queued')).toBeVisible();

  await phone.setSwitch('Offline', false);
  await leadPhone.toolbar.getByRole('button', { name: /You were mentioned/ }).click();

  await expect(leadPhone.getText('No spare in stores @Shift Lead')).toBeVisible();
});

test('an action that an operator raises goes to a team lead', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone((await createTeamWithAction(organisation)).operator);
  await phone.openTab('Actions');

  await phone.getButton('New action').click();
  await phone.getInput('What needs to be done?').fill('Refit the guard');
  await phone.getButton('Raise action').click();

  await expect(phone.screen.getByRole('heading', { name: 'Refit the guard' })).toBeVisible();
  await expect(phone.getText('Shift Lead')).toBeVisible();
});

test('work on an action that was reassigned meanwhile is listed with its text', async ({
  organisation,
  openPhone,
}) => {
  const { operator, lead, leadApi, action } = await createTeamWithAction(organisation);
  const phone = await openPhone(operator);
  await phone.setSwitch('Offline', true);
  await leadApi.pushChanges([
    {
      type: 'action.update',
      projectId: action.projectId,
      entityId: action.id,
      payload: { assigneeId: lead.id },
    },
  ]);
  await openAction(phone, 'Replace the seal');
  await markActionDone(phone, 'New seal fitted.');

  await phone.setSwitch('Offline', false);
  await phone.getButton(/was not accepted/).click();

  await expect(phone.getText(/was given to someone else/).last()).toBeVisible();
  await expect(phone.getText('New seal fitted.')).toBeVisible();
});
