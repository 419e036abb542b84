import type { Answers, Field, Submission } from '../index.ts';
import { buildField, buildSubmission, buildTemplate } from '../testing/index.ts';
import { listIncompleteFields } from './validation.ts';

function listReasons(field: Partial<Field>, answers: Answers, items: Partial<Submission>[] = []) {
  const template = buildTemplate({ fields: [buildField({ id: 'field', ...field })] });
  const children = items.map(item => buildSubmission({ parentFieldId: 'field', ...item }));
  return listIncompleteFields({ template, answers, children }).map(({ reason }) => reason);
}

describe('listIncompleteFields', () => {
  it('lists a required field without an answer', () => {
    expect(listReasons({ required: true }, {})).toEqual(['required']);
  });

  it('lists an invalid answer to an optional field', () => {
    expect(listReasons({ type: 'number', required: false, max: 10 }, { field: 11 })).toEqual([
      'above_max',
    ]);
  });

  it('lists a required nested field whose only item was discarded', () => {
    expect(listReasons({ type: 'nested' }, {}, [{ status: 'archived' }])).toEqual(['required']);
  });

  it('lists a nested form that awaits its countersignature', () => {
    expect(listReasons({ type: 'nested' }, {}, [{ status: 'submitted' }])).toEqual([
      'nested_unsigned',
    ]);
  });

  it('lists an optional nested draft that has an answer', () => {
    expect(
      listReasons({ type: 'nested', required: false }, {}, [{ answers: { seal: 'no' } }]),
    ).toEqual(['nested_unsigned']);
  });

  it('accepts an optional nested draft without answers', () => {
    expect(listReasons({ type: 'nested', required: false }, {}, [{ answers: {} }])).toEqual([]);
  });
});
