import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from './support/fixtures';
import { chooseAnswer, getFormStatus, signForm } from './support/formScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

test('shows one score on the phone, in the console and in the report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const fields = [
    buildField(),
    buildField({ id: 'leaks', label: 'Any leaks?', failingValue: 'yes' }),
    buildField({ id: 'guard', label: 'Is the guard in place?' }),
    buildField({ id: 'belt', label: 'Is the belt taut?' }),
  ];
  const { operator, project } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);

  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await chooseAnswer(phone, 'Any leaks?', 'No');
  await chooseAnswer(phone, 'Is the guard in place?', 'No');
  await chooseAnswer(phone, 'Is the belt taut?', 'N/A');
  await signForm(phone);
  await phone.getButton('View form').click();

  await expect(getFormStatus(phone).getByText('66%')).toBeInViewport();
  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);
  await openConsoleForm(consolePage, 'Pump inspection');
  await expect(consolePage.getByRole('main')).toContainText('66%');
  expect(await downloadReportText(consolePage)).toContain('66%');
});
