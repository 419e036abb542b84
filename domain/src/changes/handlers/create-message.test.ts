import type { MessageContent } from '../../index.ts';
import { buildPhoto } from '../../testing/index.ts';
import { buildInput, OPERATOR, TestProject } from '../../testing/test-project.ts';

function buildMessage(overrides: Partial<MessageContent>) {
  return buildInput('message.create', 'form', {
    targetType: 'submission',
    targetId: 'form',
    fieldId: null,
    text: 'Please check',
    photo: null,
    mentionedUserIds: [],
    ...overrides,
  });
}

describe('message.create', () => {
  it('stores a photo without text', () => {
    const project = new TestProject();

    project.applyChanges(OPERATOR, buildMessage({ text: '', photo: buildPhoto('photo') }));

    expect(project.listRecords('messages')).toMatchObject([
      { authorId: 'operator', photo: { mediaId: 'photo' } },
    ]);
  });

  it('notifies each mentioned member once, except the author', () => {
    const project = new TestProject();

    project.applyChanges(
      OPERATOR,
      buildMessage({ mentionedUserIds: ['lead', 'lead', 'operator', 'nonMember'] }),
    );

    expect(project.listRecipientIds('mention')).toEqual(['lead']);
  });

  it.each([
    ['an empty message', { text: ' ' }, 'invalid_change'],
    ['a field thread without a field', { targetType: 'field' }, 'invalid_change'],
    ['an unknown target', { targetId: 'unknown' }, 'record_not_found'],
  ] as const)('rejects %s', (_name, overrides, outcome) => {
    expect(new TestProject().applyChanges(OPERATOR, buildMessage(overrides))).toBe(outcome);
  });
});
