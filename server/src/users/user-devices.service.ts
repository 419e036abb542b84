import { Injectable } from '@nestjs/common';
import { addDays, OFFLINE_GRACE_DAYS } from '@rondel/domain';
import { and, desc, eq, gte, isNull, type SQL } from 'drizzle-orm';
import type { Caller } from '../auth/access.js';
import { Database } from '../database/database.js';
import { requireRow } from '../database/queries.js';
import { authSessions } from '../database/schema/auth.js';
import { readRecord } from '../records/record-reader.js';
import { StreamWriter } from '../streams/stream-writer.js';
import type { DeviceParams, UserDevice } from './users.schemas.js';

function isSignedIn(orgId: string, userId: string): SQL | undefined {
  return and(
    eq(authSessions.orgId, orgId),
    eq(authSessions.userId, userId),
    isNull(authSessions.revokedAt),
    gte(authSessions.refreshedAt, addDays(new Date().toISOString(), -OFFLINE_GRACE_DAYS)),
  );
}

/** A device is an auth session that is neither revoked nor expired. */
@Injectable()
export class UserDevicesService {
  constructor(
    private readonly database: Database,
    private readonly streams: StreamWriter,
  ) {}

  async listDevices(caller: Caller, userId: string): Promise<UserDevice[]> {
    const rows = await this.database.db
      .select()
      .from(authSessions)
      .where(isSignedIn(caller.orgId, userId))
      .orderBy(desc(authSessions.createdAt));
    return rows.map(row => ({ ...row, isCurrent: row.id === caller.authSessionId }));
  }

  revokeDevice(caller: Caller, { id: userId, authSessionId }: DeviceParams): Promise<void> {
    return this.streams.writeOrganisation(caller.orgId, async stream => {
      const { deviceName } = await stream.db
        .update(authSessions)
        .set({ revokedAt: stream.receivedAt, pushToken: null })
        .where(and(eq(authSessions.id, authSessionId), isSignedIn(caller.orgId, userId)))
        .returning()
        .then(requireRow);
      const { displayName } = await readRecord(stream.db, 'users', userId);
      stream.appendAdministrativeEvent(caller, {
        entityType: 'device',
        entityId: authSessionId,
        entityName: deviceName ? `${displayName} (${deviceName})` : displayName,
        kind: 'revoked',
      });
    });
  }
}
