import { buildAnswerInput, buildSubmission } from '../testing/index.ts';
import { buildChange } from './change.ts';
import { correctClockSkew } from './clock-skew.ts';

const buildTime = (time: string) => `2027-01-08T${time}:00.000Z`;

describe('correctClockSkew, for a push received at 09:00', () => {
  it.each([
    ['keeps a past time', '08:00', '12:00', '08:00'],
    ['keeps the age of a future time', '11:30', '12:00', '08:30'],
    ['limits a time after sentAt to the time of receipt', '13:00', '12:00', '09:00'],
  ])('%s', (_name, stampedTime, sentTime, expectedTime) => {
    const editedAt = buildTime(stampedTime);
    const change = buildChange(
      buildAnswerInput(buildSubmission(), { seal: 'no' }, { editedAt }),
      'change',
      editedAt,
    );

    expect(correctClockSkew(change, buildTime(sentTime), buildTime('09:00'))).toMatchObject({
      updatedAt: buildTime(expectedTime),
      payload: { edits: [{ editedAt: buildTime(expectedTime) }] },
    });
  });
});
