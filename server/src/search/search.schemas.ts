import type { SubmissionSummary } from '@rondel/domain';
import { z } from 'zod';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema, nameSchema } from '../http/primitives.js';
import { submissionSchema } from '../records/submission.schemas.js';

export const searchQuerySchema = pageQuerySchema.pick({ page: true, pageSize: true }).extend({
  text: nameSchema.describe(
    'Words of a template name or of equipment, or the start of a reference.',
  ),
  projectId: idSchema.optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const submissionSummarySchema = submissionSchema
  .pick({
    id: true,
    rootSubmissionId: true,
    status: true,
    progress: true,
    assigneeId: true,
    dueAt: true,
    signedBy: true,
    signedAt: true,
    correctsSubmissionId: true,
    supersededById: true,
    updatedAt: true,
  })
  .extend({
    projectName: z.string(),
    templateName: z.string(),
    parentTemplateName: z.string().nullable(),
    equipmentTag: z.string().nullable(),
    equipmentName: z.string().nullable(),
  }) satisfies z.ZodType<SubmissionSummary>;

export const searchResultsSchema = z
  .object({
    items: z
      .array(submissionSummarySchema)
      .describe('Most recently updated first. The last page has fewer than `pageSize` items.'),
  })
  .meta({ id: 'SearchResults' });
export type SearchResults = z.infer<typeof searchResultsSchema>;
