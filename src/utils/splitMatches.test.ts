import { splitMatches } from './splitMatches';

function markMatches(text: string, terms: string[]) {
  return splitMatches(text, terms)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitMatches', () => {
  it('matches regardless of case and accents', () => {
    expect(markMatches('Contrôle vanne', ['controle'])).toBe('[Contrôle] vanne');
  });

  it('stays aligned after a ligature', () => {
    expect(markMatches('Manœuvre vanne 2', ['vanne'])).toBe('Manœuvre [vanne] 2');
  });

  it('keeps a combining accent with its letter', () => {
    expect(markMatches('Cle\u0301 plate', ['cle'])).toBe('[Cle\u0301] plate');
  });

  it('joins overlapping matches', () => {
    expect(markMatches('Valve check', ['val', 'lve'])).toBe('[Valve] check');
  });
});
