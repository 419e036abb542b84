import { HttpStatus, Injectable } from '@nestjs/common';
import type { Collection, ProjectChangeInput } from '@rondel/domain';
import type { ApiKeyCaller } from '../../auth/access.js';
import { ChangeService } from '../../changes/change.service.js';
import { Database } from '../../database/database.js';
import { ApiError, buildFieldError } from '../../http/api-error.js';
import type { Stream } from '../../streams/stream.js';
import { type LockProject, StreamWriter } from '../../streams/stream-writer.js';
import { PROJECTS } from '../projects/project-resource.js';
import { findRecordId, saveExternalId } from './external-ids.js';
import { writeOnce, type WriteRequest, type WriteResponse } from './idempotency.js';
import {
  canAccessResource,
  readResource,
  type Resource,
  type ResourceDefinition,
} from './resource-definition.js';

interface WriteContext {
  stream: Stream;
  actor: ApiKeyCaller;
}

export interface ProjectWriteContext extends WriteContext {
  applyChanges: (inputs: ProjectChangeInput[]) => Promise<unknown>;
}

export interface OrganisationWriteContext extends WriteContext {
  lockProject: LockProject;
}

type AnyWriteContext = ProjectWriteContext | OrganisationWriteContext;
type InProject = { projectId: string };
type WithExternalId = { externalId?: string };

/** How the API changes one kind of record. */
export interface ResourceUpdater<Context, Item extends Resource, Update> {
  definition: ResourceDefinition<Item> & { collection: Exclude<Collection, 'auditEvents'> };
  updateRecord: (context: Context, current: Item, update: Update) => Promise<void>;
}

export interface ResourceWrites<Context, Item extends Resource, Input> extends ResourceUpdater<
  Context,
  Item,
  Partial<Input>
> {
  /** Returns the new record's id. */
  createRecord: (context: Context, input: Input) => Promise<string>;
}

async function updateResource<Context extends AnyWriteContext, Item extends Resource, Update>(
  context: Context,
  { definition, updateRecord }: ResourceUpdater<Context, Item, Update>,
  id: string,
  update: Update & WithExternalId,
): Promise<WriteResponse> {
  const { stream, actor } = context;
  const { collection } = definition;
  await updateRecord(context, await readResource(stream.db, actor, definition, id), update);
  if (update.externalId && (await saveExternalId(stream, collection, id, update.externalId))) {
    // The change feed must report the new `externalId`. A project is published on its own stream.
    const recordStream =
      collection === 'projects' && 'lockProject' in context
        ? await context.lockProject(id)
        : stream;
    const isRetentionOwner = collection === 'submissions' || collection === 'actions';
    recordStream.publishRecord(collection, { id, ownerId: isRetentionOwner ? id : undefined });
  }
  return { status: HttpStatus.OK, body: await readResource(stream.db, actor, definition, id) };
}

async function upsertResource<Context extends AnyWriteContext, Item extends Resource, Input>(
  context: Context,
  writes: ResourceWrites<Context, Item, Input>,
  input: Input & WithExternalId,
): Promise<WriteResponse> {
  const { stream, actor } = context;
  const { definition } = writes;
  const { externalId } = input;
  const existingId = externalId && (await findRecordId(stream, definition.collection, externalId));
  if (existingId) {
    return updateResource<Context, Item, Partial<Input>>(context, writes, existingId, input);
  }
  const id = await writes.createRecord(context, input);
  if (externalId) {
    await saveExternalId(stream, definition.collection, id, externalId);
  }
  return { status: HttpStatus.CREATED, body: await readResource(stream.db, actor, definition, id) };
}

/** Runs each API write in one transaction with its `externalId` and its `Idempotency-Key`. */
@Injectable()
export class ResourceWriter {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
    private readonly changeService: ChangeService,
  ) {}

  async upsertInProject<Item extends Resource, Input extends InProject & WithExternalId>(
    request: WriteRequest,
    writes: ResourceWrites<ProjectWriteContext, Item, Input>,
    input: Input,
  ): Promise<WriteResponse> {
    const { projectId } = input;
    if (!(await canAccessResource(this.database.db, request.apiKey, PROJECTS, projectId))) {
      throw buildFieldError(
        'projectId',
        'unknown_reference',
        `projectId=${projectId} is not one of the API key's projects`,
      );
    }
    return this.writeProject(request, projectId, context => upsertResource(context, writes, input));
  }

  async updateInProject<Item extends Resource & InProject, Update>(
    request: WriteRequest,
    updater: ResourceUpdater<ProjectWriteContext, Item, Update>,
    id: string,
    update: NoInfer<Update> & WithExternalId,
  ): Promise<WriteResponse> {
    const { projectId } = await readResource(
      this.database.db,
      request.apiKey,
      updater.definition,
      id,
    );
    return this.writeProject(request, projectId, context =>
      updateResource(context, updater, id, update),
    );
  }

  upsertInOrganisation<Item extends Resource, Input extends WithExternalId>(
    request: WriteRequest,
    writes: ResourceWrites<OrganisationWriteContext, Item, Input>,
    input: Input,
  ): Promise<WriteResponse> {
    return this.writeOrganisation(request, context => upsertResource(context, writes, input));
  }

  updateInOrganisation<Item extends Resource, Update>(
    request: WriteRequest,
    updater: ResourceUpdater<OrganisationWriteContext, Item, Update>,
    id: string,
    update: NoInfer<Update> & WithExternalId,
  ): Promise<WriteResponse> {
    return this.writeOrganisation(request, context => updateResource(context, updater, id, update));
  }

  private writeProject(
    request: WriteRequest,
    projectId: string,
    write: (context: ProjectWriteContext) => Promise<WriteResponse>,
  ): Promise<WriteResponse> {
    const actor = request.apiKey;
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      writeOnce(stream, request, () =>
        write({
          stream,
          actor,
          applyChanges: inputs => this.changeService.applyAtomically(stream, actor, inputs),
        }),
      ),
    );
  }

  private async writeOrganisation(
    request: WriteRequest,
    write: (context: OrganisationWriteContext) => Promise<WriteResponse>,
  ): Promise<WriteResponse> {
    const actor = request.apiKey;
    // Users and project settings decide who has access, also beyond the key's projects.
    if (actor.projectIds !== null) {
      throw new ApiError('forbidden', {
        detail: 'An API key that is limited to projects cannot write users or projects',
      });
    }
    return this.streams.writeOrganisation(actor.orgId, (stream, lockProject) =>
      writeOnce(stream, request, () => write({ stream, actor, lockProject })),
    );
  }
}
