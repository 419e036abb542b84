import { deriveNestedSubmissionId } from '@rondel/domain';
import {
  buildAnswerInput,
  buildCreateInput,
  buildField,
  buildSignInput,
  buildTemplateContent,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { deriveId } from '../../src/utils/deriveId';
import { expect, test } from '../support/fixtures';
import { getFormCards, searchForms } from '../support/projectScreens';
import type { TestOrganisation } from '../support/TestOrganisation';

/** Signs a "Pump inspection" that nests a signed "Valve check", and returns the team's operator. */
async function createSignedNestedForm(organisation: TestOrganisation) {
  const valveTemplateId = await organisation.admin.publishTemplate(
    buildTemplateContent({ name: 'Valve check', isNestedOnly: true }),
  );
  const fields = [buildField({ id: 'valve', type: 'nested', nestedTemplateId: valveTemplateId })];
  const { operator, lead, project, templateId } = await organisation.createTeam(
    buildTemplateContent({ fields }),
  );
  const projectId = project.id;
  const parent = { id: randomUUID(), projectId, templateId };
  const payload = { parentSubmissionId: parent.id, parentFieldId: 'valve', itemKey: '' };
  const child = { ...parent, id: deriveNestedSubmissionId(deriveId, payload) };
  const childSignatureId = randomUUID();
  const author = await organisation.signInToApi(lead);
  await author.pushChanges([
    buildCreateInput(parent, { nestedVersions: { [valveTemplateId]: 1 } }),
    { type: 'submission.create_nested', projectId, entityId: child.id, payload },
    buildAnswerInput(child, { seal: 'yes' }),
    { ...buildSignInput(child, { seal: 'yes' }), clientId: childSignatureId },
    buildSignInput(parent, {}, { nestedSignatureIds: [childSignatureId] }),
  ]);
  return operator;
}

test('searching "valve" offline finds the nested form, with a notice', async ({
  organisation,
  openPhone,
}) => {
  const phone = await openPhone(await createSignedNestedForm(organisation));
  await phone.setSwitch('Offline', true);
  await phone.openTab('Search');

  await searchForms(phone, 'valve');

  await expect(getFormCards(phone)).toHaveText([/Valve check.*In Pump inspection/]);
  await expect(
    phone.getText('You are offline. Only the forms on this phone are searched.'),
  ).toBeVisible();
});
