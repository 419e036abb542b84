import { Injectable } from '@nestjs/common';
import type { Equipment } from '@rondel/domain';
import { and, eq } from 'drizzle-orm';
import type { TenantActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { equipment } from '../database/schema/equipment.js';
import { buildOrder, containsText, getPageOffset, type Page } from '../http/pagination.js';
import type { ProjectRecordParams } from '../http/primitives.js';
import { recordColumns } from '../records/record-columns.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { importEquipment, insertEquipment, updateEquipment } from './equipment-writes.js';
import type {
  EquipmentImportResult,
  EquipmentInput,
  EquipmentQuery,
  EquipmentRow,
} from './equipment.schemas.js';

@Injectable()
export class EquipmentService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  async listEquipment(
    orgId: string,
    projectId: string,
    query: EquipmentQuery,
  ): Promise<Page<Equipment>> {
    const { db } = this.database;
    const isListed = and(
      eq(equipment.orgId, orgId),
      eq(equipment.projectId, projectId),
      containsText([equipment.tag, equipment.name, equipment.location], query.search),
      query.status ? eq(equipment.isRetired, query.status === 'retired') : undefined,
    );
    const items = await db
      .select(recordColumns.equipment)
      .from(equipment)
      .where(isListed)
      .orderBy(buildOrder(equipment[query.sort], query), equipment.tag)
      .limit(query.pageSize)
      .offset(getPageOffset(query));
    return { items, totalCount: await db.$count(equipment, isListed) };
  }

  createEquipment(
    actor: TenantActor,
    projectId: string,
    input: EquipmentInput,
  ): Promise<Equipment> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      insertEquipment(stream, actor, input),
    );
  }

  updateEquipment(
    actor: TenantActor,
    { projectId, id }: ProjectRecordParams,
    input: EquipmentInput,
  ): Promise<Equipment> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      updateEquipment(stream, actor, id, input),
    );
  }

  importEquipment(
    actor: TenantActor,
    projectId: string,
    rows: EquipmentRow[],
  ): Promise<EquipmentImportResult> {
    return this.streams.writeProject(actor.orgId, projectId, stream =>
      importEquipment(stream, actor, rows),
    );
  }
}
