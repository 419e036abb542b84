import { randomUUID } from 'node:crypto';
import { openDialog, selectRowAction } from '../support/administrationPages';
import { BuilderPage } from '../support/builderPage';
import { getConsoleUrl } from '../support/consolePage';
import { test } from '../support/fixtures';
import { generateEmail } from '../support/TestOrganisation';
import { ConsoleCapture, LIST_PAGES, PROJECT_TABS } from './consoleCapture';

test('console sign-in', async ({ page }) => {
  const capture = new ConsoleCapture(page, 'sign-in');
  await page.goto(getConsoleUrl());
  await page.getByLabel('Work email').fill(generateEmail('admin'));
  await capture.capturePage('email');
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').fill('000000');
  await page.keyboard.press('Enter');
  await page.getByText('That code is wrong').waitFor();
  await capture.capturePage('wrong-code');
});

test('console empty states', async ({ consolePage, organisation }) => {
  const capture = new ConsoleCapture(consolePage, 'empty');
  await consolePage.getByText('Set up Rondel').waitFor();
  await capture.capturePath('unknown-page');
  for (const path of LIST_PAGES) {
    await capture.capturePath(path);
  }
  const project = await organisation.createProject();
  await capture.capturePath(`projects/${project.id}`, 'overview');
  for (const tab of PROJECT_TABS) {
    await capture.capturePath(`projects/${project.id}/${tab}`, tab);
  }
  await capture.capturePath('users?search=nobody', 'no-match');
});

test('console error states', async ({ consolePage, organisation }) => {
  const capture = new ConsoleCapture(consolePage, 'errors');
  await capture.openPath(`forms/${randomUUID()}`);
  await consolePage.getByText('Not found').waitFor();
  await capture.capturePage('unknown-form');

  await capture.openPath('users');
  const dialog = await openDialog(consolePage, 'Invite a person');
  await dialog.getByRole('button', { name: 'Send invitation' }).click();
  await capture.captureDialog('invalid-invitation');
  await selectRowAction(consolePage, organisation.admin.user.displayName, 'Devices');
  await capture.captureDialog('devices');

  await capture.openPath('templates/import');
  await consolePage
    .getByLabel('Checklist text')
    .fill('Item;Type;Max;Owner\nSpeed;Number;1,500;Fitter\nNoise;Sound;;');
  await consolePage.getByRole('button', { name: 'Review text' }).click();
  await consolePage.getByText('How does this file write decimals?').waitFor();
  await capture.capturePage('import-warnings');

  const builder = new BuilderPage(consolePage);
  await builder.getButton('Create template').click();
  await builder.addField('Choice', '');
  await builder.waitUntilSaved();
  await builder.getButton('Publish').click();
  await capture.capturePage('builder-problems');

  await consolePage.route('**/admin/**', route => route.abort());
  await capture.capturePath('forms', 'unreachable');
  await capture.openPath('dashboard');
  await consolePage.getByText('This page may be out of date').waitFor();
  await capture.capturePage('refresh-failed');
});
