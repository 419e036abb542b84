import { removeUser } from '@rondel/api-client';
import { addDays } from '@rondel/domain';
import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../../support/fixtures';
import { getThumbnails, takePhoto } from '../../support/photoScreens';
import { openProject, startForm } from '../../support/projectScreens';
import { capturePhone } from './capturePhone';

const MAX_ATTEMPT_COUNT = 5;

test('sign-in and its failures', async ({ organisation, openPhone }) => {
  const { email } = organisation.admin.user;
  const phone = await openPhone();
  const codeInput = phone.getInput('Six-digit code');
  await capturePhone(phone, 'sign-in-email', 'Send code');

  await phone.getInput('Work email').fill('operator@');
  await phone.getButton('Send code').click();
  await capturePhone(phone, 'sign-in-invalid-email', /Enter a full email/);

  await phone.setSwitch('Offline', true);
  await phone.getInput('Work email').fill(email);
  await phone.getButton('Send code').click();
  await capturePhone(phone, 'sign-in-unreachable', /cannot be reached/);

  await phone.setSwitch('Offline', false);
  const wrongCode = (await phone.requestCode(email)) === '481000' ? '481001' : '481000';
  await codeInput.fill('481');
  await capturePhone(phone, 'sign-in-code', 'Enter your code');

  await codeInput.fill(wrongCode);
  await capturePhone(phone, 'sign-in-wrong-code', /wrong or has expired/);

  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    await Promise.all([phone.page.waitForResponse(/verify/), phone.getButton('Sign in').click()]);
    await expect(phone.getButton('Sign in')).toBeEnabled();
  }
  await capturePhone(phone, 'sign-in-too-many-attempts', /Too many wrong codes/);

  await phone.getButton('Change email').click();
  await phone.setSwitch('Lapsed plan', true);
  await codeInput.fill(await phone.requestCode(email));
  await capturePhone(phone, 'sign-in-plan-lapsed', /subscription has ended/);
});

test('first sync and loss of access', async ({ organisation, openPhone }) => {
  const user = await organisation.inviteUser('operator', 'Day Operator');
  const phone = await openPhone();
  const code = await phone.requestCode(user.email);
  await phone.page.route(
    /\/api\/sync(\?|$)/,
    async route => {
      await capturePhone(phone, 'projects-first-sync', 'Getting your projects');
      await phone.setSwitch('Offline', true);
      await route.abort();
    },
    { times: 1 },
  );
  await phone.getInput('Six-digit code').fill(code);
  await capturePhone(phone, 'projects-first-sync-failed', 'Your projects have not arrived yet');
  await phone.setSwitch('Offline', false);
  await capturePhone(phone, 'projects-empty', /No project assigned yet/);

  await phone.setSwitch('Offline', true);
  await phone.page.clock.setSystemTime(addDays(new Date().toISOString(), 15));
  await phone.restartApp();
  await capturePhone(phone, 'sign-in-session-expired', /offline for 14 days/);

  await phone.page.clock.setSystemTime(new Date());
  await phone.setSwitch('Offline', false);
  await phone.signIn(user.email);
  await phone.setSwitch('Offline', true);
  await removeUser({ client: organisation.client, path: { id: user.id } });
  await phone.setSwitch('Offline', false);
  await expect(phone.getInput('Work email')).toBeVisible();
  await capturePhone(phone, 'sign-in-account-removed', /account has been removed/);
});

test('the last upload of a removed user', async ({ organisation, openPhone }) => {
  const { operator } = await organisation.createTeam(
    buildTemplateContent({ fields: [buildField({ type: 'photo' })] }),
  );
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await phone.page.route(/\/api\/media\?/, route => route.abort());
  await takePhoto(phone);
  await expect(getThumbnails(phone)).toBeVisible();
  await phone.setSwitch('Offline', true);
  await removeUser({ client: organisation.client, path: { id: operator.id } });
  await phone.setSwitch('Offline', false);
  await capturePhone(phone, 'sign-in-final-upload', 'Sending your last work');
});
