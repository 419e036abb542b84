import { createEquipment } from '@rondel/api-client';
import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  countersignForm,
  drawSignature,
  getFieldCard,
  openNestedForm,
  signForm,
} from '../support/formScreens';
import type { Phone } from '../support/Phone';
import { openForm, openProject, startForm } from '../support/projectScreens';
import { listServerActions, listServerForms } from '../support/serverRecords';

const SEAL = 'Is the seal tight?';

async function startDraft(phone: Phone) {
  await openProject(phone);
  await startForm(phone);
  return phone;
}

test('creates one action for No, Yes, No and two signatures', async ({
  organisation,
  openPhone,
}) => {
  const { operator, lead, project } = await organisation.createTeam(
    buildTemplateContent({ rules: [buildRule()], requiresCountersign: true }),
  );
  const phone = await startDraft(await openPhone(operator));

  for (const option of ['No', 'Yes', 'No']) {
    await chooseAnswer(phone, SEAL, option);
  }
  await signForm(phone);
  const leadPhone = await openPhone(lead);
  await openProject(leadPhone);
  await openForm(leadPhone);
  await countersignForm(leadPhone);

  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);
  expect(await listServerActions(project.id)).toHaveLength(1);
});

test('keeps the signature pad on screen with ten planned actions', async ({
  organisation,
  openPhone,
}) => {
  const rules = Array.from({ length: 10 }, (_, index) =>
    buildRule({ id: `rule${index}`, actionTitle: `Repair ${index + 1}` }),
  );
  const { operator } = await organisation.createTeam(buildTemplateContent({ rules }));
  const phone = await startDraft(await openPhone(operator));
  await chooseAnswer(phone, SEAL, 'No');

  await phone.getButton('Submit').click();

  await expect(phone.getText('10 actions will be created')).toBeVisible();
  await expect(phone.screen.getByRole('img', { name: 'Signature pad' })).toBeInViewport({
    ratio: 1,
  });
});

test('returns from the third level by the breadcrumb', async ({ organisation, openPhone }) => {
  const buildParent = (name: string, label: string, nestedTemplateId: string) =>
    buildTemplateContent({
      name,
      fields: [buildField({ label, type: 'nested', nestedTemplateId })],
    });
  const glandId = await organisation.admin.publishTemplate(
    buildTemplateContent({ name: 'Gland check' }),
  );
  const valveId = await organisation.admin.publishTemplate(
    buildParent('Valve check', 'Stem gland', glandId),
  );
  const { operator } = await organisation.createTeam(
    buildParent('Pump inspection', 'Discharge valve', valveId),
  );
  const phone = await startDraft(await openPhone(operator));
  await openNestedForm(phone, 'Discharge valve');
  await openNestedForm(phone, 'Stem gland');
  await expect(phone.getButton('Valve check')).toBeVisible();

  await phone.getButton('Pump inspection').click();

  await expect(getFieldCard(phone, 'Discharge valve')).toContainText('0 of 1 · not signed yet');
});

test('jumps from the incomplete list to the last of 500 fields', async ({
  organisation,
  openPhone,
}) => {
  const fields = Array.from({ length: 500 }, (_, index) =>
    buildField({ id: `check${index}`, label: `Check ${index + 1}`, required: index === 499 }),
  );
  const { operator } = await organisation.createTeam(buildTemplateContent({ fields }));
  const phone = await startDraft(await openPhone(operator));

  await phone.getButton('Submit').click();
  await phone.getButton(/^Check 500/).click();

  await expect(getFieldCard(phone, 'Check 500')).toBeInViewport();
});

test('jumps to the top of a section in a form with an equipment picker', async ({
  organisation,
  openPhone,
}) => {
  const sections = ['Motor', 'Casing'].map(title => ({
    id: title,
    title,
    fields: Array.from({ length: 6 }, (_, index) =>
      buildField({ id: `${title}${index}`, label: `${title} check ${index + 1}` }),
    ),
  }));
  const { operator, project } = await organisation.createTeam(buildTemplateContent({ sections }));
  await createEquipment({
    client: organisation.client,
    path: { projectId: project.id },
    body: { tag: 'P-101', name: 'Feed pump', location: '' },
  });
  const phone = await startDraft(await openPhone(operator));
  await expect(phone.getText('Choose equipment')).toBeVisible();

  await phone.screen.getByRole('radio', { name: /^Casing 0/ }).click();

  await expect(getFieldCard(phone, 'Casing check 1')).toBeInViewport();
  await expect(getFieldCard(phone, 'Motor check 6')).not.toBeInViewport();
});

test('stores the picked day in a time zone behind UTC', async ({ organisation, openPhone }) => {
  const field = buildField({ id: 'service', label: 'Next service', type: 'date' });
  const { operator, project } = await organisation.createTeam(
    buildTemplateContent({ fields: [field] }),
  );
  const phone = await startDraft(await openPhone(operator, { timezoneId: 'Pacific/Honolulu' }));

  await phone.getButton('Next service, Choose a date').click();
  await phone.screen.getByRole('dialog').getByLabel('Next service').fill('2027-03-01');
  await phone.getButton('Done').click();

  await expect(phone.getButton('Next service, 1 Mar 2027')).toBeVisible();
  await expect
    .poll(() => listServerForms(project.id))
    .toMatchObject([{ answers: { service: '2027-03-01' } }]);
});

test('stores a third party’s signature without locking the form', async ({
  organisation,
  openPhone,
}) => {
  const field = buildField({ id: 'owner', label: 'Area owner', type: 'signature' });
  const { operator, project } = await organisation.createTeam(
    buildTemplateContent({ fields: [field] }),
  );
  const phone = await startDraft(await openPhone(operator));

  await phone.getButton('Collect signature').click();
  await phone.getInput('Name of the person signing').fill('Site Contractor');
  await drawSignature(phone);
  await phone.getButton('Save signature').click();

  await expect
    .poll(() => listServerForms(project.id))
    .toMatchObject([{ status: 'draft', answers: { owner: { name: 'Site Contractor' } } }]);
});
