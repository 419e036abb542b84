import {
  buildDefaultCondition,
  formatAnswer,
  formatDecimal,
  hasFailingAnswer,
  type Condition,
  type FailingValue,
  type Field,
  type FieldType,
} from '@rondel/domain';
import type { ImportContext } from '../import-context.js';
import type { ColumnRole } from '../imports.schemas.js';
import { collapseWhitespace } from '../readers/source-sheet.js';
import type { SectionHeading, TemplateAssembler } from '../template-assembler.js';
import {
  isTernaryList,
  parseBoolean,
  parseFieldType,
  parseTernaryWord,
  normalizeKeyword,
} from '../vocabulary.js';
import { type ChecklistLine, getCell, getSetting } from './checklist-line.js';
import { type LabelHints, readLabelHints } from './label-hints.js';
import { readTolerance, type Tolerance, TOLERANCE_ROLES } from './read-tolerance.js';

/** In order of preference. The slash of `N/A` or `1/2`, and a decimal comma, do not separate. */
const OPTION_SEPARATORS = [/[\n|;☐]/, / \/ /, /,(?!\d)/, /(?<!\bN|\d)\//i, /,/];
const NUMBER_ROLES: ColumnRole[] = ['unit', ...TOLERANCE_ROLES];

const ROLES_BY_FIELD_TYPE: Partial<Record<FieldType, ColumnRole[]>> = {
  number: NUMBER_ROLES,
  ternary: ['failingValue'],
  choice: ['options', 'failingValue'],
};

function splitOptions(text: string): string[] {
  const separator = OPTION_SEPARATORS.find(pattern => pattern.test(text));
  const options = separator ? text.split(separator) : [text];
  return [...new Set(options.map(option => option.trim()))].filter(Boolean);
}

function inferType(line: ChecklistLine, hints: LabelHints, options: string[]): FieldType {
  if (options.length > 0) {
    return isTernaryList(options) ? 'ternary' : 'choice';
  }
  if (
    NUMBER_ROLES.some(role =>
      role === 'unit' ? getSetting(line, role) : /\d/.test(getCell(line, role)),
    )
  ) {
    return 'number';
  }
  const isReadingTable = line.roles.includes('reading') && !line.roles.includes('answer');
  return hints.type ?? (isReadingTable ? 'number' : 'ternary');
}

function readType(context: ImportContext, line: ChecklistLine): FieldType | undefined {
  const text = getSetting(line, 'type');
  const type = parseFieldType(text);
  if (text && !type) {
    context.addWarning('unknown_type', line.row, text);
  }
  return type;
}

function reportCell(context: ImportContext, line: ChecklistLine, role: ColumnRole): void {
  const heading = line.table?.header?.cells[line.roles.indexOf(role)];
  const text = getSetting(line, role);
  if (text) {
    context.addWarning('cell_ignored', line.row, heading ? `${heading}: ${text}` : text);
  }
}

function readRequired(context: ImportContext, line: ChecklistLine, hints: LabelHints): boolean {
  if (!line.roles.includes('required')) {
    return !hints.isOptional;
  }
  const isRequired = parseBoolean(getSetting(line, 'required'));
  if (isRequired === undefined) {
    reportCell(context, line, 'required');
  }
  return isRequired ?? true;
}

function readFailingValue(context: ImportContext, line: ChecklistLine): FailingValue | undefined {
  const text = getCell(line, 'failingValue');
  const value = parseTernaryWord(text);
  if (value === 'yes' || value === 'no') {
    return value;
  }
  if (/^(none|neither|aucune?)$/.test(normalizeKeyword(text))) {
    return 'none';
  }
  reportCell(context, line, 'failingValue');
  return undefined;
}

interface RuleInput {
  condition: Condition;
  actionTitle: string;
}

function listToleranceRules(
  context: ImportContext,
  field: Field,
  { lower, upper }: Tolerance,
): RuleInput[] {
  const limits = [
    { condition: 'below', symbol: '<', limit: lower },
    { condition: 'above', symbol: '>', limit: upper },
  ] as const;
  return limits.flatMap(({ condition, symbol, limit }) => {
    if (limit === undefined) {
      return [];
    }
    const limitText = formatAnswer(field, limit, context.options.locale);
    return {
      condition: { fieldId: field.id, condition, value: formatDecimal(limit, 'en') },
      actionTitle: `${context.titles.outOfTolerance} ${field.label} ${symbol} ${limitText}`,
    };
  });
}

/** A choice fails only through a rule, so its failing option gets one even without an action title. */
function listChoiceRules(context: ImportContext, line: ChecklistLine, field: Field): RuleInput[] {
  const text = getCell(line, 'failingValue').toLowerCase();
  const value = field.options?.find(option => option.toLowerCase() === text);
  if (!value) {
    reportCell(context, line, 'failingValue');
    return [];
  }
  return [
    {
      condition: { ...buildDefaultCondition(field), value },
      actionTitle: `${field.label} = ${value}`,
    },
  ];
}

function listRules(
  context: ImportContext,
  line: ChecklistLine,
  field: Field,
  tolerance: Tolerance,
): RuleInput[] {
  const actionTitle = collapseWhitespace(getSetting(line, 'actionTitle'));
  if (hasFailingAnswer(field) && actionTitle) {
    return [{ condition: buildDefaultCondition(field), actionTitle }];
  }
  const rules =
    field.type === 'choice'
      ? listChoiceRules(context, line, field)
      : listToleranceRules(context, field, tolerance);
  if (rules.length === 0) {
    reportCell(context, line, 'actionTitle');
  }
  return rules.map(rule => ({ ...rule, actionTitle: actionTitle || rule.actionTitle }));
}

/** Adds the field and the rules of `line`. A tolerance becomes rules and never input bounds. */
export function addQuestion(
  context: ImportContext,
  assembler: TemplateAssembler,
  heading: SectionHeading,
  line: ChecklistLine,
): void {
  const hints = readLabelHints(line.label);
  const options = splitOptions(getSetting(line, 'options'));
  const type = readType(context, line) ?? inferType(line, hints, options);
  const tolerance = type === 'number' ? readTolerance(context, line) : {};
  const field = assembler.addField(heading, line.row, {
    label: hints.label,
    type,
    required: readRequired(context, line, hints),
    helpText: getSetting(line, 'helpText'),
    options,
    unit:
      type === 'number' ? getSetting(line, 'unit') || (tolerance.unit ?? hints.unit) : undefined,
    failingValue: type === 'ternary' ? readFailingValue(context, line) : undefined,
  });
  for (const { condition, actionTitle } of listRules(context, line, field, tolerance)) {
    assembler.addRule(line.row, condition, actionTitle);
  }
  for (const role of new Set(Object.values(ROLES_BY_FIELD_TYPE).flat())) {
    const isImplied = role === 'options' && type === 'ternary' && isTernaryList(options);
    if (!ROLES_BY_FIELD_TYPE[type]?.includes(role) && !isImplied) {
      reportCell(context, line, role);
    }
  }
}
