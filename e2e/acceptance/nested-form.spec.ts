import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import {
  chooseAnswer,
  getFieldCard,
  getFormProgress,
  openNestedForm,
  signForm,
} from '../support/formScreens';
import { openProject, startForm } from '../support/projectScreens';

test('counts a nested form only once it is signed', async ({ organisation, openPhone }) => {
  const nestedTemplateId = await organisation.admin.publishTemplate(
    buildTemplateContent({
      name: 'Valve check',
      isNestedOnly: true,
      fields: [buildField({ id: 'stem', label: 'Does the stem turn?' })],
    }),
  );
  const nestedField = buildField({
    id: 'valve',
    label: 'Discharge valve',
    type: 'nested',
    nestedTemplateId,
  });
  const { operator } = await organisation.createTeam(
    buildTemplateContent({ fields: [buildField(), nestedField] }),
  );
  const phone = await openPhone(operator);
  await openProject(phone);
  await startForm(phone);
  await chooseAnswer(phone, 'Is the seal tight?', 'Yes');

  await openNestedForm(phone, 'Discharge valve');
  await chooseAnswer(phone, 'Does the stem turn?', 'Yes');
  await phone.getButton('Pump inspection').click();

  await expect(getFieldCard(phone, 'Discharge valve')).toContainText('1 of 1 · not signed yet');
  await expect(getFormProgress(phone)).toHaveText('1 of 2');
  await phone.getButton('Submit').click();
  const incompleteList = phone.screen.getByRole('dialog', { name: '1 field to complete' });
  await incompleteList.getByRole('button', { name: /Discharge valve.*Not signed yet/ }).click();

  await openNestedForm(phone, 'Discharge valve');
  await signForm(phone);
  await phone.getButton('Done').click();
  await expect(getFormProgress(phone)).toHaveText('2 of 2');
});
