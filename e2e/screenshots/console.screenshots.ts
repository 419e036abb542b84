import { getOptions, listActionRows, listControlPlans, listFormRows } from '@rondel/api-client';
import { TEST_LOGINS } from '../../dev/testLogins';
import { ApiUser } from '../../dev/support/ApiUser';
import * as strings from '../../console/src/i18n/strings';
import { openDialog } from '../support/administrationPages';
import { downloadFile, signInToConsole } from '../support/consolePage';
import { getEnvironment } from '../support/environment';
import { test } from '../support/fixtures';
import { ConsoleCapture, PHONE_VIEWPORT, TABLET_VIEWPORT } from './consoleCapture';

const VARIANTS = [
  { name: 'english', locale: 'en', viewport: { width: 1440, height: 900 } },
  { name: 'french-1024', locale: 'fr', viewport: TABLET_VIEWPORT },
  { name: 'french-320', locale: 'fr', viewport: PHONE_VIEWPORT },
] as const;

/** Returns the console paths of the seeded records that have the most to show. */
async function findSeededPaths() {
  const { client } = await ApiUser.signIn(getEnvironment(), TEST_LOGINS.admin.email);
  const { projects, templates } = (await getOptions({ client })).data;
  const findProject = (text: string) =>
    `projects/${projects.find(({ name }) => name.startsWith(text))!.id}`;
  const templateId = templates.find(({ name }) => name.includes('pump'))!.id;
  const forms = await listFormRows({ client, query: { templateId, view: 'failed' } });
  const actions = await listActionRows({ client, query: { status: 'verified' } });
  const plans = await listControlPlans({ client });
  return {
    overhaul: findProject('Pump house'),
    warehouse: findProject('Warehouse'),
    template: `templates/${templateId}`,
    form: `forms/${forms.data.items[0]!.id}`,
    action: `actions/${actions.data.items[0]!.id}`,
    plan: `plans/${plans.data.items[0]!.id}`,
  };
}

interface PageCapture {
  name: string;
  path: string;
  /** The label of the button that opens each dialog, by the dialog's picture name. */
  dialogs?: Record<string, string>;
  hasReport?: boolean;
}

async function listPageCaptures(locale: 'en' | 'fr'): Promise<PageCapture[]> {
  const paths = await findSeededPaths();
  const projects = strings.projects[locale];
  const templates = strings.templates[locale];
  const equipment = strings.equipment[locale];
  const integrations = strings.integrations[locale];
  const users = strings.users[locale];
  return [
    { name: 'projects', path: 'projects', dialogs: { new: projects.newProject } },
    { name: 'dashboard', path: 'dashboard', hasReport: true },
    {
      name: 'overview',
      path: paths.overhaul,
      dialogs: { assign: projects.assignForm },
      hasReport: true,
    },
    { name: 'work', path: `${paths.overhaul}/work` },
    {
      name: 'execution',
      path: `${paths.overhaul}/execution`,
      dialogs: { step: projects.steps.add, plan: strings.plans[locale].applyPlan },
    },
    {
      name: 'equipment',
      path: `${paths.overhaul}/equipment`,
      dialogs: { new: equipment.add, paste: equipment.paste },
    },
    {
      name: 'documents',
      path: `${paths.overhaul}/documents`,
      dialogs: { new: strings.documents[locale].add, readers: 'P-101 isolation points' },
    },
    { name: 'settings', path: `${paths.overhaul}/settings` },
    {
      name: 'schedules',
      path: `${paths.warehouse}/schedules`,
      dialogs: { new: strings.schedules[locale].add },
    },
    { name: 'forms', path: 'forms' },
    { name: 'form', path: paths.form, hasReport: true },
    { name: 'actions', path: 'actions' },
    { name: 'action', path: paths.action },
    { name: 'templates', path: 'templates', dialogs: { new: templates.new } },
    {
      name: 'builder',
      path: paths.template,
      dialogs: {
        settings: strings.builder[locale].settings.title,
        versions: templates.versions.title,
      },
    },
    { name: 'plans', path: 'plans' },
    { name: 'plan', path: paths.plan },
    { name: 'studio', path: 'studio' },
    {
      name: 'users',
      path: 'users',
      dialogs: { invite: users.invitePerson, list: users.inviteList },
    },
    { name: 'groups', path: 'users/groups', dialogs: { new: users.newGroup } },
    { name: 'api-keys', path: 'integrations', dialogs: { new: integrations.keys.create } },
    {
      name: 'webhooks',
      path: 'integrations/webhooks',
      dialogs: { new: integrations.webhooks.create },
    },
    { name: 'audit', path: 'audit' },
    { name: 'import', path: 'templates/import' },
  ];
}

for (const { name: variant, locale, viewport } of VARIANTS) {
  test(`console pages, dialogs and reports: ${variant}`, async ({ page }) => {
    test.slow();
    const capture = new ConsoleCapture(page, variant);
    await page.setViewportSize(viewport);
    await signInToConsole(page, TEST_LOGINS.admin.email);
    await page.evaluate(value => localStorage.setItem('locale', value), locale);
    await page.reload();

    for (const { name, path, dialogs = {}, hasReport } of await listPageCaptures(locale)) {
      await capture.capturePath(path, name);
      for (const [dialogName, buttonName] of Object.entries(dialogs)) {
        await openDialog(page, buttonName);
        await capture.captureDialog(`${name}-${dialogName}-dialog`);
      }
      if (hasReport) {
        await capture.saveReport(name);
      }
    }

    const imports = strings.imports[locale];
    await page.getByLabel(imports.upload.choose).setInputFiles({
      name: imports.sampleFileName,
      mimeType: 'application/octet-stream',
      buffer: await downloadFile(page.getByRole('button', { name: imports.downloadSample })),
    });
    await page.getByText(imports.columnsDescription).waitFor();
    await capture.capturePage('import-review');
  });
}
