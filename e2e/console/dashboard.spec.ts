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
