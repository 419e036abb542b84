import {
  createControlPlan,
  createDocument,
  createEquipment,
  createExecutionStep,
  createSchedule,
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
import { openDialog, selectRowAction } from '../support/administrationPages';
import { BuilderPage } from '../support/builderPage';
import { getConsoleUrl } from '../support/consolePage';
import { queryServerDatabase } from '../support/environment';
import { test } from '../support/fixtures';
import { generateEmail, type TestOrganisation } from '../support/TestOrganisation';
import { ConsoleCapture, LIST_PAGES, NARROW_VIEWPORT, PROJECT_TABS } from './consoleCapture';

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

test('console long names', async ({ consolePage, organisation }) => {
  const capture = new ConsoleCapture(consolePage, 'long-names');
  const { form, actionId } = await createLongNames(organisation);
  await consolePage.setViewportSize(NARROW_VIEWPORT);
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
});
