// What the server sends to the rendering worker. Everything here must survive structured cloning.
import type { Instant, Locale, Project } from '@rondel/domain';
import type { Dashboard, FailedCheckCount } from '../dashboard/dashboard.schemas.js';
import type { TrackedStep } from '../execution-steps/execution-steps.schemas.js';
import type { Page } from '../http/pagination.js';
import type { FormDetail } from '../supervision/detail.schemas.js';
import type { ActionRow, FormRow } from '../supervision/list.schemas.js';

export interface FormReportData {
  kind: 'form';
  timeZone: string;
  detail: FormDetail;
  /** Display names by user id. */
  userNames: Map<string, string>;
}

export interface ProjectReportData {
  kind: 'project';
  timeZone: string;
  project: Project;
  compliance: number | null;
  overdueActionCount: number;
  actionCounts: Dashboard['actionCounts'];
  failedChecks: FailedCheckCount[];
  steps: TrackedStep[];
  forms: Page<FormRow>;
  actions: Page<ActionRow>;
  chainHead: { sequence: number; hash: string };
}

export interface DashboardReportData {
  kind: 'dashboard';
  timeZone: string;
  dashboard: Dashboard;
  /** Undefined when the figures cover every project. */
  projectName?: string;
}

export type ReportData = FormReportData | ProjectReportData | DashboardReportData;

export interface Branding {
  name: string;
  logoMediaId: string | null;
  primaryColor: string;
  reportHeader: string;
  reportFooter: string;
}

export interface ReportImage {
  dataUrl: string;
  width: number;
  height: number;
}

/** By media id. Null marks a lost or corrupt file; a file that was never uploaded has no entry. */
export type ReportImages = Map<string, ReportImage | null>;

export interface ImageTask {
  /** Null when the media store cannot return the file. */
  content: Uint8Array | null;
  sha256: string;
}

export interface RenderTask {
  data: ReportData;
  branding: Branding;
  images: ReportImages;
  locale: Locale;
  generatedAt: Instant;
}
