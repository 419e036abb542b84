import { createExecutionStep } from '@rondel/api-client';
import { addDays } from '@rondel/domain';
import { buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import { getFieldCard } from '../support/formScreens';
import { openProject } from '../support/projectScreens';

test('steps show their states, and a linked draft opens read-only', async ({
  organisation,
  openPhone,
}) => {
  const { operator, project, templateId } = await organisation.createTeam(buildTemplateContent());
  const draft = await organisation.assignForm(project.id, templateId, { assigneeId: operator.id });
  const now = new Date().toISOString();
  for (const body of [
    { title: 'Return to service', plannedAt: addDays(now, 5) },
    { title: 'Isolate and drain', plannedAt: addDays(now, -4), actualAt: addDays(now, -4) },
    { title: 'Align the shaft', plannedAt: addDays(now, -2) },
    { title: 'Inspect', plannedAt: addDays(now, 1), startedAt: now, linkedSubmissionId: draft.id },
  ]) {
    await createExecutionStep({
      client: organisation.client,
      path: { projectId: project.id },
      body,
    });
  }
  const phone = await openPhone(operator);
  await openProject(phone);

  await phone.openTab('Execution');
  await expect(phone.screen.getByTestId('execution-step')).toHaveText([
    /Isolate and drain.*Finished/,
    /Align the shaft.*Late.*2 days late/,
    /Inspect.*Running/,
    /Return to servicePlanned/,
  ]);

  await phone.getButton('Pump inspection').click();
  await expect(getFieldCard(phone, 'Is the seal tight?')).toBeVisible();
  await expect(phone.getText(/Read-only$/)).toBeVisible();
  await expect(phone.screen.getByRole('radio')).toHaveCount(0);
  await expect(phone.getButton('Submit')).toBeHidden();
});
