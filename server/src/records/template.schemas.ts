import {
  type ActionRule,
  type Condition,
  CONDITION_OPERATORS,
  FAILING_VALUES,
  type Field,
  FIELD_TYPES,
  listFields,
  MAX_DUE_DAYS,
  MAX_FIELDS_PER_TEMPLATE,
  MAX_NAME_LENGTH,
  MAX_OPTION_COUNT,
  MAX_SECTION_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UNIT_LENGTH,
  type Section,
  type TemplateContent,
  type TemplateVersion,
} from '@rondel/domain';
import { z } from 'zod';
import {
  buildTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionSchema,
} from '../http/primitives.js';
import { roleSchema } from './people.schemas.js';

const RESERVED_IDS = [...Object.getOwnPropertyNames(Object.prototype), 'prototype'];

/** The id of a field, section or rule. Field ids are object keys, so `constructor` is refused. */
export const shortIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine(id => !RESERVED_IDS.includes(id), 'The id is reserved');

const conditionSchema = z
  .object({
    fieldId: shortIdSchema,
    condition: z.enum(CONDITION_OPERATORS),
    value: buildTextSchema(MAX_TEXT_LENGTH),
  })
  .meta({ id: 'Condition' }) satisfies z.ZodType<Condition>;

export const fieldSchema = z
  .object({
    id: shortIdSchema,
    label: buildTextSchema(MAX_TEXT_LENGTH),
    type: z.enum(FIELD_TYPES),
    required: z.boolean(),
    helpText: buildTextSchema(MAX_TEXT_LENGTH).optional(),
    visibleIf: conditionSchema.optional(),
    options: z.array(buildTextSchema(MAX_NAME_LENGTH)).max(MAX_OPTION_COUNT).optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    unit: buildTextSchema(MAX_UNIT_LENGTH).optional(),
    failingValue: z.enum(FAILING_VALUES).optional(),
    nestedTemplateId: idSchema.optional(),
    isRepeating: z.boolean().optional(),
  })
  .meta({ id: 'Field' }) satisfies z.ZodType<Field>;

const sectionSchema = z
  .object({
    id: shortIdSchema,
    title: buildTextSchema(MAX_NAME_LENGTH),
    visibleIf: conditionSchema.optional(),
    fields: z.array(fieldSchema).max(MAX_FIELDS_PER_TEMPLATE),
  })
  .meta({ id: 'Section' }) satisfies z.ZodType<Section>;

const actionRuleSchema = z
  .object({
    id: shortIdSchema,
    ...conditionSchema.shape,
    actionTitle: buildTextSchema(MAX_NAME_LENGTH),
    dueDays: z.int().min(0).max(MAX_DUE_DAYS),
    assigneeRole: roleSchema,
  })
  .meta({ id: 'ActionRule' }) satisfies z.ZodType<ActionRule>;

const templateContentShape = {
  name: nameSchema,
  sections: z.array(sectionSchema).max(MAX_SECTION_COUNT),
  rules: z.array(actionRuleSchema).max(2 * MAX_FIELDS_PER_TEMPLATE),
  requiresCountersign: z.boolean(),
  isNestedOnly: z.boolean(),
};

export const templateContentSchema = z
  .object(templateContentShape)
  .refine(content => listFields(content).length <= MAX_FIELDS_PER_TEMPLATE, {
    path: ['sections'],
    message: `Expected at most ${MAX_FIELDS_PER_TEMPLATE} fields`,
  })
  .meta({ id: 'TemplateContent' }) satisfies z.ZodType<TemplateContent>;

export const templateVersionSchema = z
  .object({
    id: z.string(),
    templateId: idSchema,
    version: versionSchema,
    ...templateContentShape,
    publishedAt: instantSchema,
  })
  .meta({ id: 'TemplateVersion' }) satisfies z.ZodType<TemplateVersion>;
