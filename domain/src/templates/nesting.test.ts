import { buildField, buildTemplate } from '../testing/index.ts';
import { findNestingProblem, freezeNestedVersions } from './nesting.ts';

const buildGraph = (edges: Record<string, string[]>) => new Map(Object.entries(edges));

describe('findNestingProblem', () => {
  it('accepts three levels that share a template', () => {
    expect(findNestingProblem(buildGraph({ a: ['b', 'c'], b: ['c'] }), 'a')).toBeNull();
  });

  it('names the path of an indirect cycle', () => {
    expect(findNestingProblem(buildGraph({ a: ['b'], b: ['a'] }), 'b')).toEqual({
      code: 'nesting_cycle',
      path: ['b', 'a', 'b'],
    });
  });

  it('counts the levels above the edited template', () => {
    expect(findNestingProblem(buildGraph({ a: ['b'], b: ['c'], c: ['d'] }), 'c')).toEqual({
      code: 'nesting_too_deep',
      path: ['a', 'b', 'c', 'd'],
    });
  });
});

describe('freezeNestedVersions', () => {
  it('takes the latest version at every level', () => {
    const buildParent = (nestedTemplateId: string, version: number) =>
      buildTemplate({ version, fields: [buildField({ type: 'nested', nestedTemplateId })] });
    const latestVersions = new Map([
      ['valve', buildParent('seal', 2)],
      ['seal', buildTemplate({ version: 5 })],
    ]);

    expect(freezeNestedVersions(buildParent('valve', 1), latestVersions)).toEqual({
      valve: 2,
      seal: 5,
    });
  });
});
