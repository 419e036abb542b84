import type { AuditKind, TemplateContent } from '@rondel/domain';
import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { createTeam } from './createTeam';

/** Returns a team whose operator has synced an empty draft. Answering `seal` with No raises an action. */
export async function openDraft(overrides: Partial<TemplateContent> = {}) {
  const fields = [
    buildField({ id: 'seal', type: 'ternary', required: false }),
    buildField({ id: 'pressure', type: 'number', required: false }),
    buildField({ id: 'note', type: 'text', required: false }),
    buildField({ id: 'photos', type: 'photo', required: false }),
  ];
  const team = createTeam(buildTemplateContent({ fields, rules: [buildRule()], ...overrides }));
  const phone = await team.openPhone(team.operator);
  const form = await phone.createForm(team);
  await phone.syncNow();
  const { store } = team.server;
  return {
    team,
    phone,
    form,
    store,
    getServerForm: () => store.getRecord('submissions', form.id),
    listServerHistory: (kind: AuditKind) =>
      store
        .listRecords('auditEvents')
        .filter(event => event.kind === kind)
        .flatMap(event => event.changes),
  };
}
