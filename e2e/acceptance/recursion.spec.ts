import { getTemplate } from '@rondel/api-client';
import { listNestedTemplateIds } from '@rondel/domain';
import { BuilderPage } from '../support/builderPage';
import { expect, test } from '../support/fixtures';

test('refuses to save two templates nested in each other', async ({
  consolePage,
  organisation,
}) => {
  const builder = new BuilderPage(consolePage);
  const valveId = await builder.createTemplate('Valve check');
  await builder.createTemplate('Pump inspection');
  await builder.addNestedField('Discharge valve', 'Valve check');
  await builder.waitUntilSaved();

  await builder.openTemplate(valveId);
  await builder.addNestedField('Upstream pump', 'Pump inspection');

  await expect(consolePage.getByRole('alert')).toContainText(
    'A template cannot contain itself: Valve check › Pump inspection › Valve check.',
  );
  const { data: saved } = await getTemplate({ client: organisation.client, path: { id: valveId } });
  expect(listNestedTemplateIds(saved.draft)).toEqual([]);
});
