import { buildRule, buildSignedFormInputs, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import type { Phone } from './Phone';
import type { TestOrganisation } from './TestOrganisation';

/** Creates a team whose operator has the open action "Replace the seal", from a form that the lead signed. */
export async function createTeamWithAction(organisation: TestOrganisation) {
  const team = await organisation.createTeam(buildTemplateContent({ rules: [buildRule()] }));
  const leadApi = await organisation.signInToApi(team.lead);
  const form = { id: randomUUID(), projectId: team.project.id, templateId: team.templateId };
  const { records } = await leadApi.pushChanges(buildSignedFormInputs(form, { seal: 'no' }));
  return { ...team, leadApi, action: records.actions![0]! };
}

export async function openAction(phone: Phone, title: string) {
  await phone.openTab('Actions');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

export async function markActionDone(phone: Phone, comment: string) {
  await phone.getButton('Mark done').click();
  await phone.getInput('What was done?').fill(comment);
  await phone.getButton('Send for verification').click();
}

export async function openInbox(phone: Phone) {
  await phone.getButton(/^Notifications/).click();
}
