import { expect, type Page } from '@playwright/test';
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
