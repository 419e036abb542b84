import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { openMenuPage } from './support/administrationPages';
import { BuilderPage } from './support/builderPage';
import { expect, test } from './support/fixtures';
import { chooseAnswer, getFormStatus, signForm } from './support/formScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

test('shows one score on the phone, on the dashboard, on the form’s page and in the report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const fields = [
    buildField(),
    buildField({ id: 'leaks', label: 'Any leaks?' }),
    buildField({ id: 'guard', label: 'Is the guard in place?' }),
    buildField({ id: 'belt', label: 'Is the belt taut?' }),
  ];
  const { operator, project, templateId } = await organisation.createTeam(
    buildTemplateContent({ fields }),
  );
  const builder = new BuilderPage(consolePage);
  await builder.openTemplate(templateId);
  await builder.selectField('Any leaks?');
  await builder.chooseOption('Failing answer', 'Yes');
  await builder.publish();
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
  await openMenuPage(consolePage, 'Dashboard');
  await expect(consolePage.getByRole('link', { name: 'Compliance' })).toContainText('66%');
  await openConsoleForm(consolePage, 'Pump inspection');
  await expect(consolePage.getByRole('main')).toContainText('66%');
  expect(await downloadReportText(consolePage)).toContain('66%');
});
