import { expect, test } from '../support/fixtures';

test('keeps a user signed in after a restart offline', async ({ organisation, openPhone }) => {
  const phone = await openPhone(organisation.admin.user);
  await phone.setSwitch('Offline', true);

  await phone.restartApp();

  await expect(phone.screen.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test('shows an error for a wrong code', async ({ organisation, openPhone }) => {
  const phone = await openPhone();
  const code = await phone.requestCode(organisation.admin.user.email);

  await phone.getInput('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(phone.screen.getByRole('alert')).toContainText('wrong or has expired');
});

test('shows an error for an incomplete address', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.getInput('Work email').fill('someone@');
  await phone.getButton('Send code').click();

  await expect(phone.screen.getByRole('alert')).toContainText('Enter a full email address');
});

test('says that the server is unreachable', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setSwitch('Offline', true);

  await phone.getInput('Work email').fill('someone@plant.test');
  await phone.getButton('Send code').click();

  await expect(phone.screen.getByRole('alert')).toContainText('cannot be reached');
});
