import type { Answers, TemplateContent } from '@rondel/domain';
import { buildRule, buildSignedFormInputs, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import type { TestOrganisation } from './TestOrganisation';

/** Creates a team whose operator signs forms through the API, for tests of the console alone. */
export async function createApiTeam(
  organisation: TestOrganisation,
  template: TemplateContent = buildTemplateContent({ rules: [buildRule()] }),
) {
  const team = await organisation.createTeam(template);
  const operatorApi = await organisation.signInToApi(team.operator);

  /** Returns the form's id. */
  async function signForm(answers: Answers) {
    const form = { id: randomUUID(), projectId: team.project.id, templateId: team.templateId };
    await operatorApi.pushChanges(buildSignedFormInputs(form, answers));
    return form.id;
  }

  return { ...team, operatorApi, signForm };
}
