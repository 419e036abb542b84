import { listTilesForRole } from './home-tiles.ts';

describe('listTilesForRole', () => {
  it("keeps the organisation's order for a lead", () => {
    expect(listTilesForRole(['to_verify', 'overdue'], 'lead')).toEqual(['to_verify', 'overdue']);
  });

  it("replaces the lead tiles with an operator's own actions, once", () => {
    expect(listTilesForRole(['to_verify', 'overdue', 'to_countersign'], 'operator')).toEqual([
      'my_actions',
      'overdue',
    ]);
  });

  it('keeps "my actions" in the position that the organisation gave it', () => {
    expect(listTilesForRole(['to_verify', 'overdue', 'my_actions'], 'operator')).toEqual([
      'overdue',
      'my_actions',
    ]);
  });
});
