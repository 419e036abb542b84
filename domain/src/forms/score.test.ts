import { buildField, buildRule, buildTemplate } from '../testing/index.ts';
import { calculateComplianceScore, getCheckResult } from './score.ts';

describe('getCheckResult', () => {
  it.each([
    ['no', undefined, 'failed'],
    ['yes', undefined, 'passed'],
    ['na', undefined, null],
    ['yes', 'yes', 'failed'],
    ['no', 'none', null],
  ] as const)('for %s with failingValue %s is %s', (value, failingValue, expectedResult) => {
    expect(getCheckResult(buildTemplate(), buildField({ failingValue }), value)).toBe(
      expectedResult,
    );
  });

  it('fails a number that matches an action rule', () => {
    const template = buildTemplate({
      rules: [buildRule({ fieldId: 'pressure', condition: 'above', value: '8' })],
    });

    expect(getCheckResult(template, buildField({ id: 'pressure', type: 'number' }), 9)).toBe(
      'failed',
    );
  });
});

describe('calculateComplianceScore', () => {
  it('rounds down', () => {
    expect(calculateComplianceScore({ checkCount: 3, passedCheckCount: 2 })).toBe(66);
  });

  it('is null without an answered check', () => {
    expect(calculateComplianceScore({ checkCount: 0, passedCheckCount: 0 })).toBeNull();
  });
});
