import type { ActionItem, ActionStatus, ChangePayloads } from '../../index.ts';
import { buildAction, buildPhoto } from '../../testing/index.ts';
import {
  API_KEY,
  buildInput,
  LEAD,
  OPERATOR,
  TEAMMATE,
  TestProject,
} from '../../testing/test-project.ts';

const createProject = (action: Partial<ActionItem>) =>
  new TestProject({ actions: [buildAction(action)] });

function buildTransition(
  status: ActionStatus,
  overrides: Partial<ChangePayloads['action.transition']> = {},
) {
  const payload = {
    status,
    comment: 'Seal replaced',
    photo: null,
    doneChangeId: null,
    ...overrides,
  };
  return buildInput('action.transition', 'action', payload);
}

describe('action.transition', () => {
  it.each([
    ['open', 'in_progress', 'the assignee', 'applied', OPERATOR],
    ['open', 'in_progress', 'another operator', 'forbidden', TEAMMATE],
    ['open', 'done', 'the assignee', 'invalid_transition', OPERATOR],
    ['in_progress', 'done', 'a lead', 'applied', LEAD],
    ['in_progress', 'verified', 'a lead', 'invalid_transition', LEAD],
    ['done', 'verified', 'a lead', 'applied', LEAD],
    ['done', 'verified', 'the assignee', 'forbidden', OPERATOR],
    ['done', 'verified', 'an API key', 'forbidden', API_KEY],
    ['done', 'reopened', 'the assignee', 'forbidden', OPERATOR],
    ['reopened', 'in_progress', 'the assignee', 'applied', OPERATOR],
    ['verified', 'reopened', 'a lead', 'invalid_transition', LEAD],
  ] as const)('from %s to %s by %s ends as %s', (status, nextStatus, _name, outcome, actor) => {
    expect(createProject({ status }).applyChanges(actor, buildTransition(nextStatus))).toBe(
      outcome,
    );
  });

  it('accepts work from the signer when the server chose another assignee', () => {
    const project = createProject({ createdBy: 'teammate' });

    expect(project.applyChanges(TEAMMATE, buildTransition('in_progress'))).toBe('applied');
  });

  it('asks the leads to verify a done action', () => {
    const project = createProject({ status: 'in_progress' });

    project.applyChanges(OPERATOR, buildTransition('done'));

    expect(project.listRecipientIds('verification_requested')).toEqual(['lead']);
  });

  it('counts a done action as completed', () => {
    const project = createProject({ status: 'in_progress' });

    project.applyChanges(OPERATOR, buildTransition('done'));

    expect(project.listRecords('projects')).toMatchObject([{ completedActionCount: 1 }]);
  });

  it('records why an action was reopened', () => {
    const project = createProject({ status: 'done' });

    project.applyChanges(LEAD, buildTransition('reopened', { comment: 'Still leaking' }));

    expect(project.listEvents('status_changed')).toMatchObject([{ note: 'Still leaking' }]);
  });

  it('notifies the assignee of a reopened action', () => {
    const project = createProject({ status: 'done' });

    project.applyChanges(LEAD, buildTransition('reopened', { comment: 'Still leaking' }));

    expect(project.listRecipientIds('action_reopened')).toEqual(['operator']);
  });

  it.each([
    ['in_progress', 'done'],
    ['done', 'reopened'],
  ] as const)('requires a comment from %s to %s', (status, nextStatus) => {
    const transition = buildTransition(nextStatus, { comment: ' ' });

    expect(createProject({ status }).applyChanges(LEAD, transition)).toBe('reason_required');
  });

  it('accepts a photo without a comment for a done action', () => {
    const transition = buildTransition('done', { comment: null, photo: buildPhoto('seal') });

    expect(createProject({ status: 'in_progress' }).applyChanges(OPERATOR, transition)).toBe(
      'applied',
    );
  });

  it('does not verify work that the lead has not seen', () => {
    const project = createProject({ status: 'done', doneChangeId: 'second' });

    expect(project.applyChanges(LEAD, buildTransition('verified', { doneChangeId: 'first' }))).toBe(
      'action_changed',
    );
  });

  it('keeps the comment of a rejected transition', () => {
    const project = createProject({ status: 'verified' });

    project.applyChanges(OPERATOR, buildTransition('done'));

    expect(project.listRecords('messages')).toMatchObject([{ text: 'Seal replaced' }]);
  });

  it('accepts the current status without a History entry', () => {
    const project = createProject({ status: 'in_progress' });

    expect(project.applyChanges(OPERATOR, buildTransition('in_progress'))).toBe('applied');
    expect(project.listEvents('status_changed')).toEqual([]);
  });
});
