import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ControlPlanStep } from '../../control-plans/control-plans.schemas.js';
import { instant, NOW } from '../columns.js';
import { referenceOrganisation } from './organisations.js';

export const controlPlans = pgTable(
  'control_plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: referenceOrganisation(),
    name: text().notNull(),
    steps: jsonb().$type<ControlPlanStep[]>().notNull(),
    /** Incremented by every save, for optimistic locking. */
    revision: integer().notNull().default(1),
    updatedAt: instant().notNull().default(NOW),
  },
  table => [index().on(table.orgId)],
);
