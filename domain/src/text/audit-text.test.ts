import { formatAuditEvent, formatPropertyChange } from './audit-text.ts';

const formatters = {
  getUserName: (id: string) => `User ${id}`,
  getEquipmentName: (id: string) => `Equipment ${id}`,
  formatDateTime: (instant: string) => instant.slice(0, 10),
};

it('words the same kind differently for a form and an action', () => {
  expect(formatAuditEvent({ entityType: 'submission', kind: 'created', changes: [] }, 'en')).toBe(
    'Form created',
  );
  expect(formatAuditEvent({ entityType: 'action', kind: 'created', changes: [] }, 'en')).toBe(
    'Action raised',
  );
});

it('names a status change after its new status', () => {
  const changes = [{ field: 'status', oldValue: 'done', newValue: 'reopened' }];

  expect(formatAuditEvent({ entityType: 'action', kind: 'status_changed', changes }, 'fr')).toBe(
    'Action rouverte',
  );
});

it('replaces assignee ids with names', () => {
  const change = { field: 'assigneeId', oldValue: 'a', newValue: 'b' };

  expect(formatPropertyChange(change, 'en', formatters)).toEqual({
    label: 'Assignee',
    oldText: 'User a',
    newText: 'User b',
  });
});

it('words a cleared property as None', () => {
  const change = { field: 'dueAt', oldValue: '2027-01-08T09:00:00.000Z', newValue: null };

  expect(formatPropertyChange(change, 'en', formatters)).toEqual({
    label: 'Due',
    oldText: '2027-01-08',
    newText: 'None',
  });
});
