import type { Instant } from '@rondel/domain';
import type { ApiUser } from '../support/ApiUser';
import type { TEST_LOGINS } from '../testLogins';
import type { FormWriter } from './FormWriter';
import type { ProjectPlan, TemplateName } from './plant';

export interface SeedContext {
  users: Record<keyof typeof TEST_LOGINS, ApiUser>;
  templateIds: Record<TemplateName, string>;
  forms: FormWriter;
  now: Instant;
}

export interface SeededProject {
  id: string;
  plan: ProjectPlan;
  equipmentIds: string[];
}
