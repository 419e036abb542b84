import { enterConsoleCode } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

test('stays signed in after a reload', async ({ consolePage }) => {
  await consolePage.reload();

  await expect(consolePage.getByRole('link', { name: 'Audit log' })).toBeVisible();
});

test('keeps the refresh token in an HttpOnly, SameSite cookie', async ({ consolePage }) => {
  expect(await consolePage.context().cookies()).toMatchObject([
    { name: 'rondel_refresh_token', httpOnly: true, sameSite: 'Strict' },
  ]);
});

test('stays signed out after a reload', async ({ consolePage }) => {
  await consolePage.getByRole('button', { name: /Plant Admin/ }).click();
  await consolePage.getByRole('menuitem', { name: 'Sign out' }).click();
  await consolePage.getByLabel('Work email').waitFor();

  await consolePage.reload();

  await expect(consolePage.getByLabel('Work email')).toBeVisible();
});

test('refuses an operator', async ({ organisation, page }) => {
  const operator = await organisation.inviteUser('operator', 'Day Operator');

  await enterConsoleCode(page, operator.email);

  await expect(page.getByText('The console is for administrators')).toBeVisible();
});
