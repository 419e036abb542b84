import { downloadMedia } from '@rondel/api-client';
import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import sharp from 'sharp';
import { expect, test as baseTest } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { buildJpeg, getThumbnails, pickFromGallery, takePhoto } from '../support/photoScreens';
import { openForm, openProject, startForm } from '../support/projectScreens';
import type { TestOrganisation } from '../support/TestOrganisation';

type Team = Awaited<ReturnType<TestOrganisation['createTeam']>>;

const UPLOAD_URL_PATTERN = /\/api\/media\?/;

/** `phone` is the operator's, on a new form with one photo field. */
const test = baseTest.extend<{ team: Team; phone: Phone }>({
  team: async ({ organisation }, use) => {
    const fields = [buildField({ id: 'photos', label: 'Seal photos', type: 'photo' })];
    await use(await organisation.createTeam(buildTemplateContent({ fields })));
  },
  phone: async ({ team, openPhone }, use) => {
    const phone = await openPhone(team.operator);
    await openProject(phone);
    await startForm(phone);
    await use(phone);
  },
});

test('stores a 4000x3000 photo with EXIF orientation 6 as 1200x1600 and under 1 MB', async ({
  phone,
  organisation,
}) => {
  const jpeg = await buildJpeg({ width: 4000, height: 3000, orientation: 6 });
  const upload = phone.page.waitForResponse(UPLOAD_URL_PATTERN);

  await pickFromGallery(phone, [jpeg]);

  const mediaId = new URL((await upload).url()).searchParams.get('id');
  const { data } = await downloadMedia({
    client: organisation.client,
    path: { id: mediaId! },
    responseType: 'arraybuffer',
  });
  const metadata = await sharp(await new Response(data).arrayBuffer()).metadata();
  expect(metadata.autoOrient).toEqual({ width: 1200, height: 1600 });
  expect(metadata.size).toBeLessThanOrEqual(1_000_000);
});

test('offers Settings and the gallery when camera access is denied', async ({ phone }) => {
  await phone.setSwitch('Deny camera', true);

  await phone.getButton('Take photo').click();

  await expect(phone.getButton(/^Allow camera access in Settings/)).toBeVisible();
  await pickFromGallery(phone, [await buildJpeg()]);
  await expect(getThumbnails(phone)).toHaveCount(1);
});

test('takes a photo on a retry after the camera failed to start', async ({ phone }) => {
  await phone.setSwitch('Broken camera', true);
  await phone.getButton('Take photo').click();
  await expect(phone.getText('The camera did not start')).toBeVisible();
  await phone.setSwitch('Broken camera', false);

  await phone.getButton('Try again').click();
  await phone.getButton('Shutter').click();
  await phone.getButton('Use photo').click();

  await expect(getThumbnails(phone)).toHaveCount(1);
});

test('holds ten photos, and accepts another after a removal', async ({ phone }) => {
  await pickFromGallery(phone, Array(11).fill(await buildJpeg()));
  await expect(getThumbnails(phone)).toHaveCount(10);
  await expect(phone.getText('10 photos at most. Remove one to add another.')).toBeVisible();

  await phone.getButton('Photo 2 of 10').click();
  await phone.getButton('Remove').click();
  await phone.getButton('Remove photo').click();
  await expect(getThumbnails(phone)).toHaveCount(9);

  await takePhoto(phone);
  await expect(getThumbnails(phone)).toHaveCount(10);
});

test('replaces a colleague’s placeholder once the photo has uploaded', async ({
  phone,
  team,
  openPhone,
}) => {
  await phone.page.route(UPLOAD_URL_PATTERN, route => route.abort());
  await takePhoto(phone);
  const leadPhone = await openPhone(team.lead);
  await openProject(leadPhone);
  await openForm(leadPhone);
  await expect(getThumbnails(leadPhone)).toHaveText('Still uploading');
  await leadPhone.setSwitch('Offline', true);
  await expect(getThumbnails(leadPhone)).toHaveText('Shown when online');

  await phone.setSwitch('Offline', true);
  await phone.page.unroute(UPLOAD_URL_PATTERN);
  await phone.setSwitch('Offline', false);
  await leadPhone.setSwitch('Offline', false);

  await expect(getThumbnails(leadPhone).locator('img')).toHaveAttribute('src', /^blob:/, {
    timeout: 20_000,
  });
});
