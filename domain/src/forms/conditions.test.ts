import { buildField, buildTemplate } from '../testing/index.ts';
import { listVisibleFields, listVisibleSections, matchesCondition } from './conditions.ts';

const buildEqualsNo = (fieldId: string) => ({ fieldId, condition: 'equals', value: 'no' }) as const;

describe('matchesCondition', () => {
  it.each([
    ['ternary', 'no', 'equals', 'no', true],
    ['ternary', 'yes', 'equals', 'no', false],
    ['ternary', 'na', 'equals', 'na', false],
    ['number', 4.9, 'below', '5', true],
    ['number', 5, 'below', '5', false],
    ['number', 5, 'above', '5', false],
    ['number', 10, 'above', '9,5', true],
    ['number', null, 'below', '5', false],
    ['text', ' Fuité ', 'equals', 'fuite', true],
    ['text', 'a', 'below', 'b', false],
    ['date', '2027-01-07', 'below', '2027-01-08', true],
  ] as const)('for the %s answer %j, "%s %s" is %s', (type, answer, condition, value, isMatch) => {
    expect(
      matchesCondition({ fieldId: 'seal', condition, value }, buildField({ type }), answer),
    ).toBe(isMatch);
  });
});

describe('visibility', () => {
  const fields = [
    buildField({ id: 'seal' }),
    buildField({ id: 'gasket', visibleIf: buildEqualsNo('seal') }),
    buildField({ id: 'bolts', visibleIf: buildEqualsNo('gasket') }),
  ];

  it('shows each field whose condition matches', () => {
    expect(listVisibleFields(buildTemplate({ fields }), { seal: 'no', gasket: 'no' })).toHaveLength(
      3,
    );
  });

  it('ignores the answer that a hidden field still holds', () => {
    expect(
      listVisibleFields(buildTemplate({ fields }), { seal: 'yes', gasket: 'no' }),
    ).toMatchObject([{ id: 'seal' }]);
  });

  it('hides a section whose condition does not match', () => {
    const sections = [
      { id: 'checks', title: 'Checks', fields: [buildField()] },
      {
        id: 'repair',
        title: 'Repair',
        fields: [buildField({ id: 'bolts' })],
        visibleIf: buildEqualsNo('seal'),
      },
    ];

    expect(listVisibleSections(buildTemplate({ sections }), {})).toMatchObject([{ id: 'checks' }]);
  });
});
