import { z } from 'zod';
import { dashboardQuerySchema } from '../dashboard/dashboard.schemas.js';
import { localeSchema } from '../records/people.schemas.js';

export const reportQuerySchema = z.object({ locale: localeSchema.optional() });
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const dashboardReportQuerySchema = dashboardQuerySchema.extend(reportQuerySchema.shape);
export type DashboardReportQuery = z.infer<typeof dashboardReportQuerySchema>;
