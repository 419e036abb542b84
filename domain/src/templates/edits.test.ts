import type { TemplateContent } from '../records/template.ts';
import { buildField, buildRule, buildTemplateContent } from '../testing/index.ts';
import {
  addPhotoFollowUp,
  changeFieldTypes,
  duplicateField,
  insertField,
  removeFields,
  renameOption,
  shiftField,
} from './edits.ts';
import { listFields } from './fields.ts';
import { setFailingValues, setFailureRules } from './rule-edits.ts';

const twoSections = buildTemplateContent({
  sections: [
    { id: 'first', title: 'First', fields: [buildField({ id: 'a' }), buildField({ id: 'b' })] },
    { id: 'second', title: 'Second', fields: [buildField({ id: 'c' })] },
  ],
});
const withRule = buildTemplateContent({ rules: [buildRule()] });

function formatOrder({ sections }: TemplateContent) {
  return sections.map(({ fields }) => fields.map(field => field.id).join('')).join('|');
}

describe('reordering', () => {
  it.each([
    ['a', 1, 'ba|c'],
    ['b', -1, 'ba|c'],
    ['b', 1, 'a|bc'],
    ['c', -1, 'abc|'],
    ['a', -1, 'ab|c'],
    ['c', 1, 'ab|c'],
  ] as const)('shifts %s by %d to give %s', (id, offset, expected) => {
    expect(formatOrder(shiftField(twoSections, buildField({ id }), offset))).toBe(expected);
  });

  it('keeps the order when a field is dropped in the gap after itself', () => {
    const template = insertField(twoSections, buildField({ id: 'a' }), {
      sectionId: 'first',
      index: 1,
    });

    expect(formatOrder(template)).toBe('ab|c');
  });
});

describe('field edits', () => {
  it('requires a follow-up photo on the failing answer', () => {
    const field = buildField({ failingValue: 'yes' });

    const template = addPhotoFollowUp(buildTemplateContent({ fields: [field] }), field, {
      id: 'photo',
      label: 'Photo',
    });

    expect(listFields(template)[1]).toMatchObject({
      type: 'photo',
      required: true,
      visibleIf: { fieldId: 'seal', value: 'yes' },
    });
  });

  it('copies the rules of a duplicated field', () => {
    expect(duplicateField(withRule, buildField(), 'copy').rules).toMatchObject([
      { fieldId: 'seal' },
      { id: 'copy-0', fieldId: 'copy' },
    ]);
  });

  it('removes the rules of a removed field', () => {
    expect(removeFields(withRule, ['seal']).rules).toEqual([]);
  });

  it('removes the conditions on a removed field', () => {
    const template = addPhotoFollowUp(withRule, buildField(), { id: 'photo', label: 'Photo' });

    expect(listFields(removeFields(template, ['seal']))).toEqual([
      { id: 'photo', label: 'Photo', type: 'photo', required: true },
    ]);
  });

  it('drops the bounds of a number that becomes text', () => {
    const template = buildTemplateContent({ fields: [buildField({ type: 'number', max: 5 })] });

    expect(listFields(changeFieldTypes(template, ['seal'], 'text'))).toEqual([
      buildField({ type: 'text' }),
    ]);
  });

  it('renames an option in the rule that names it', () => {
    const template = buildTemplateContent({
      fields: [buildField({ type: 'choice', options: ['Low', 'High'] })],
      rules: [buildRule({ value: 'Low' })],
    });

    expect(renameOption(template, 'seal', 0, 'Empty').rules).toMatchObject([{ value: 'Empty' }]);
  });

  it('keeps a rule on an option that is erased and typed again', () => {
    const template = buildTemplateContent({
      fields: [buildField({ type: 'choice', options: ['Low', 'High'] })],
      rules: [buildRule({ value: 'Low' })],
    });

    const retyped = renameOption(renameOption(template, 'seal', 0, ''), 'seal', 0, 'E');

    expect(retyped.rules).toMatchObject([{ value: 'E' }]);
  });

  it('does not move a rule to another option that is a prefix of the typed text', () => {
    const template = buildTemplateContent({
      fields: [buildField({ type: 'choice', options: ['OK', 'O'] })],
      rules: [buildRule({ value: 'O' })],
    });

    const retyped = renameOption(renameOption(template, 'seal', 1, 'OK'), 'seal', 1, 'OK but worn');

    expect(retyped.rules).toMatchObject([{ value: 'O' }]);
  });
});

describe('rule edits', () => {
  const settings = { titlePrefix: 'Fix:', dueDays: 1, assigneeRole: 'lead' } as const;

  it('moves a rule with the failing answer', () => {
    expect(setFailingValues(withRule, ['seal'], 'yes').rules).toMatchObject([{ value: 'yes' }]);
  });

  it('replaces the rule on the failing answer', () => {
    expect(setFailureRules(withRule, ['seal'], settings).rules).toMatchObject([
      { value: 'no', actionTitle: 'Fix: Is the seal tight?', dueDays: 1, assigneeRole: 'lead' },
    ]);
  });

  it('gives no rule to a field that cannot fail', () => {
    const template = buildTemplateContent({ fields: [buildField({ failingValue: 'none' })] });

    expect(setFailureRules(template, ['seal'], settings).rules).toEqual([]);
  });
});
