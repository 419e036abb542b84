import { expect, type Locator, type Page } from '@playwright/test';
import { getConsoleUrl } from './consolePage';

export async function openMenuPage(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Menu' }).getByRole('link', { name }).click();
}

export async function openProjectTab(page: Page, projectId: string, tab: string) {
  await page.goto(getConsoleUrl(`/projects/${projectId}/${tab}`));
}

export function getRow(page: Page, text: string) {
  return page.getByRole('main').getByRole('row').filter({ hasText: text });
}

export async function openDialog(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return page.getByRole('dialog');
}

/** Waits until the dialog has closed. */
export async function submitDialog(dialog: Locator, buttonName = 'Save') {
  await dialog.getByRole('button', { name: buttonName, exact: true }).press('Enter');
  await expect(dialog).toBeHidden();
}

export async function selectOption(scope: Locator, selectName: string, optionName: string) {
  await scope.getByRole('combobox', { name: selectName, exact: true }).click();
  await scope
    .page()
    .getByRole('listbox', { name: selectName })
    .getByRole('option', { name: optionName, exact: true })
    .click();
}

export async function selectRowAction(page: Page, rowName: string, actionName: string) {
  await page.getByRole('button', { name: `Options for ${rowName}` }).click();
  await page.getByRole('menuitem', { name: actionName, exact: true }).click();
}
