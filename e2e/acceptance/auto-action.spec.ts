import { buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, getFieldCard, signForm } from '../support/formScreens';
import { openProject, startForm } from '../support/projectScreens';
import { listServerActions } from '../support/serverRecords';

test('gives the action for a No to the least loaded operator, due in three days', async ({
  organisation,
  openPhone,
}) => {
  const rule = buildRule({ value: 'no', dueDays: 3, assigneeRole: 'operator' });
  const { operator, lead, group, project } = await organisation.createTeam(
    buildTemplateContent({ rules: [rule] }),
  );
  await organisation.inviteUser('operator', 'Night Operator', { groupIds: [group.id] });
  const payload = {
    title: 'Grease the bearings',
    assigneeId: operator.id,
    dueAt: '2030-01-01T00:00:00.000Z',
    sourceSubmissionId: null,
    sourceFieldId: null,
    equipmentId: null,
  };
  const leadApi = await organisation.signInToApi(lead);
  await leadApi.pushChanges([
    { type: 'action.create', projectId: project.id, entityId: randomUUID(), payload },
  ]);
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);

  await chooseAnswer(phone, 'Is the seal tight?', 'No');
  await expect(getFieldCard(phone, 'Is the seal tight?')).toContainText(
    'Signing creates an action: Replace the seal, due in 3 days',
  );
  await signForm(phone);

  await expect(phone.getText('1 action created')).toBeVisible();
  await expect(phone.getButton(/Replace the seal/)).toContainText('Night Operator');
  await expect
    .poll(() => listServerActions(project.id))
    .toEqual([
      { title: 'Replace the seal', assigneeName: 'Night Operator', hoursAfterSigning: 72 },
    ]);
});
