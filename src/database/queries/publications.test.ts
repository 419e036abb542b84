import type { ReadReceipt, RecordSet } from '@rondel/domain';
import { buildTemplate, TEST_TIME } from '@rondel/domain/testing';
import { readFromRecords } from '../../../test/support/readFromRecords';
import { listTemplateOptions } from './publications';

const VERSION_1_RECEIPT: ReadReceipt = {
  id: 'receipt',
  userId: 'operator',
  projectId: 'project',
  targetType: 'template',
  targetId: 'template',
  revision: 1,
  openedAt: TEST_TIME,
};

function readOptions(records: RecordSet) {
  return readFromRecords(records, db => listTemplateOptions(db, 'project'));
}

describe('listTemplateOptions', () => {
  it('does not mark an opened version as new', async () => {
    expect(await readOptions({ readReceipts: [VERSION_1_RECEIPT] })).toMatchObject([
      { isNew: false },
    ]);
  });

  it('offers a republished template once, as new', async () => {
    const templates = [buildTemplate(), buildTemplate({ version: 2 })];

    expect(await readOptions({ templates, readReceipts: [VERSION_1_RECEIPT] })).toMatchObject([
      { version: 2, isNew: true },
    ]);
  });

  it("leaves out nested-only templates and other projects' templates", async () => {
    const templates = [
      buildTemplate({ isNestedOnly: true }),
      buildTemplate({ templateId: 'other' }),
    ];

    expect(await readOptions({ templates })).toEqual([]);
  });
});
