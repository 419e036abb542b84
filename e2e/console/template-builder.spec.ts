import { getTemplate, saveTemplateDraft } from '@rondel/api-client';
import { listFields, type TemplateContent } from '@rondel/domain';
import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { BuilderPage } from '../support/builderPage';
import { expect, test as baseTest } from '../support/fixtures';

const DRAFT_URL = /\/admin\/templates\/[\da-f-]{36}$/;

const PUMP_TEMPLATE = buildTemplateContent({
  sections: [
    { id: 'seals', title: 'Seals', fields: [buildField()] },
    {
      id: 'bearings',
      title: 'Bearings',
      fields: [buildField({ id: 'heat', label: 'Temperature', type: 'number' })],
    },
  ],
});

interface Fixtures {
  templateId: string;
  /** Open on the published `PUMP_TEMPLATE`, with its first field selected. */
  builder: BuilderPage;
  readSavedDraft: () => Promise<TemplateContent>;
}

const test = baseTest.extend<Fixtures>({
  templateId: async ({ organisation }, use) =>
    use(await organisation.admin.publishTemplate(PUMP_TEMPLATE)),
  builder: async ({ consolePage, templateId }, use) => {
    const builder = new BuilderPage(consolePage);
    await builder.openTemplate(templateId);
    await use(builder);
  },
  readSavedDraft: ({ builder, organisation: { client }, templateId: id }, use) =>
    use(async () => {
      await builder.waitUntilSaved();
      return (await getTemplate({ client, path: { id } })).data.draft;
    }),
});

test('publishes a version with its change note', async ({ builder, consolePage }) => {
  await builder.addRule('Replace the seal');

  await builder.publish('Leaks now raise an action');

  await builder.getButton('Version history').click();
  await expect(consolePage.getByRole('dialog')).toContainText(
    /Version 2.*Leaks now raise an action/,
  );
});

test('asks for a photo in the preview when the answer is No', async ({ builder }) => {
  await builder.getButton('If No, require a photo').click();
  await expect(builder.preview.getByText('Camera')).toBeHidden();

  await builder.preview.getByRole('button', { name: 'No' }).click();

  await expect(builder.preview.getByText('Camera')).toBeVisible();
});

test('points at a rule that can never fire instead of publishing', async ({ builder }) => {
  await builder.selectField('Temperature');
  await builder.inspector.getByLabel('Maximum').fill('80');
  await builder.addRule('Grease the bearing', { operator: 'is above', value: '90' });
  await builder.selectField('Is the seal tight?');

  await builder.getButton('Publish').click();

  await expect(builder.inspector.getByLabel('Label')).toHaveValue('Temperature');
  await expect(builder.inspector).toContainText('This rule can never fire');
});

test('moves a field across sections by keyboard', async ({ builder, consolePage }) => {
  await builder.getButton('Move Is the seal tight?').press('ArrowDown');
  await consolePage.keyboard.press('ArrowDown');

  await expect(builder.getSection('Bearings').getByRole('listitem')).toHaveText([
    'Temperature',
    'Is the seal tight?',
  ]);
});

test('undoes a drag to another section', async ({ builder }) => {
  const sealFields = builder.getSection('Seals').getByRole('listitem');
  await builder.getButton('Move Temperature').dragTo(builder.getButton('Seals'), { steps: 5 });
  await expect(sealFields).toHaveText(['Temperature', 'Is the seal tight?']);

  await builder.page.keyboard.press('ControlOrMeta+z');

  await expect(sealFields).toHaveText(['Is the seal tight?']);
});

test('recovers an unsaved edit after a reload', async ({
  builder,
  consolePage,
  readSavedDraft,
}) => {
  await consolePage.route(DRAFT_URL, route => route.abort());
  await builder.setLabel('Is the gland dry?');
  await expect(consolePage.getByText('Not saved')).toBeVisible();
  await consolePage.reload();

  await consolePage.unroute(DRAFT_URL);
  await consolePage.reload();

  await expect(builder.getField('Is the gland dry?')).toBeVisible();
  expect(listFields(await readSavedDraft())[0]?.label).toBe('Is the gland dry?');
});

test('recovers an edit made just before a reload', async ({ builder, consolePage }) => {
  await consolePage.route(DRAFT_URL, route =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await builder.setLabel('Is the gland dry?');

  await consolePage.reload();

  await expect(builder.getField('Is the gland dry?')).toBeVisible();
});

test('keeps saving after a reply is lost', async ({ builder, consolePage, readSavedDraft }) => {
  await consolePage.route(DRAFT_URL, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await builder.setLabel('Is the gland');
  await expect(consolePage.getByText('Not saved')).toBeVisible();

  await builder.setLabel('Is the gland dry?');

  expect(listFields(await readSavedDraft())[0]?.label).toBe('Is the gland dry?');
});

test('keeps both versions when another administrator saved first', async ({
  builder,
  consolePage,
  organisation,
  templateId,
}) => {
  await saveTemplateDraft({
    client: organisation.client,
    path: { id: templateId },
    body: { revision: 1, draft: { ...PUMP_TEMPLATE, name: 'Their pump check' } },
  });
  await builder.setLabel('Is the gland dry?');

  await builder.getButton('Save mine as a copy').click();

  await expect(consolePage.getByRole('heading', { name: 'Their pump check' })).toBeVisible();
  await consolePage.getByRole('main').getByRole('link', { name: 'Templates' }).click();
  await consolePage.getByRole('link', { name: 'Pump inspection (copy)' }).click();
  await expect(builder.getField('Is the gland dry?')).toBeVisible();
});

test.describe('a template of 5,000 fields', () => {
  const fields = Array.from({ length: 5000 }, (_, index) =>
    buildField({ id: `bolt${index + 1}`, label: `Bolt ${index + 1}` }),
  );
  test.use({
    templateId: async ({ organisation }, use) =>
      use(await organisation.admin.publishTemplate(buildTemplateContent({ fields }))),
  });

  test('draws only the rows near the screen', async ({ builder }) => {
    await expect(builder.getField('Bolt 1')).toBeVisible();

    expect(await builder.page.getByText(/^Bolt \d+$/).count()).toBeLessThan(100);
  });

  test('scrolls the outline and the preview to a field that was searched for', async ({
    builder,
  }) => {
    await builder.outline.getByRole('combobox', { name: 'Find a field' }).fill('bolt 4321');

    await builder.page.getByRole('option', { name: 'Bolt 4321' }).click();

    await expect(builder.getField('Bolt 4321')).toBeInViewport();
    await expect(builder.preview.getByText('Bolt 4321')).toBeInViewport();
  });
});
