import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { downloadFile, getConsoleUrl } from './consolePage';

/** Presses the console page's "Export PDF" button and returns the downloaded file. */
export async function downloadReport(page: Page) {
  return new Uint8Array(await downloadFile(page.getByRole('button', { name: 'Export PDF' })));
}

/** Like `downloadReport`, but returns the text of all pages on one line. */
export async function downloadReportText(page: Page) {
  const { text } = await extractText(await downloadReport(page), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** Opens the most recently updated top-level form named `name` in the console. */
export async function openConsoleForm(page: Page, name: string) {
  await page.goto(getConsoleUrl('/forms'));
  await page.getByRole('link', { name, exact: true }).first().click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
}
