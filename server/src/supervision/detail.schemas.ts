import { z } from 'zod';
import { idSchema, instantSchema } from '../http/primitives.js';
import { actionItemSchema } from '../records/action.schemas.js';
import { auditEventSchema } from '../records/activity.schemas.js';
import { roleSchema } from '../records/people.schemas.js';
import { projectSchema } from '../records/project.schemas.js';
import { recordSetSchema } from '../records/record-set.schemas.js';
import { submissionSchema } from '../records/submission.schemas.js';

const collections = recordSetSchema.required().shape;

const activityShape = {
  project: projectSchema,
  messages: collections.messages,
  auditEvents: collections.auditEvents,
  equipment: collections.equipment,
};

export const formDetailSchema = z
  .object({
    ...activityShape,
    submission: submissionSchema,
    submissions: collections.submissions.describe('The whole tree that contains `submission`.'),
    templates: collections.templates,
    signatures: collections.signatures,
    actions: collections.actions,
    corrections: z.array(submissionSchema.pick({ id: true, status: true, correctionReason: true })),
    contentHash: z.string().nullable(),
  })
  .meta({ id: 'FormDetail' });
export type FormDetail = z.infer<typeof formDetailSchema>;

export const actionDetailSchema = z
  .object({ ...activityShape, action: actionItemSchema })
  .meta({ id: 'ActionDetail' });
export type ActionDetail = z.infer<typeof actionDetailSchema>;

const memberWorkloadSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    role: roleSchema,
    draftCount: z.int(),
    openActionCount: z.int(),
    lastSyncAt: instantSchema.nullable(),
  })
  .meta({ id: 'MemberWorkload' });

export const projectActivitySchema = z
  .object({
    members: z.array(memberWorkloadSchema),
    recentEvents: z.array(z.object({ event: auditEventSchema, subject: z.string() })),
  })
  .meta({ id: 'ProjectActivity' });
export type ProjectActivity = z.infer<typeof projectActivitySchema>;
