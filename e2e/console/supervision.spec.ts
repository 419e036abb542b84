import { formatReference } from '@rondel/domain';
import { buildField, buildPhoto, buildTemplateContent } from '@rondel/domain/testing';
import sharp from 'sharp';
import { createApiTeam } from '../support/apiForms';
import { getConsoleUrl } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

test('keeps a search of the forms after a reload', async ({ organisation, consolePage }) => {
  const team = await createApiTeam(organisation);
  const reference = formatReference(await team.signForm({ seal: 'yes' }));
  await team.signForm({ seal: 'yes' });
  await consolePage.goto(getConsoleUrl('/forms'));

  await consolePage.getByRole('searchbox').fill(reference);
  await consolePage.waitForURL(/search=/);
  await consolePage.reload();

  await expect(consolePage.getByRole('row', { name: 'Pump inspection' })).toHaveText([
    new RegExp(reference),
  ]);
});

test("shows the original of a form's marked-up photo", async ({ organisation, consolePage }) => {
  const fields = [buildField({ id: 'leak', label: 'Photo of the leak', type: 'photo' })];
  const team = await createApiTeam(organisation, buildTemplateContent({ fields }));
  const image = sharp({ create: { width: 160, height: 120, channels: 3, background: 'grey' } });
  const mediaId = await team.operatorApi.uploadMedia(
    team.project.id,
    await image.jpeg().toBuffer(),
  );
  const formId = await team.signForm({
    leak: [{ ...buildPhoto(mediaId), markupPaths: ['M100 100 L800 600'] }],
  });
  await consolePage.goto(getConsoleUrl(`/forms/${formId}`));
  await consolePage.getByRole('button', { name: 'Open photo 1 of 1' }).click();
  const viewer = consolePage.getByRole('dialog');
  await viewer.getByRole('img', { name: 'Mark-up' }).waitFor();

  await viewer.getByRole('switch', { name: 'Show the original' }).check();

  await expect(viewer.getByRole('img', { name: 'Mark-up' })).toBeHidden();
  await expect(viewer.getByRole('img', { name: 'Photo of the leak' })).toBeVisible();
});

test('opens an action with the answer that raised it', async ({ organisation, consolePage }) => {
  await (await createApiTeam(organisation)).signForm({ seal: 'no' });
  await consolePage.goto(getConsoleUrl('/actions'));

  await consolePage.getByRole('link', { name: 'Replace the seal' }).click();

  await expect(consolePage.getByRole('region', { name: 'Source answer' })).toContainText(
    /Is the seal tight\?.*Answered by Day Operator.*No/,
  );
});

test("shows new work on a project's overview without a reload", async ({
  organisation,
  consolePage,
}) => {
  const team = await createApiTeam(organisation);
  await consolePage.goto(getConsoleUrl(`/projects/${team.project.id}`));
  const openActions = consolePage.getByRole('region', { name: 'Actions to do' });
  await openActions.getByText('No action is waiting.').waitFor();

  await team.signForm({ seal: 'no' });

  await expect(openActions).toContainText('Replace the seal');
});
