import { parseInvitees } from './parseInvitees';

const listInvitees = (text: string) =>
  parseInvitees(text).invitees.map(({ displayName, email }) => `${displayName} <${email}>`);

describe('parseInvitees', () => {
  it.each([
    ['one address a line', 'day.shift@plant.test\r\n\r\nnight.shift@plant.test\r\n'],
    ['addresses separated by commas', 'Day.Shift@Plant.test, night.shift@plant.test.'],
    ['addresses separated by spaces', 'day.shift@plant.test night.shift@plant.test'],
    [
      'a recipient field',
      '"Day Shift" <day.shift@plant.test>; Night Shift <night.shift@plant.test>',
    ],
    [
      'a numbered list',
      '1. Day Shift - day.shift@plant.test\n2. Night Shift (night.shift@plant.test)',
    ],
    [
      'mailto links',
      'day.shift@plant.test<mailto:day.shift@plant.test>\nmailto:night.shift@plant.test',
    ],
    [
      'spreadsheet rows under a header',
      'Prénom\tNom\tE-mail\nDay\tShift\tday.shift@plant.test\nNight\tShift\tnight.shift@plant.test',
    ],
    [
      'rows with further columns',
      'day.shift@plant.test;Day Shift;Utilities\nnight.shift@plant.test;Night Shift;Utilities',
    ],
  ])('reads %s', (_format, text) => {
    expect(listInvitees(text)).toEqual([
      'Day Shift <day.shift@plant.test>',
      'Night Shift <night.shift@plant.test>',
    ]);
  });

  it('prefers the pasted name to the one in the address', () => {
    expect(listInvitees('Équipe Nuit\tshift3@plant.test')).toEqual([
      'Équipe Nuit <shift3@plant.test>',
    ]);
  });

  it('reads a role column in French', () => {
    expect(parseInvitees('Shift Lead\tlead@plant.test\tChef d’équipe').invitees[0]?.role).toBe(
      'lead',
    );
  });

  it('takes no role from the name of a mailbox', () => {
    expect(parseInvitees('Admin <office@plant.test>').invitees[0]?.role).toBeUndefined();
  });

  it('counts a repeated address once', () => {
    expect(listInvitees('day@plant.test\nDAY@plant.test')).toEqual(['Day <day@plant.test>']);
  });

  it('reports each entry without a valid address', () => {
    expect(parseInvitees('day@plant.test, night@plant\nWeekend Shift').invalidEntries).toEqual([
      'night@plant',
      'Weekend Shift',
    ]);
  });
});
