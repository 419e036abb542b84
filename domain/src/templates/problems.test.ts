import type { ActionRule, Condition, Field } from '../records/template.ts';
import { buildField, buildRule, buildTemplateContent } from '../testing/index.ts';
import { listTemplateProblems } from './problems.ts';

const IF_SEAL_FAILS: Condition = { fieldId: 'seal', condition: 'equals', value: 'no' };

function listProblems(overrides: Parameters<typeof buildTemplateContent>[0]) {
  return listTemplateProblems(buildTemplateContent(overrides), new Set(['published']));
}

describe('listTemplateProblems', () => {
  it('refuses a template without fields', () => {
    expect(listProblems({ fields: [] })).toEqual([{ code: 'no_fields', path: 'sections' }]);
  });

  it.each<[string, Partial<Field>]>([
    ['blank_label', { label: ' ' }],
    ['no_options', { type: 'choice' }],
    ['blank_option', { type: 'choice', options: ['Low', ''] }],
    ['duplicate_option', { type: 'choice', options: ['Low', 'Low '] }],
    ['min_above_max', { type: 'number', min: 1, max: 0 }],
    ['no_nested_template', { type: 'nested' }],
    ['nested_template_unpublished', { type: 'nested', nestedTemplateId: 'draft' }],
  ])('points at the field with %s', (code, overrides) => {
    expect(listProblems({ fields: [buildField(overrides)] })).toEqual([
      { code, path: 'sections.0.fields.0', fieldId: 'seal' },
    ]);
  });

  it('points at the second of two fields with one id', () => {
    expect(listProblems({ fields: [buildField(), buildField()] })).toMatchObject([
      { code: 'duplicate_id', path: 'sections.0.fields.1' },
    ]);
  });

  it('points at the second of two rules with one id', () => {
    expect(listProblems({ rules: [buildRule(), buildRule()] })).toMatchObject([
      { code: 'duplicate_id', path: 'rules.1' },
    ]);
  });

  it('points at a section without a title', () => {
    const sections = [{ id: 'checks', title: '', fields: [buildField()] }];

    expect(listProblems({ sections })).toMatchObject([
      { code: 'blank_title', sectionId: 'checks' },
    ]);
  });

  it('refuses a condition on a later field', () => {
    const fields = [buildField({ id: 'photo', visibleIf: IF_SEAL_FAILS }), buildField()];

    expect(listProblems({ fields })).toMatchObject([
      { code: 'condition_not_on_earlier_field', fieldId: 'photo' },
    ]);
  });

  it('refuses a section that depends on its own field', () => {
    const sections = [
      { id: 'checks', title: 'Checks', visibleIf: IF_SEAL_FAILS, fields: [buildField()] },
    ];

    expect(listProblems({ sections })).toMatchObject([
      { code: 'condition_not_on_earlier_field', sectionId: 'checks' },
    ]);
  });

  it("refuses a condition that contradicts its section's", () => {
    const photo = buildField({ id: 'photo', visibleIf: { ...IF_SEAL_FAILS, value: 'yes' } });
    const sections = [
      { id: 'checks', title: 'Checks', fields: [buildField()] },
      { id: 'repair', title: 'Repair', visibleIf: IF_SEAL_FAILS, fields: [photo] },
    ];

    expect(listProblems({ sections })).toMatchObject([
      { code: 'condition_never_matches', fieldId: 'photo' },
    ]);
  });

  it('refuses a rule without an action title', () => {
    expect(listProblems({ rules: [buildRule({ actionTitle: '' })] })).toMatchObject([
      { code: 'blank_action_title' },
    ]);
  });

  it.each<[string, Partial<Field>, Partial<ActionRule>]>([
    ['on N/A', {}, { value: 'na' }],
    ['on a missing field', {}, { fieldId: 'removed' }],
    ['on a photo', { type: 'photo' }, {}],
    ['on a removed option', { type: 'choice', options: ['High'] }, { value: 'Low' }],
    ['that orders text', { type: 'text' }, { condition: 'above' }],
    ['above the maximum', { type: 'number', max: 80 }, { condition: 'above', value: '80' }],
    ['below the minimum', { type: 'number', min: 0 }, { condition: 'below', value: '0' }],
    ['with a word for a number', { type: 'number', min: 0 }, { value: 'hot' }],
    ['with an impossible date', { type: 'date' }, { value: '2027-02-30' }],
  ])('refuses a rule %s', (_description, field, rule) => {
    expect(listProblems({ fields: [buildField(field)], rules: [buildRule(rule)] })).toMatchObject([
      { code: 'rule_never_fires', ruleId: 'rule1' },
    ]);
  });

  it.each<[string, Partial<Field>, Partial<ActionRule>]>([
    ['on No', {}, {}],
    ['just under the maximum', { type: 'number', max: 80 }, { condition: 'above', value: '79,9' }],
    ['equal to a bound', { type: 'number', min: 0 }, { value: '0' }],
    ['before a date', { type: 'date' }, { condition: 'below', value: '2027-03-01' }],
  ])('accepts a rule %s', (_description, field, rule) => {
    expect(listProblems({ fields: [buildField(field)], rules: [buildRule(rule)] })).toEqual([]);
  });
});
