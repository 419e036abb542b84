import {
  addDays,
  type ChangeOutcome,
  type Collection,
  COLLECTIONS,
  type Instant,
  isProjectMember,
  OFFLINE_GRACE_DAYS,
  type RecordSet,
  type RecordTypes,
  type User,
} from '@rondel/domain';
import { Emitter } from '@/utils/Emitter';
import { ProblemError } from './ProblemError';

/** A record's latest version. A deleted record keeps its entry as a tombstone. */
export interface FeedEntry<Name extends Collection = Collection> {
  collection: Name;
  record: RecordTypes[Name];
  version: number;
  isDeleted: boolean;
}

export interface StoredAuthSession {
  userId: string;
  refreshGeneration: number;
  refreshedAt: Instant;
  pushToken: string | null;
}

/** Values are replaced and never modified, so copying the maps makes a backup. */
export interface Tables {
  /** In version order. */
  entries: Map<string, FeedEntry>;
  outcomes: Map<string, ChangeOutcome>;
  cursors: Map<string, Record<string, number>>;
  media: Map<string, { projectId: string | null; content: Blob }>;
  authSessions: Map<string, StoredAuthSession>;
  /** The last time at which a user was known to be a member of a project. */
  membershipTimes: Map<string, Instant>;
}

type ProjectAccess = 'member' | 'upload_only' | 'denied' | 'not_found';

export function copyTables(tables?: Tables): Tables {
  return {
    entries: new Map(tables?.entries),
    outcomes: new Map(tables?.outcomes),
    cursors: new Map(tables?.cursors),
    media: new Map(tables?.media),
    authSessions: new Map(tables?.authSessions),
    membershipTimes: new Map(tables?.membershipTimes),
  };
}

function isLiveEntry<Name extends Collection>(
  entry: FeedEntry | undefined,
  collection: Name,
): entry is FeedEntry & FeedEntry<Name> {
  return entry?.collection === collection && !entry.isDeleted;
}

/** The data and the clock of one organisation. */
export class ServerStore {
  readonly writes = new Emitter<void>();
  tables = copyTables();
  clockOffsetMs = 0;
  private version = 0;

  getNow(): Instant {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  isPastGracePeriod(start: Instant): boolean {
    return addDays(start, OFFLINE_GRACE_DAYS) < this.getNow();
  }

  isPlanLapsed(): boolean {
    return this.listRecords('organisations').some(({ plan }) => plan === 'lapsed');
  }

  listRecords<Name extends Collection>(collection: Name): RecordTypes[Name][] {
    return [...this.tables.entries.values()]
      .filter(entry => isLiveEntry(entry, collection))
      .map(entry => entry.record);
  }

  findRecord<Name extends Collection>(collection: Name, id: string): RecordTypes[Name] | null {
    const entry = this.tables.entries.get(`${collection}:${id}`);
    return isLiveEntry(entry, collection) ? entry.record : null;
  }

  getRecord<Name extends Collection>(collection: Name, id: string): RecordTypes[Name] {
    const record = this.findRecord(collection, id);
    if (!record) {
      throw new ProblemError('not_found');
    }
    return record;
  }

  saveRecords(records: RecordSet): void {
    this.recordMemberships();
    for (const collection of COLLECTIONS) {
      for (const record of records[collection] ?? []) {
        this.saveEntry({ collection, record, isDeleted: false });
      }
    }
    this.writes.emit();
  }

  deleteRecord(collection: Collection, id: string): void {
    this.saveEntry({ collection, record: this.getRecord(collection, id), isDeleted: true });
    this.writes.emit();
  }

  listProjectIds(user: User): string[] {
    return this.listRecords('projects')
      .filter(project => isProjectMember(user, project))
      .map(project => project.id);
  }

  getProjectAccess(user: User, projectId: string): ProjectAccess {
    const project = this.findRecord('projects', projectId);
    if (!project) {
      return 'not_found';
    }
    if (isProjectMember(user, project)) {
      return 'member';
    }
    const lostAt = this.tables.membershipTimes.get(`${user.id}:${projectId}`);
    return lostAt && !this.isPastGracePeriod(lostAt) ? 'upload_only' : 'denied';
  }

  private saveEntry(entry: Omit<FeedEntry, 'version'>): void {
    const key = `${entry.collection}:${entry.record.id}`;
    this.version += 1;
    this.tables.entries.delete(key);
    this.tables.entries.set(key, { ...entry, version: this.version });
  }

  /** Runs before each write, so a membership that the write ends keeps the time of its loss. */
  private recordMemberships(): void {
    for (const user of this.listRecords('users')) {
      for (const projectId of this.listProjectIds(user)) {
        this.tables.membershipTimes.set(`${user.id}:${projectId}`, this.getNow());
      }
    }
  }
}
