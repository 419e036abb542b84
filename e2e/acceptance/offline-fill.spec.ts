import { downloadMedia } from '@rondel/api-client';
import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import sharp from 'sharp';
import { queryServerDatabase } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, getFormStatus, signForm, typeAnswer } from '../support/formScreens';
import { getFormCards, openProject, startForm } from '../support/projectScreens';
import { listServerActions, listServerForms } from '../support/serverRecords';
import type { TestOrganisation } from '../support/TestOrganisation';

const FORKLIFT_CHECK = buildTemplateContent({
  name: 'Forklift check',
  fields: [
    buildField({ id: 'hours', label: 'Hour meter', type: 'number' }),
    buildField({ id: 'brakes', label: 'Do the brakes hold?' }),
    buildField({ id: 'horn', label: 'Does the horn work?' }),
  ],
  rules: [buildRule({ fieldId: 'horn', actionTitle: 'Repair the horn', assigneeRole: 'lead' })],
});

async function downloadSignatureImage({ client }: TestOrganisation, projectId: string) {
  const [signature] = await queryServerDatabase(
    'select media_id from signatures where project_id = $1',
    [projectId],
  );
  const { data } = await downloadMedia({
    client,
    path: { id: signature!.media_id },
    responseType: 'arraybuffer',
  });
  return sharp(await new Response(data).arrayBuffer());
}

test('delivers a form that was signed offline, after a restart', async ({
  organisation,
  openPhone,
}) => {
  const { operator, project } = await organisation.createTeam(FORKLIFT_CHECK);
  const phone = await openPhone(operator);
  await phone.setSwitch('Offline', true);

  await openProject(phone);
  await startForm(phone, 'Forklift check');
  await typeAnswer(phone, 'Hour meter', '1204,5');
  await chooseAnswer(phone, 'Do the brakes hold?', 'Yes');
  await chooseAnswer(phone, 'Does the horn work?', 'No');
  await signForm(phone);
  await phone.getButton('View form').click();
  await expect(getFormStatus(phone)).toContainText('Unsynced');

  await phone.restartApp();
  await openProject(phone);
  await expect(getFormCards(phone)).toContainText('Unsynced');
  expect(await listServerForms(project.id)).toEqual([]);

  await phone.setSwitch('Offline', false);
  await expect(getFormCards(phone)).not.toContainText('Unsynced');
  expect(await listServerForms(project.id)).toEqual([
    { status: 'signed', answers: { hours: 1204.5, brakes: 'yes', horn: 'no' } },
  ]);
  expect(await listServerActions(project.id)).toEqual([
    { title: 'Repair the horn', assigneeName: 'Shift Lead', hoursAfterSigning: 72 },
  ]);
  const image = await downloadSignatureImage(organisation, project.id);
  expect((await image.metadata()).format).toBe('png');
  expect((await image.stats()).entropy, 'the image is not blank').toBeGreaterThan(0);
});
