import { formatReference } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { createApiTeam } from '../support/apiForms';
import { expect, test } from '../support/fixtures';
import { downloadReportText } from '../support/reports';

test('ticks off the set-up steps of a new organisation', async ({ organisation, consolePage }) => {
  const checklist = consolePage.getByRole('region', { name: 'Set up Rondel' });
  await expect(checklist).toContainText('0 of 4 done');

  await organisation.createTeam(buildTemplateContent());
  await consolePage.reload();

  await expect(checklist).toContainText('3 of 4 done');
});

test('opens exactly the forms behind a failed check', async ({ organisation, consolePage }) => {
  const team = await createApiTeam(organisation);
  const failedFormId = await team.signForm({ seal: 'no' });
  await team.signForm({ seal: 'yes' });
  await consolePage.reload();

  await consolePage.getByRole('link', { name: 'Is the seal tight? 1' }).click();

  await expect(consolePage.getByRole('row', { name: 'Pump inspection' })).toHaveText([
    new RegExp(formatReference(failedFormId)),
  ]);
});

test('exports the figures as a PDF', async ({ organisation, consolePage }) => {
  const team = await createApiTeam(organisation);
  await team.signForm({ seal: 'no' });
  await team.signForm({ seal: 'yes' });
  await consolePage.reload();

  expect(await downloadReportText(consolePage)).toContain('Compliance 50%');
});

test('reaches the first set-up step by keyboard, past the menu', async ({ consolePage }) => {
  await consolePage.reload();
  await consolePage.getByText('Set up Rondel').waitFor();

  for (const key of ['Tab', 'Enter', 'Tab']) {
    await consolePage.keyboard.press(key);
  }

  await expect(consolePage.getByRole('link', { name: 'Invite people' })).toBeFocused();
});
