import { buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import { chooseAnswer, countersignForm, getFormStatus, signForm } from '../support/formScreens';
import { openForm, openProject, startForm } from '../support/projectScreens';
import { listServerForms } from '../support/serverRecords';

test('signs a form only once a lead has countersigned it', async ({ organisation, openPhone }) => {
  const { operator, lead, project } = await organisation.createTeam(
    buildTemplateContent({ requiresCountersign: true }),
  );
  const operatorPhone = await openPhone(operator);
  await openProject(operatorPhone);
  await startForm(operatorPhone);
  await chooseAnswer(operatorPhone, 'Is the seal tight?', 'Yes');

  await signForm(operatorPhone);
  await operatorPhone.getButton('View form').click();
  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'submitted' }]);
  await expect(operatorPhone.getText(/await a team lead’s countersignature/)).toBeVisible();
  await expect(operatorPhone.getButton('Countersign')).toBeHidden();

  const leadPhone = await openPhone(lead);
  await openProject(leadPhone);
  await openForm(leadPhone);
  await countersignForm(leadPhone);

  await expect.poll(() => listServerForms(project.id)).toMatchObject([{ status: 'signed' }]);
  await expect(getFormStatus(operatorPhone)).toContainText('Signed');
  await expect(operatorPhone.getText('Countersigned by Shift Lead')).toBeVisible();
  await expect(operatorPhone.screen.getByRole('radio')).toHaveCount(0);
});
