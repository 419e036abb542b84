import { buildTemplateContent } from '@rondel/domain/testing';
import { takeSignInCode } from '../../dev/support/mailInbox';
import { getRow } from '../support/administrationPages';
import { BuilderPage } from '../support/builderPage';
import { getConsoleUrl } from '../support/consolePage';
import { getEnvironment } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  activateByKeyboard,
  selectFirstMenuItem,
  focusByKeyboard,
  typeByKeyboard,
} from '../support/keyboardNavigation';
import { generateEmail } from '../support/TestOrganisation';

test('signs in by keyboard', async ({ organisation, page }) => {
  const { email } = organisation.admin.user;
  await page.goto(getConsoleUrl());

  await typeByKeyboard(page.getByLabel('Work email'), `${email}\n`);
  const code = await takeSignInCode(getEnvironment().inboxUrl, email);
  await typeByKeyboard(page.getByLabel('Six-digit code'), `${code}\n`);

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('invites a person by keyboard', async ({ consolePage: page }) => {
  const dialog = page.getByRole('dialog');
  await activateByKeyboard(page.getByRole('link', { name: 'Users and groups' }));
  await activateByKeyboard(page.getByRole('button', { name: 'Invite a person' }));
  await expect(dialog.getByLabel('Name')).toBeFocused();

  await page.keyboard.type('Day Operator');
  await typeByKeyboard(dialog.getByLabel('Email'), `${generateEmail('operator')}\n`);

  await expect(getRow(page, 'Day Operator')).toContainText('Invited');
});

test('creates a project for a group by keyboard', async ({ organisation, consolePage: page }) => {
  const dialog = page.getByRole('dialog');
  await organisation.createTeam(buildTemplateContent());
  await activateByKeyboard(page.getByRole('link', { name: 'Projects' }));
  await activateByKeyboard(page.getByRole('button', { name: 'New project' }));
  await expect(dialog.getByLabel('Name')).toBeFocused();

  await page.keyboard.type('Boiler house');
  await typeByKeyboard(dialog.getByRole('combobox', { name: 'Groups' }), 'Main');
  await page.getByRole('option', { name: 'Maintenance' }).waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await activateByKeyboard(dialog.getByRole('button', { name: 'Create project' }));
  await activateByKeyboard(page.getByRole('link', { name: 'Settings' }));

  await expect(page.getByRole('region', { name: 'Members' })).toContainText('Day Operator');
});

test('adds a field and moves it by keyboard', async ({ organisation, consolePage: page }) => {
  const builder = new BuilderPage(page);
  await organisation.admin.publishTemplate(buildTemplateContent());
  await activateByKeyboard(page.getByRole('link', { name: 'Templates' }));
  await activateByKeyboard(page.getByRole('link', { name: 'Pump inspection' }));

  await selectFirstMenuItem(builder.getButton('Add field'));
  await expect(builder.inspector.getByLabel('Label')).toBeFocused();
  await page.keyboard.type('Work order');
  await focusByKeyboard(builder.getButton('Move Work order'));
  await page.keyboard.press('ArrowUp');

  await expect(builder.outline.getByRole('listitem')).toHaveText([
    'Work order',
    'Is the seal tight?',
  ]);
});

test("returns the focus to a row's menu when its dialog closes", async ({ consolePage: page }) => {
  const menuButton = page.getByRole('button', { name: 'Options for Plant Admin' });
  await activateByKeyboard(page.getByRole('link', { name: 'Users and groups' }));
  await selectFirstMenuItem(menuButton);
  await expect(page.getByRole('dialog').getByLabel('Name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});
