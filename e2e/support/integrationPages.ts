import type { Page } from '@playwright/test';
import axios from 'axios';
import { getConsoleUrl } from './consolePage';
import { getEnvironment } from './environment';

async function takeSecret(page: Page, label: string) {
  const secret = await page.getByRole('textbox', { name: label }).inputValue();
  await page.getByRole('button', { name: 'Done' }).click();
  return secret;
}

/** Issues the read-write key "Maintenance system", and returns a `/v1` client that sends it. */
export async function issueApiKey(page: Page) {
  await page.goto(getConsoleUrl('/integrations'));
  await page.getByRole('button', { name: 'New API key' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maintenance system');
  await page.getByRole('radio', { name: 'Read and write' }).check();
  await page.getByRole('button', { name: 'Create key' }).click();
  return axios.create({
    baseURL: `${getEnvironment().apiUrl}/v1`,
    headers: { Authorization: `Bearer ${await takeSecret(page, 'API key')}` },
    proxy: false,
  });
}

/** Creates the webhook "Work orders" for every event, and returns its secret. */
export async function createWebhook(page: Page, url: string) {
  await page.goto(getConsoleUrl('/integrations/webhooks'));
  await page.getByRole('button', { name: 'New webhook' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Work orders');
  await page.getByRole('textbox', { name: 'Address' }).fill(url);
  await page.getByRole('button', { name: 'Save' }).click();
  return takeSecret(page, 'Signing secret');
}
