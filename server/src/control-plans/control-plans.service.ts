import { Injectable } from '@nestjs/common';
import { type AuditKind, listPropertyChanges, type ValueChange } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { assertRevision } from '../database/revisions.js';
import { controlPlans } from '../database/schema/control-plans.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import type { AdministrativeEvent } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { assertValidSteps, readControlPlan } from './control-plan-queries.js';
import type {
  ControlPlan,
  ControlPlanInput,
  ControlPlanQuery,
  ControlPlanUpdate,
} from './control-plans.schemas.js';

function buildPlanEvent(
  { id, name }: ControlPlan,
  kind: AuditKind,
  changes: ValueChange[] = [],
): AdministrativeEvent {
  return { entityType: 'control_plan', entityId: id, entityName: name, kind, changes };
}

@Injectable()
export class ControlPlansService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  async listPlans(orgId: string, query: ControlPlanQuery): Promise<Page<ControlPlan>> {
    const { db } = this.database;
    const isListed = and(
      eq(controlPlans.orgId, orgId),
      containsText([controlPlans.name], query.search),
    );
    const items = await db
      .select()
      .from(controlPlans)
      .where(isListed)
      .orderBy(buildOrder(controlPlans[query.sort], query), controlPlans.id)
      .limit(query.pageSize)
      .offset(getPageOffset(query));
    return { items, totalCount: await db.$count(controlPlans, isListed) };
  }

  getPlan(orgId: string, planId: string): Promise<ControlPlan> {
    return readControlPlan(this.database.db, orgId, planId);
  }

  createPlan(actor: TenantActor, input: ControlPlanInput): Promise<ControlPlan> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      await assertValidSteps(stream, input.steps);
      const plan = await stream.db
        .insert(controlPlans)
        .values({ ...input, orgId: actor.orgId })
        .returning()
        .then(requireRow);
      stream.appendAdministrativeEvent(actor, buildPlanEvent(plan, 'created'));
      return plan;
    });
  }

  updatePlan(
    actor: TenantActor,
    planId: string,
    { name, steps, revision }: ControlPlanUpdate,
  ): Promise<ControlPlan> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const previous = await readControlPlan(stream.db, actor.orgId, planId);
      assertRevision(previous, revision);
      await assertValidSteps(stream, steps);
      const plan = {
        id: planId,
        name,
        steps,
        revision: revision + 1,
        updatedAt: stream.receivedAt,
      };
      await stream.db.update(controlPlans).set(plan).where(eq(controlPlans.id, planId));
      const changes = listPropertyChanges(previous, plan, ['name', 'revision']);
      stream.appendAdministrativeEvent(actor, buildPlanEvent(plan, 'updated', changes));
      return plan;
    });
  }

  deletePlan(actor: TenantActor, planId: string): Promise<void> {
    return this.streams.writeOrganisation(actor.orgId, async stream => {
      const plan = await readControlPlan(stream.db, actor.orgId, planId);
      await stream.db.delete(controlPlans).where(eq(controlPlans.id, planId));
      stream.appendAdministrativeEvent(actor, buildPlanEvent(plan, 'deleted'));
    });
  }
}
