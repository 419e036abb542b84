import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { BuilderPage } from './support/builderPage';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  drawSignature,
  getFormProgress,
  runFormCommand,
  signForm,
  typeAnswer,
} from './support/formScreens';
import { openProject, startForm } from './support/projectScreens';
import { downloadReportText, openConsoleForm } from './support/reports';
import { listServerForms } from './support/serverRecords';

test('signs a round’s items with one drawing and reports each', async ({
  organisation,
  openPhone,
  consolePage,
}) => {
  const fields = [buildField({ id: 'travel', label: 'Stem travel', type: 'number', unit: 'mm' })];
  await organisation.admin.publishTemplate(
    buildTemplateContent({ name: 'Valve check', isNestedOnly: true, fields }),
  );
  const { operator, project, templateId } = await organisation.createTeam(buildTemplateContent());
  const builder = new BuilderPage(consolePage);
  await builder.openTemplate(templateId);
  await builder.addNestedField('Valves', 'Valve check', { isRepeating: true });
  await builder.publish();
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');

  await phone.getButton('Add item').click();
  for (const [travel, nextPosition] of [
    ['41', 'Item 2 of 2'],
    ['42', 'Item 3 of 3'],
  ] as const) {
    await typeAnswer(phone, 'Stem travel', travel);
    await phone.getButton('Next item').click();
    await expect(phone.getText(nextPosition)).toBeVisible();
  }
  await runFormCommand(phone, 'Discard item');
  await phone.getButton('Discard').click();
  await phone.getButton('Sign 2 complete items').click();
  await drawSignature(phone);
  await phone.getButton('Sign 2 items').click();
  await phone.getButton('Done').click();
  await expect(getFormProgress(phone)).toHaveText('2 of 2');
  await signForm(phone);

  await expect
    .poll(async () => (await listServerForms(project.id)).map(form => form.status))
    .toEqual(['signed', 'signed', 'signed', 'archived']);
  await openConsoleForm(consolePage, 'Pump inspection');
  expect(await downloadReportText(consolePage)).toMatch(/41 mm.*42 mm/);
});
