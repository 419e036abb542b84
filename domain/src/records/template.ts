import type { Instant } from '../time.ts';
import type { Role } from './people.ts';

export const FIELD_TYPES = [
  'text',
  'number',
  'ternary',
  'choice',
  'date',
  'photo',
  'nested',
  'signature',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const TERNARY_VALUES = ['yes', 'no', 'na'] as const;
export type TernaryValue = (typeof TERNARY_VALUES)[number];

export const FAILING_VALUES = ['no', 'yes', 'none'] as const;
export type FailingValue = (typeof FAILING_VALUES)[number];

export const CONDITION_OPERATORS = ['equals', 'below', 'above'] as const;
export type ConditionOperator = (typeof CONDITION_OPERATORS)[number];

export interface Condition {
  fieldId: string;
  condition: ConditionOperator;
  value: string;
}

export interface Field {
  /** Short, and stable across template versions. */
  id: string;
  label: string;
  type: FieldType;
  required: boolean;
  helpText?: string;
  /** Must name an earlier field. */
  visibleIf?: Condition;
  /** Choice fields. */
  options?: string[];
  /** Number fields. */
  min?: number;
  max?: number;
  unit?: string;
  /** Ternary fields. Defaults to `no`. */
  failingValue?: FailingValue;
  /** Nested fields. */
  nestedTemplateId?: string;
  isRepeating?: boolean;
}

export interface Section {
  id: string;
  title: string;
  /** Must name a field of an earlier section. */
  visibleIf?: Condition;
  fields: Field[];
}

export interface ActionRule extends Condition {
  id: string;
  actionTitle: string;
  dueDays: number;
  assigneeRole: Role;
}

/** The part of a template that the builder edits. */
export interface TemplateContent {
  name: string;
  sections: Section[];
  rules: ActionRule[];
  requiresCountersign: boolean;
  isNestedOnly: boolean;
}

/** One published, immutable version of a template. */
export interface TemplateVersion extends TemplateContent {
  /** `getTemplateVersionId(templateId, version)`. */
  id: string;
  templateId: string;
  version: number;
  publishedAt: Instant;
}
