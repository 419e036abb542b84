import type { Member } from '../index.ts';
import { selectAssignee } from './assignment.ts';

const MEMBERS: Member[] = [
  { id: 'operator2', role: 'operator' },
  { id: 'operator1', role: 'operator' },
  { id: 'lead', role: 'lead' },
];

describe('selectAssignee', () => {
  it('chooses the member of the role with the fewest open actions', () => {
    expect(
      selectAssignee(
        MEMBERS,
        'operator',
        new Map([
          ['operator1', 2],
          ['operator2', 1],
        ]),
      ),
    ).toBe('operator2');
  });

  it('breaks a tie by the lowest user id', () => {
    expect(selectAssignee(MEMBERS, 'operator', new Map())).toBe('operator1');
  });

  it('returns null when no member has the role', () => {
    expect(selectAssignee(MEMBERS, 'admin', new Map())).toBeNull();
  });
});
