import type { CalendarDate, Instant } from '../time.ts';

/** Totals over a project's whole history, so a phone needs no old record to show progress. */
export interface ProjectTotals {
  /** Top-level forms that are not archived. */
  formCount: number;
  formProgressSum: number;
  actionCount: number;
  /** Actions that are done or verified. */
  completedActionCount: number;
}

export interface Project extends ProjectTotals {
  id: string;
  name: string;
  site: string;
  groupIds: string[];
  /** The templates that members can start. */
  templateIds: string[];
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** An IANA name. */
  timeZone: string;
}

export interface Favourite {
  id: string;
  userId: string;
  projectId: string;
  isFavourite: boolean;
  updatedAt: Instant;
}

export interface ExecutionStep {
  id: string;
  projectId: string;
  title: string;
  plannedAt: Instant;
  startedAt: Instant | null;
  actualAt: Instant | null;
  linkedSubmissionId: string | null;
}

export interface Equipment {
  id: string;
  projectId: string;
  tag: string;
  name: string;
  location: string;
  /** Retired equipment stays on its records and can no longer be chosen. */
  isRetired: boolean;
}

/** A project document at its current revision. */
export interface ProjectDocument {
  id: string;
  projectId: string;
  title: string;
  revision: number;
  mediaId: string;
  contentType: string;
  byteCount: number;
  publishedAt: Instant;
}

export const RECEIPT_TARGET_TYPES = ['document', 'template'] as const;

/** Records that a user opened one revision of a document or one version of a template. */
export interface ReadReceipt {
  id: string;
  userId: string;
  projectId: string;
  targetType: (typeof RECEIPT_TARGET_TYPES)[number];
  targetId: string;
  revision: number;
  openedAt: Instant;
}
