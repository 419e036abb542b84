import { FIELD_TYPES, type SourceAnswer } from '@rondel/domain';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database.js';
import { actions } from '../../database/schema/actions.js';
import { idSchema } from '../../http/primitives.js';
import { actionItemSchema } from '../../records/action.schemas.js';
import { actionFilterSchema } from '../../supervision/filter.schemas.js';
import { resourceQuerySchema, resourceShape } from '../common/common.schemas.js';
import { selectExternalId } from '../common/external-ids.js';
import type { ResourceDefinition } from '../common/resource-definition.js';
import { answerContentShape, buildAnswerContent } from '../forms/answer-content.js';

export const actionResourceSchema = z
  .object({
    ...resourceShape,
    ...actionItemSchema.omit({
      sourceSubmissionId: true,
      sourceFieldId: true,
      sourceAnswer: true,
      doneChangeId: true,
    }).shape,
    formId: idSchema.nullable().describe('The form that raised the action.'),
    fieldId: z.string().nullable(),
    answer: z
      .object({
        label: z.string(),
        type: z.enum(FIELD_TYPES),
        unit: z.string().nullable(),
        ...answerContentShape,
      })
      .nullable()
      .describe('The answer that raised the action.'),
  })
  .meta({ id: 'ActionResource' });
export type ActionResource = z.infer<typeof actionResourceSchema>;

export const actionQuerySchema = resourceQuerySchema.extend({
  ...actionFilterSchema.shape,
  formId: idSchema.optional(),
});
export type ActionQuery = z.infer<typeof actionQuerySchema>;

function buildAnswer({
  fieldLabel,
  fieldType,
  unit,
  value,
}: SourceAnswer): ActionResource['answer'] {
  return { label: fieldLabel, type: fieldType, unit, ...buildAnswerContent(value) };
}

async function readActions(db: Executor, ids: string[]): Promise<ActionResource[]> {
  const rows = await db
    .select({ action: actions, externalId: selectExternalId(actions, 'actions') })
    .from(actions)
    .where(inArray(actions.id, ids));
  return rows.map(({ action, externalId }) => ({
    ...action,
    externalId,
    formId: action.sourceSubmissionId,
    fieldId: action.sourceFieldId,
    answer: action.sourceAnswer && buildAnswer(action.sourceAnswer),
  }));
}

export const ACTIONS = {
  collection: 'actions',
  table: actions,
  sortColumns: [actions.createdAt],
  matchProjects: projectIds => inArray(actions.projectId, projectIds),
  readByIds: readActions,
} satisfies ResourceDefinition<ActionResource>;
