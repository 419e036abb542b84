import { formatReference } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { createApiTeam } from './support/apiForms';
import { getConsoleUrl } from './support/consolePage';
import { queryServerDatabase } from './support/environment';
import { expect, test } from './support/fixtures';
import { chooseAnswer, signForm } from './support/formScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

test('verifies a form signed on the phone and prints the same hash on its report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const { operator, project } = await organisation.createTeam(buildTemplateContent());
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await signForm(phone);
  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);

  await openConsoleForm(consolePage, 'Pump inspection');
  const hash = await consolePage.getByText(/^[0-9a-f]{64}$/).innerText();
  await consolePage.getByRole('button', { name: 'Verify form' }).click();

  await expect(consolePage.getByRole('alert')).toContainText('All records match');
  expect(await downloadReportText(consolePage)).toContain(hash);
});

test('names the form whose signed answer was altered in the database', async ({
  organisation,
  consolePage,
}) => {
  const team = await createApiTeam(organisation);
  await team.signForm({ seal: 'yes' });
  const formId = await team.signForm({ seal: 'no' });
  // One query is one transaction, so parallel tests never see the trigger switched off.
  await queryServerDatabase(`
    alter table submissions disable trigger user;
    update submissions set answers = '{"seal": "yes"}' where id = '${formId}';
    alter table submissions enable trigger user`);

  await consolePage.goto(getConsoleUrl(`/projects/${team.project.id}`));
  await consolePage.getByRole('button', { name: 'Verify project' }).click();

  await expect(consolePage.getByRole('alert')).toContainText(
    `The content of form ${formatReference(formId)} differs from what was signed.`,
  );
});
