import { Injectable } from '@nestjs/common';
import type { ExecutionStep } from '@rondel/domain';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import type { ProjectRecordParams } from '../http/primitives.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { readTrackedSteps } from './execution-step-queries.js';
import {
  deleteExecutionStep,
  insertExecutionStep,
  updateExecutionStep,
} from './execution-step-writes.js';
import type { ExecutionStepInput, TrackedStep } from './execution-steps.schemas.js';

@Injectable()
export class ExecutionStepsService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  listSteps(orgId: string, projectId: string): Promise<TrackedStep[]> {
    return readTrackedSteps(this.database.db, orgId, projectId, new Date().toISOString());
  }

  createStep(
    actor: TenantActor,
    projectId: string,
    input: ExecutionStepInput,
  ): Promise<ExecutionStep> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      insertExecutionStep(stream, actor, input),
    );
  }

  updateStep(
    actor: TenantActor,
    { projectId, id }: ProjectRecordParams,
    input: ExecutionStepInput,
  ): Promise<ExecutionStep> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      updateExecutionStep(stream, actor, id, input),
    );
  }

  deleteStep(actor: TenantActor, { projectId, id }: ProjectRecordParams): Promise<void> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      deleteExecutionStep(stream, actor, id),
    );
  }
}
