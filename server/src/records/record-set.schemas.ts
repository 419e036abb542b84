import type { RecordSet } from '@rondel/domain';
import { z } from 'zod';
import { actionItemSchema } from './action.schemas.js';
import { auditEventSchema, messageSchema, notificationSchema } from './activity.schemas.js';
import { groupSchema, organisationSchema, userSchema } from './people.schemas.js';
import {
  equipmentSchema,
  executionStepSchema,
  favouriteSchema,
  projectDocumentSchema,
  projectSchema,
  readReceiptSchema,
} from './project.schemas.js';
import { signatureSchema, submissionSchema } from './submission.schemas.js';
import { templateVersionSchema } from './template.schemas.js';

export const recordSetSchema = z
  .object({
    organisations: z.array(organisationSchema),
    users: z.array(userSchema),
    groups: z.array(groupSchema),
    templates: z.array(templateVersionSchema),
    projects: z.array(projectSchema),
    equipment: z.array(equipmentSchema),
    documents: z.array(projectDocumentSchema),
    submissions: z.array(submissionSchema),
    signatures: z.array(signatureSchema),
    actions: z.array(actionItemSchema),
    executionSteps: z.array(executionStepSchema),
    messages: z.array(messageSchema),
    notifications: z.array(notificationSchema),
    favourites: z.array(favouriteSchema),
    readReceipts: z.array(readReceiptSchema),
    auditEvents: z.array(auditEventSchema),
  })
  .partial()
  .meta({ id: 'RecordSet' }) satisfies z.ZodType<RecordSet>;
