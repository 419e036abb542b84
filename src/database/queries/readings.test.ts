import type { Submission } from '@rondel/domain';
import { buildField, buildRule, buildSubmission, buildTemplate } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { listReadingSeries } from './readings';

const templates = ['°C', '°F'].map((unit, index) =>
  buildTemplate({
    version: index + 1,
    fields: [buildField({ id: 'temperature', type: 'number', unit })],
    rules: [buildRule({ fieldId: 'temperature', condition: 'above', value: '80,5' })],
  }),
);

function buildReading(day: number, temperature: number, overrides: Partial<Submission> = {}) {
  return buildSubmission({
    id: `day${day}`,
    status: 'signed',
    equipmentId: 'pump',
    signedAt: `2027-01-0${day}T00:00:00.000Z`,
    answers: { temperature },
    ...overrides,
  });
}

function readSeries(...submissions: Submission[]) {
  return readFromRecords({ templates, submissions }, db => listReadingSeries(db, 'pump'));
}

describe('listReadingSeries', () => {
  it('lists readings oldest first, including zero', async () => {
    expect(await readSeries(buildReading(2, 0), buildReading(1, 60))).toMatchObject([
      { readings: [{ value: 60 }, { value: 0 }] },
    ]);
  });

  it("marks a reading beyond a rule's limit as failing", async () => {
    expect(await readSeries(buildReading(1, 91))).toMatchObject([
      { limits: [80.5], readings: [{ isFailing: true }] },
    ]);
  });

  it('ignores drafts, archived forms and other equipment', async () => {
    const series = await readSeries(
      buildReading(1, 60, { status: 'draft' }),
      buildReading(2, 60, { status: 'archived' }),
      buildReading(3, 60, { equipmentId: 'boiler' }),
    );

    expect(series).toEqual([]);
  });

  it("shows a correction at its original's time", async () => {
    const series = await readSeries(
      buildReading(1, 610, { supersededById: 'day3' }),
      buildReading(2, 62),
      buildReading(3, 61, { correctsSubmissionId: 'day1' }),
    );

    expect(series).toMatchObject([{ readings: [{ value: 61 }, { value: 62 }] }]);
  });

  it('starts another series when the unit changes', async () => {
    const series = await readSeries(
      buildReading(1, 20),
      buildReading(2, 68, { templateVersion: 2 }),
    );

    expect(series.map(({ field }) => field.unit)).toEqual(['°F', '°C']);
  });
});
