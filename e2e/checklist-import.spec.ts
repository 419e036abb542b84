import {
  openDialog,
  openMenuPage,
  openProjectTab,
  selectOption,
  submitDialog,
} from './support/administrationPages';
import { BuilderPage } from './support/builderPage';
import { downloadFile, getConsoleUrl } from './support/consolePage';
import { expect, test } from './support/fixtures';
import { chooseAnswer, signForm, typeAnswer } from './support/formScreens';
import { openForm, openProject } from './support/projectScreens';
import { listServerActions } from './support/serverRecords';

const TEMPLATE_NAME = 'Air compressor weekly check';

test('turns an uploaded spreadsheet into a scheduled form that is signed on the phone', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const groupIds = [(await organisation.createGroup('Maintenance')).id];
  const operator = await organisation.inviteUser('operator', 'Day Operator', { groupIds });
  const project = await organisation.createProject({ groupIds });
  const builder = new BuilderPage(consolePage);
  await consolePage.goto(getConsoleUrl('/templates/import'));
  await consolePage.getByLabel('Choose files').setInputFiles({
    name: 'compressor.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    buffer: await downloadFile(builder.getButton('Sample workbook')),
  });
  await builder.getButton('Create template').click();
  await builder.publish();

  await openProjectTab(consolePage, project.id, 'settings');
  await selectOption(consolePage.getByRole('main'), 'Templates', TEMPLATE_NAME);
  await consolePage.getByRole('button', { name: 'Save' }).press('Enter');
  await consolePage.getByText('Saved.').waitFor();
  await consolePage.getByRole('link', { name: 'Schedules' }).click();
  const dialog = await openDialog(consolePage, 'Add schedule');
  await selectOption(dialog, 'Template', TEMPLATE_NAME);
  await submitDialog(dialog);

  const phone = await openPhone(operator);
  await openProject(phone);
  await openForm(phone, TEMPLATE_NAME);
  await chooseAnswer(phone, 'Is the belt guard in place?', 'Yes');
  await chooseAnswer(phone, 'Any air leaks?', 'No');
  await typeAnswer(phone, 'Tank pressure', '8.4');
  await chooseAnswer(phone, 'Oil level', 'Normal');
  await signForm(phone);

  await expect
    .poll(() => listServerActions(project.id))
    .toMatchObject([
      { title: expect.stringMatching(/^Out of tolerance: Tank pressure > 8\sbar$/) },
    ]);
  await openMenuPage(consolePage, 'Dashboard');
  await expect(consolePage.getByRole('link', { name: 'On time 1' })).toBeVisible();
});
