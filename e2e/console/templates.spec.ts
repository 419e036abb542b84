import { buildTemplateContent } from '@rondel/domain/testing';
import { BuilderPage } from '../support/builderPage';
import { getConsoleUrl } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

test('retires a template from the list', async ({ consolePage, organisation }) => {
  await organisation.admin.publishTemplate(buildTemplateContent());
  await consolePage.goto(getConsoleUrl('/templates'));

  await consolePage.getByRole('button', { name: 'Options for Pump inspection' }).click();
  await consolePage.getByRole('menuitem', { name: 'Retire' }).click();
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Retire' }).click();

  await expect(consolePage.getByText('No templates in use')).toBeVisible();
});

test('opens a reviewed import in the builder', async ({ consolePage }) => {
  const builder = new BuilderPage(consolePage);
  const csv = 'Hoist check\nItem;Wording;Yes;No\nHK;Hook is sound\nCH;Chain is oiled';
  await consolePage.goto(getConsoleUrl('/templates/import'));
  await consolePage
    .getByLabel('Choose files')
    .setInputFiles({ name: 'hoist.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

  await builder.chooseOption('Wording', 'Question', consolePage.getByRole('main'));
  await consolePage.getByLabel('Hook is sound').waitFor();
  await consolePage.getByLabel('Select all').click();
  await builder.getButton('Action rule').click();
  await builder.getButton('Apply rule').click();
  await builder.getButton('Create template').click();

  await expect(builder.outline.getByRole('listitem')).toHaveText([
    /Hook is sound.*1 rule/,
    /Chain is oiled.*1 rule/,
  ]);
});

test('copies an earlier version to the draft', async ({ consolePage, organisation }) => {
  const builder = new BuilderPage(consolePage);
  await builder.openTemplate(await organisation.admin.publishTemplate(buildTemplateContent()));
  await builder.setLabel('Is the gland dry?');
  await builder.publish();

  await builder.getButton('Version history').click();
  await builder.getButton('Copy version 1 to the draft').click();

  await expect(builder.outline.getByRole('listitem')).toHaveText(['Is the seal tight?']);
});
