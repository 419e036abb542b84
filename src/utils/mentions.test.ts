import { completeMention, listMentionCandidates, listMentionedUserIds } from './mentions';

const members = [
  { id: 'lead', displayName: 'Shift Lead' },
  { id: 'lead2', displayName: 'Shift Lead (nights)' },
  { id: 'electrician', displayName: 'Électricien' },
];
const listCandidateIds = (text: string) => listMentionCandidates(text, members).map(({ id }) => id);

it.each([
  ['everyone after a lone @', 'Ask @', ['lead', 'lead2', 'electrician']],
  ['by any word of the name', '@lea', ['lead', 'lead2']],
  ['without accents', '@elec', ['electrician']],
  ['nobody inside an email address', 'Write to stores@', []],
])('suggests %s', (_name, text, expectedIds) => {
  expect(listCandidateIds(text)).toEqual(expectedIds);
});

it('replaces the typed part of a mention with the whole name', () => {
  expect(completeMention('Ask @sh', 'Shift Lead')).toBe('Ask @Shift Lead ');
});

it('mentions only the longest of two overlapping names', () => {
  expect(listMentionedUserIds('@Shift Lead (nights), please check', members)).toEqual(['lead2']);
});

it('does not mention a name that is only the start of a word', () => {
  expect(listMentionedUserIds('@Shift Leaders meet at six', members)).toEqual([]);
});
