import { createDocument } from '@rondel/api-client';
import { buildTemplateContent } from '@rondel/domain/testing';
import {
  getRow,
  openDialog,
  openMenuPage,
  openProjectTab,
  selectOption,
  selectRowAction,
  submitDialog,
} from '../support/administrationPages';
import { downloadFile } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

const PDF_FILE = {
  name: 'Lockout procedure.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

test("applying a control plan creates the project's assigned steps", async ({
  organisation,
  consolePage,
}) => {
  await organisation.createTeam(buildTemplateContent());
  await openMenuPage(consolePage, 'Control plans');
  await consolePage.getByRole('link', { name: 'New plan' }).click();
  await consolePage.getByLabel('Name').fill('Pump overhaul');
  const step = consolePage.getByRole('group', { name: 'Step 1' });
  await step.getByLabel('Title').fill('Final check');
  await selectOption(step, 'Template', 'Pump inspection');
  await selectOption(step, 'Responsible role', 'Team lead');
  await consolePage.getByRole('button', { name: 'Save' }).click();

  const dialog = await openDialog(consolePage, 'Apply to a project');
  await selectOption(dialog, 'Project', 'Pump house');
  await submitDialog(dialog, 'Apply');

  await expect(consolePage.getByRole('region', { name: 'Planned against actual' })).toContainText(
    'Final check',
  );
  await expect(getRow(consolePage, 'Final check')).toContainText('Shift Lead');
});

test('a daily schedule creates the drafts of the next 24 hours', async ({
  organisation,
  consolePage,
}) => {
  const { project } = await organisation.createTeam(buildTemplateContent());
  await openProjectTab(consolePage, project.id, 'schedules');

  const dialog = await openDialog(consolePage, 'Add schedule');
  await selectOption(dialog, 'Template', 'Pump inspection');
  await dialog.getByRole('button', { name: 'Add time' }).click();
  await dialog.getByLabel('Due time 2').fill('20:00');
  await submitDialog(dialog);
  await consolePage.getByRole('link', { name: 'Open work' }).click();

  await expect(getRow(consolePage, 'Pump inspection')).toHaveCount(2);
});

test('a revised document lists who has not opened the new revision', async ({
  organisation,
  consolePage,
}) => {
  const { project } = await organisation.createTeam(buildTemplateContent());
  await openProjectTab(consolePage, project.id, 'documents');
  const dialog = await openDialog(consolePage, 'Add document');
  await dialog.getByLabel('File').setInputFiles(PDF_FILE);
  await expect(dialog.getByLabel('Title')).toHaveValue('Lockout procedure');
  await submitDialog(dialog, 'Publish');

  await selectRowAction(consolePage, 'Lockout procedure', 'Upload a new revision');
  await dialog.getByLabel('File').setInputFiles(PDF_FILE);
  await expect(dialog.getByText(PDF_FILE.name)).toBeVisible();
  await submitDialog(dialog, 'Publish');
  await openDialog(consolePage, 'Lockout procedure');

  await expect(dialog.getByRole('heading', { name: 'Who has opened revision 2' })).toBeVisible();
  await expect(dialog.getByText('Not opened')).toHaveCount(2);
});

test.describe('an uploaded document', () => {
  test.beforeEach(async ({ organisation, consolePage }) => {
    const project = await organisation.createProject();
    await createDocument({
      client: organisation.client,
      path: { projectId: project.id },
      query: { title: 'Lockout procedure' },
      body: { file: new Blob([new Uint8Array(PDF_FILE.buffer)]) },
    });
    await openProjectTab(consolePage, project.id, 'documents');
  });

  test('downloads unchanged after it is renamed', async ({ consolePage }) => {
    const dialog = consolePage.getByRole('dialog');
    await selectRowAction(consolePage, 'Lockout procedure', 'Rename');
    await dialog.getByLabel('Title').fill('Isolation procedure');
    await submitDialog(dialog);
    await openDialog(consolePage, 'Isolation procedure');

    const content = await downloadFile(dialog.getByRole('button', { name: 'Download revision 1' }));

    expect(content).toEqual(PDF_FILE.buffer);
  });

  test('leaves the list when it is deleted', async ({ consolePage }) => {
    await selectRowAction(consolePage, 'Lockout procedure', 'Delete');
    await submitDialog(consolePage.getByRole('dialog'), 'Delete');

    await expect(consolePage.getByText('No documents yet')).toBeVisible();
  });
});
