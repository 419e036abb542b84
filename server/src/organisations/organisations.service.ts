import { Injectable } from '@nestjs/common';
import type { Locale, Plan } from '@rondel/domain';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { buildSystemActor } from '../auth/access.js';
import { Database } from '../database/database.js';
import { organisations } from '../database/schema/organisations.js';
import { streams } from '../database/schema/streams.js';
import { readRecord } from '../records/record-reader.js';
import { flushStreams, Stream } from '../streams/stream.js';
import { StreamWriter } from '../streams/stream-writer.js';
import { insertUser } from '../users/user-writes.js';

export interface OrganisationInput {
  name: string;
  adminEmail: string;
  adminName: string;
  locale: Locale;
}

/** The vendor's operations, called from the CLI. */
@Injectable()
export class OrganisationsService {
  constructor(
    private readonly database: Database,
    private readonly streamWriter: StreamWriter,
  ) {}

  /** Creates the organisation, invites its first administrator, and returns its id. */
  createOrganisation({ name, adminEmail, adminName, locale }: OrganisationInput): Promise<string> {
    const id = randomUUID();
    const actor = buildSystemActor(id);
    return this.database.runTransaction(async db => {
      await db.insert(organisations).values({ id, name });
      await db.insert(streams).values({ id, orgId: id });
      const stream = await Stream.acquireLock(db, id, id);
      stream.publishRecord('organisations', { id });
      stream.appendAdministrativeEvent(actor, {
        entityType: 'organisation',
        entityId: id,
        entityName: name,
        kind: 'created',
      });
      await insertUser(stream, actor, {
        email: adminEmail,
        displayName: adminName,
        role: 'admin',
        locale,
        groupIds: [],
      });
      await flushStreams(db, [stream]);
      return id;
    });
  }

  setPlan(orgId: string, plan: Plan): Promise<void> {
    return this.streamWriter.writeOrganisation(orgId, async stream => {
      const previous = await readRecord(stream.db, 'organisations', orgId);
      await stream.db.update(organisations).set({ plan }).where(eq(organisations.id, orgId));
      stream.publishRecord('organisations', { id: orgId });
      stream.appendAdministrativeEvent(buildSystemActor(orgId), {
        entityType: 'organisation',
        entityId: orgId,
        entityName: previous.name,
        kind: 'updated',
        changes: [{ field: 'plan', oldValue: previous.plan, newValue: plan }],
      });
    });
  }
}
