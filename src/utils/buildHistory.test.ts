import type { AuditEvent } from '@rondel/domain';
import { buildField, buildSubmission, buildTemplate } from '@rondel/domain/testing';
import { buildHistory } from './buildHistory';

const records = {
  templates: [
    buildTemplate({ fields: [buildField({ id: 'valves', type: 'nested', isRepeating: true })] }),
    buildTemplate({ templateId: 'valve', name: 'Valve check' }),
  ],
  submissions: [
    buildSubmission(),
    buildSubmission({
      id: 'item',
      templateId: 'valve',
      parentSubmissionId: 'form',
      parentFieldId: 'valves',
      itemKey: 'a',
    }),
  ],
};

/** Returns an edit whose id and new value are both `time`. */
function buildEdit(time: string, overrides: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: time,
    projectId: 'project',
    entityType: 'submission',
    entityId: 'form',
    kind: 'answers_changed',
    changes: [{ field: 'note', oldValue: null, newValue: time }],
    note: null,
    userId: 'operator',
    apiKeyId: null,
    actorName: 'Day Operator',
    isAfterAccessLoss: false,
    at: `2027-01-08T${time}.000Z`,
    ...overrides,
  };
}

function listEntryValues(auditEvents: AuditEvent[], unsyncedEventIds: string[] = []) {
  const history = buildHistory({ ...records, auditEvents }, 'form', unsyncedEventIds);
  return history?.entries.map(({ event }) => event.changes.map(change => change.newValue));
}

it('groups the edits of each minute, newest minute first', () => {
  const events = [buildEdit('09:00:05'), buildEdit('09:01:00'), buildEdit('09:00:40')];

  expect(listEntryValues(events)).toEqual([['09:01:00'], ['09:00:05', '09:00:40']]);
});

it('keeps the edits of two people apart', () => {
  const events = [buildEdit('09:00:05'), buildEdit('09:00:40', { userId: 'lead' })];

  expect(listEntryValues(events)).toEqual([['09:00:40'], ['09:00:05']]);
});

it('keeps an unsynced edit apart from a synced one', () => {
  const events = [buildEdit('09:00:05'), buildEdit('09:00:40')];

  expect(listEntryValues(events, ['09:00:40'])).toEqual([['09:00:40'], ['09:00:05']]);
});

it('names the nested item that an event is about', () => {
  const auditEvents = [buildEdit('09:00:05', { entityId: 'item' })];

  expect(buildHistory({ ...records, auditEvents }, 'form', [])?.entries).toMatchObject([
    { nestedTitle: 'Valve check 1' },
  ]);
});

it('leaves the events of the parent out of a nested form', () => {
  const auditEvents = [buildEdit('09:00:05')];

  expect(buildHistory({ ...records, auditEvents }, 'item', [])?.entries).toEqual([]);
});
