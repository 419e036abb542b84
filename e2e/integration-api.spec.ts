import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { readFile } from 'node:fs/promises';
import { Webhook } from 'standardwebhooks';
import { selectRowAction } from './support/administrationPages';
import { getConsoleUrl } from './support/consolePage';
import { getEnvironment } from './support/environment';
import { expect } from './support/fixtures';
import { chooseAnswer, getFieldCard, signForm } from './support/formScreens';
import { createWebhook, issueApiKey } from './support/integrationPages';
import { openForm, openProject } from './support/projectScreens';
import { test } from './support/webhookReceiver';

test('returns a form created by the API and signed on a phone in a verifiable webhook', async ({
  organisation,
  consolePage,
  openPhone,
  receiver,
}) => {
  const fields = [buildField({ id: 'order', label: 'Work order', type: 'text' }), buildField()];
  const { operator, project, templateId } = await organisation.createTeam(
    buildTemplateContent({ fields }),
  );
  const api = await issueApiKey(consolePage);
  const webhook = new Webhook(await createWebhook(consolePage, receiver.url));

  await api.post('/forms', {
    externalId: 'WO-1042',
    projectId: project.id,
    templateId,
    assigneeId: operator.id,
    answers: { order: 'WO-1042' },
  });
  const phone = await openPhone(operator);
  await openProject(phone);
  await openForm(phone);
  await expect(getFieldCard(phone, 'Work order').getByRole('textbox')).toHaveValue('WO-1042');
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');
  await signForm(phone);

  await expect.poll(() => receiver.requests).toHaveLength(2);
  expect(receiver.requests.map(({ body, headers }) => webhook.verify(body, headers))).toMatchObject(
    [
      { type: 'form.submitted' },
      {
        type: 'form.signed',
        data: {
          externalId: 'WO-1042',
          signatures: [{ userName: 'Day Operator' }],
          answers: [
            { label: 'Work order', value: 'WO-1042' },
            { label: 'Is the seal tight?', value: 'yes' },
          ],
        },
      },
    ],
  );
});

test('sends a refused test event again from the delivery log', async ({
  consolePage: page,
  receiver,
}) => {
  await createWebhook(page, receiver.url);
  receiver.responseStatus = 503;
  await selectRowAction(page, 'Work orders', 'Send test event');
  await expect(page.getByRole('dialog')).toContainText('HTTP 503');
  await page.goto(getConsoleUrl('/integrations/deliveries'));
  await page.getByRole('button', { name: 'Test event' }).click();
  // After the automatic retry at five seconds, the next one is a minute away.
  await expect(page.getByRole('dialog').getByText('HTTP 503')).toHaveCount(2);
  receiver.responseStatus = 200;

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page.getByRole('dialog').getByRole('status')).toContainText('Delivered');
});

test('refuses a key once it is revoked in the console', async ({ consolePage: page }) => {
  const api = await issueApiKey(page);

  await selectRowAction(page, 'Maintenance system', 'Revoke');
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(page.getByRole('row', { name: /Maintenance system/ })).toContainText('Revoked');
  await expect(api.get('/projects')).rejects.toMatchObject({ status: 401 });
});

test("exports only the forms that match the list's filters", async ({
  organisation,
  consolePage: page,
}) => {
  const { operator, lead, project, templateId } =
    await organisation.createTeam(buildTemplateContent());
  await organisation.assignForm(project.id, templateId, { assigneeId: operator.id });
  await organisation.assignForm(project.id, templateId, { assigneeId: lead.id });
  await page.goto(getConsoleUrl(`/forms?assigneeId=${lead.id}`));

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('menuitem', { name: /^CSV file/ }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n').slice(1)).toEqual([expect.stringContaining('Shift Lead')]);
});

test('serves the API reference with no outside asset', async ({ page }) => {
  const { apiUrl } = getEnvironment();
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(`${apiUrl}/v1/docs`);

  await expect(page.getByText('Mark an action done')).toBeVisible();
  expect([...origins]).toEqual([apiUrl]);
});
