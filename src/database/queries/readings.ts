import {
  getCheckResult,
  getFormVersionId,
  listFields,
  parseDecimal,
  type Field,
  type Instant,
  type Submission,
  type TemplateVersion,
} from '@rondel/domain';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../LocalDatabase';
import { submissions } from '../recordTables';
import { listRecordsById } from './records';

const MAX_CHARTED_FORM_COUNT = 100;

interface Reading {
  submissionId: string;
  value: number;
  takenAt: Instant;
  isFailing: boolean;
}

export interface ReadingSeries {
  key: string;
  /** From the template version of the newest reading, like `templateName` and `limits`. */
  field: Field;
  templateName: string;
  /** The thresholds of the field's `below` and `above` action rules. */
  limits: number[];
  /** Oldest first. */
  readings: Reading[];
}

const roots = alias(submissions, 'roots');
const originals = alias(submissions, 'originals');

/** Newest first. A correction replaces its original and keeps the original's time. */
function listSignedForms(
  db: Executor,
  equipmentId: string,
): Promise<{ submission: Submission; takenAt: Instant }[]> {
  const takenAt = sql<Instant>`coalesce(${originals.signedAt}, ${submissions.signedAt})`;
  return db
    .select({ submission: submissions.data, takenAt })
    .from(submissions)
    .innerJoin(roots, eq(roots.id, submissions.rootSubmissionId))
    .leftJoin(originals, eq(originals.id, submissions.correctsSubmissionId))
    .where(
      and(
        eq(submissions.equipmentId, equipmentId),
        inArray(submissions.status, ['submitted', 'signed']),
        inArray(roots.status, ['submitted', 'signed']),
        isNull(roots.supersededById),
      ),
    )
    .orderBy(desc(takenAt))
    .limit(MAX_CHARTED_FORM_COUNT);
}

function buildSeries(key: string, template: TemplateVersion, field: Field): ReadingSeries {
  const limits = template.rules
    .filter(rule => rule.fieldId === field.id && rule.condition !== 'equals')
    .flatMap(rule => parseDecimal(rule.value) ?? []);
  return { key, field, templateName: template.name, limits: [...new Set(limits)], readings: [] };
}

/** Returns one series for each number field that the equipment's signed forms answer. */
export async function listReadingSeries(
  db: Executor,
  equipmentId: string,
): Promise<ReadingSeries[]> {
  const forms = await listSignedForms(db, equipmentId);
  const templates = await listRecordsById(
    db,
    'templates',
    forms.map(form => getFormVersionId(form.submission)),
  );

  const seriesByKey = new Map<string, ReadingSeries>();
  for (const { submission, takenAt } of forms) {
    const template = templates.find(({ id }) => id === getFormVersionId(submission));
    if (!template) {
      continue;
    }
    for (const field of listFields(template)) {
      const value = submission.answers[field.id];
      if (typeof value === 'number') {
        // Values in different units do not share an axis.
        const key = `${template.templateId}:${field.id}:${field.unit ?? ''}`;
        const series = seriesByKey.get(key) ?? buildSeries(key, template, field);
        const isFailing = getCheckResult(template, field, value) === 'failed';
        series.readings.unshift({ submissionId: submission.id, value, takenAt, isFailing });
        seriesByKey.set(key, series);
      }
    }
  }
  return [...seriesByKey.values()];
}
