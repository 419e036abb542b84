import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { takeSignInCode } from '../../dev/support/mailInbox';
import { getEnvironment } from './environment';

export function getConsoleUrl(path = '/') {
  return `${getEnvironment().apiUrl}/console${path}`;
}

export async function enterConsoleCode(page: Page, email: string) {
  await page.goto(getConsoleUrl());
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('Six-digit code')
    .fill(await takeSignInCode(getEnvironment().inboxUrl, email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInToConsole(page: Page, email: string) {
  await enterConsoleCode(page, email);
  await expect(page.getByRole('link', { name: 'Rondel' })).toBeVisible();
}

/** Presses `button` and returns the content of the file that it downloads. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return readFile(await download.path());
}
