import { buildTemplateContent } from '@rondel/domain/testing';
import { BuilderPage } from './support/builderPage';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  getFieldCard,
  getFormProgress,
  signForm,
  typeAnswer,
} from './support/formScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

test('leaves a hidden field out of the progress, the signed form and the report', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const { operator, project, templateId } = await organisation.createTeam(buildTemplateContent());
  const builder = new BuilderPage(consolePage);
  await builder.openTemplate(templateId);
  await builder.addField('Text', 'Describe the leak');
  await builder.addCondition('Is the seal tight?');
  await builder.publish();
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);

  await chooseAnswer(phone, 'Is the seal tight?', 'No');
  await expect(getFormProgress(phone)).toHaveText('1 of 2');
  await typeAnswer(phone, 'Describe the leak', 'Drips at the flange');
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await expect(getFieldCard(phone, 'Describe the leak')).toBeHidden();
  await expect(getFormProgress(phone)).toHaveText('1 of 1');
  await signForm(phone);

  await expect
    .poll(() => listServerForms(project.id))
    .toEqual([{ status: 'signed', answers: { seal: 'yes' } }]);
  await openConsoleForm(consolePage, 'Pump inspection');
  const reportText = await downloadReportText(consolePage);
  expect(reportText).toContain('Is the seal tight?');
  expect(reportText).not.toContain('Describe the leak');
});
