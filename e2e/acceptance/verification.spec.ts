import {
  createTeamWithAction,
  markActionDone,
  openAction,
  openInbox,
} from '../support/actionScreens';
import { expect, test } from '../support/fixtures';

test('a reopened action gets a History entry and notifies its operator', async ({
  organisation,
  openPhone,
}) => {
  const team = await createTeamWithAction(organisation);
  const operatorPhone = await openPhone(team.operator);
  await openAction(operatorPhone, 'Replace the seal');
  await operatorPhone.getButton('Start work').click();
  await markActionDone(operatorPhone, 'New seal fitted.');
  await expect(operatorPhone.getText('A team lead will verify this work.')).toBeVisible();
  await operatorPhone.getButton('Back').click();

  const leadPhone = await openPhone(team.lead);
  await openAction(leadPhone, 'Replace the seal');
  await leadPhone.getButton('Reopen').click();
  await leadPhone.getInput('Why is it being reopened?').fill('Still dripping under load.');
  await leadPhone.getButton('Reopen action').click();

  await openInbox(operatorPhone);
  await operatorPhone.getButton(/^Action reopened.*Replace the seal Shift Lead/).click();
  await expect(operatorPhone.getText('Reopened').first()).toBeVisible();
  await expect(operatorPhone.getButton('Start work')).toBeVisible();

  await operatorPhone.getButton('History').click();
  await expect(
    operatorPhone.screen.getByLabel('Status: changed from Done to Reopened'),
  ).toBeVisible();
  await expect(operatorPhone.getText('Still dripping under load.')).toBeVisible();
});
