import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, getFormProgress, signForm } from '../support/formScreens';
import { openProject, startForm } from '../support/projectScreens';
import { listServerActions, listServerForms } from '../support/serverRecords';

test('counts N/A as an answer and creates no action', async ({ organisation, openPhone }) => {
  const fields = [buildField(), buildField({ id: 'guard', label: 'Is the guard in place?' })];
  const { operator, project } = await organisation.createTeam(
    buildTemplateContent({ fields, rules: [buildRule()] }),
  );
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);

  await chooseAnswer(phone, 'Is the seal tight?', 'N/A');
  await expect(getFormProgress(phone)).toHaveText('1 of 2');
  await expect(getFormProgress(phone)).toHaveAttribute('aria-valuenow', '50');

  await chooseAnswer(phone, 'Is the guard in place?', 'Yes');
  await signForm(phone);
  await expect
    .poll(() => listServerForms(project.id))
    .toEqual([{ status: 'signed', answers: { seal: 'na', guard: 'yes' } }]);
  expect(await listServerActions(project.id)).toEqual([]);
});
