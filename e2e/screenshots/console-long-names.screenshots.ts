import {
  createControlPlan,
  createDocument,
  createEquipment,
  createExecutionStep,
  createSchedule,
  createWebhook,
  issueApiKey,
} from '@rondel/api-client';
import { addDays } from '@rondel/domain';
import {
  buildAnswerInput,
  buildCreateInput,
  buildField,
  buildRule,
  buildSignInput,
  buildTemplateContent,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { openDialog } from '../support/administrationPages';
import { queryServerDatabase } from '../support/environment';
import { generateEmail, type TestOrganisation } from '../support/TestOrganisation';
import { test } from '../support/webhookReceiver';
import {
  ConsoleCapture,
  LIST_PAGES,
  PHONE_VIEWPORT,
  PROJECT_TABS,
  TABLET_VIEWPORT,
} from './consoleCapture';

const LONG_NAME =
  'Quarterly statutory inspection of the high-pressure boiler feedwater pumps and their standby lubrication circuits';
const LONG_PERSON_NAME = 'Senior Night-Shift Mechanical Maintenance Operator, Utilities North';

/** Fills the organisation with one record of each kind, each with a long name. */
async function createLongNames(organisation: TestOrganisation) {
  const { client } = organisation;
  const name = LONG_NAME;
  const groupIds = [(await organisation.createGroup(name)).id];
  const email = generateEmail('senior.night-shift.mechanical.maintenance');
  const operator = await organisation.inviteUser('operator', LONG_PERSON_NAME, { groupIds, email });
  const fields = [buildField({ label: `${name}?` })];
  const templateId = await organisation.admin.publishTemplate(
    buildTemplateContent({ name, fields, rules: [buildRule({ actionTitle: name })] }),
  );
  const { id: projectId } = await organisation.createProject({
    name,
    site: name,
    groupIds,
    templateIds: [templateId],
  });
  const request = { client, path: { projectId } };
  const equipment = await createEquipment({
    ...request,
    body: { tag: 'UTL-NORTH-BFW-P-101-A', name, location: name },
  });
  const equipmentId = equipment.data.id;
  await createExecutionStep({
    ...request,
    body: { title: name, plannedAt: addDays(new Date().toISOString(), -2) },
  });
  await createDocument({
    ...request,
    query: { title: name },
    body: { file: new Blob(['%PDF-1.4\n%%EOF\n']) },
  });
  await createSchedule({
    ...request,
    body: {
      templateId,
      equipmentId,
      assigneeId: operator.id,
      isPaused: false,
      recurrence: {
        frequency: 'daily',
        weekdays: [1, 2, 3, 4, 5, 6, 7],
        times: ['06:00', '14:00', '22:00'],
      },
    },
  });
  // Gives the dashboard missed forms, which the API can only create in the future.
  await queryServerDatabase(
    "update schedule_occurrences set due_at = due_at - interval '2 days' where project_id = $1",
    [projectId],
  );
  await createControlPlan({
    client,
    body: { name, steps: [{ title: name, templateId, role: 'lead', dayOffset: 0 }] },
  });

  const form = { id: randomUUID(), projectId, templateId };
  const { records } = await (
    await organisation.signInToApi(operator)
  ).pushChanges([
    buildCreateInput(form, { equipmentId }),
    buildAnswerInput(form, { seal: 'no' }),
    buildSignInput(form, { seal: 'no' }, { equipmentId }),
  ]);
  return { form, actionId: records.actions![0]!.id };
}

/** Issues an API key, and adds a webhook that receives the events of `createLongNames`. */
async function createIntegrations({ client }: TestOrganisation, receiverUrl: string) {
  const name = LONG_NAME;
  await issueApiKey({ client, body: { name, permission: 'read_write', projectIds: null } });
  const url = `${receiverUrl}?token=${'0123456789abcdef'.repeat(4)}`;
  await createWebhook({
    client,
    body: { name, url, eventTypes: ['form.signed', 'action.created'], isEnabled: true },
  });
}

for (const viewport of [TABLET_VIEWPORT, PHONE_VIEWPORT]) {
  test(`console long names: ${viewport.width}`, async ({ consolePage, organisation, receiver }) => {
    const capture = new ConsoleCapture(consolePage, `long-names-${viewport.width}`);
    await createIntegrations(organisation, receiver.url);
    const { form, actionId } = await createLongNames(organisation);
    await consolePage.setViewportSize(viewport);
    await consolePage.reload();
    await capture.capturePath(`forms/${form.id}`, 'form');
    await capture.saveReport('form');
    await capture.capturePath(`actions/${actionId}`, 'action');
    await capture.capturePath(`templates/${form.templateId}`, 'builder');
    await capture.capturePath(`projects/${form.projectId}`, 'overview');
    for (const tab of PROJECT_TABS) {
      await capture.capturePath(`projects/${form.projectId}/${tab}`, tab);
    }
    for (const path of LIST_PAGES) {
      await capture.capturePath(path);
    }
    await capture.openPath('integrations/deliveries');
    await openDialog(consolePage, 'Form signed');
    await capture.captureDialog('delivery-dialog');
  });
}
