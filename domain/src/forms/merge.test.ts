import fc from 'fast-check';
import { buildPhoto, TEST_TIME } from '../testing/index.ts';
import { addMilliseconds } from '../time.ts';
import { getPhotos } from './answers.ts';
import { appendEdit, type FieldEdit, mergeEdit, type StampedAnswer } from './merge.ts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

function buildEdit(
  editId: string,
  offsetMs: number,
  value: FieldEdit['value'],
  overrides: Partial<FieldEdit> = {},
): FieldEdit {
  const editedAt = addMilliseconds(TEST_TIME, offsetMs);
  return { fieldId: 'field', value, editId, editedAt, baseEditId: null, ...overrides };
}

function mergeEdits(edits: FieldEdit[]) {
  let stored: StampedAnswer = { value: null, stamp: undefined };
  const losingValues = [];
  for (const edit of edits) {
    const { value, stamp, loser } = mergeEdit(stored, edit, 'author');
    stored = { value, stamp };
    if (loser) {
      losingValues.push(loser.value);
    }
  }
  return { value: stored.value, losingValues };
}

/** Concurrent edits with few distinct times, so that ties are common, in two orders. */
function generateEditOrders(generateValue: fc.Arbitrary<FieldEdit['value']>) {
  return fc
    .array(fc.tuple(fc.nat(3), generateValue), { minLength: 1, maxLength: 6 })
    .map(rows => rows.map(([offsetMs, value], index) => buildEdit(`edit${index}`, offsetMs, value)))
    .chain(edits =>
      fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })),
    );
}

const buildPhotos = (...mediaIds: string[]) => mediaIds.map(buildPhoto);

describe('mergeEdit', () => {
  const editOrders = generateEditOrders(fc.constantFrom('yes', 'no', 'na', null));

  it('reaches the same value in any order of arrival', () => {
    const property = fc.property(editOrders, ([edits, shuffledEdits]) => {
      expect(mergeEdits(shuffledEdits).value).toEqual(mergeEdits(edits).value);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every concurrent value, as the winner or as a loser', () => {
    const property = fc.property(editOrders, ([edits]) => {
      const { value, losingValues } = mergeEdits(edits);
      expect(new Set([value, ...losingValues])).toEqual(new Set(edits.map(edit => edit.value)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('lets the later edit win when it arrives first', () => {
    expect(mergeEdits([buildEdit('a', 2, 7), buildEdit('b', 1, 5)])).toEqual({
      value: 7,
      losingValues: [5],
    });
  });

  it('reports no conflict for equal values', () => {
    expect(mergeEdits([buildEdit('a', 1, 5), buildEdit('b', 2, 5)]).losingValues).toEqual([]);
  });

  it('applies an edit of the current value whatever its time', () => {
    const edits = [buildEdit('a', 9, 5), buildEdit('b', 1, 6, { baseEditId: 'a' })];

    expect(mergeEdits(edits)).toEqual({ value: 6, losingValues: [] });
  });

  it("does not let that edit's slow clock make an older edit win", () => {
    const edits = [
      buildEdit('a', 9, 5),
      buildEdit('b', 1, 6, { baseEditId: 'a' }),
      buildEdit('c', 4, 7),
    ];

    expect(mergeEdits(edits).value).toBe(6);
  });
});

describe('mergeEdit for photos', () => {
  it('keeps the first ten added photos and reports the rest as losers', () => {
    const photoLists = fc.array(fc.noBias(fc.uuid()).map(buildPhoto), { maxLength: 5 });
    const property = fc.property(generateEditOrders(photoLists), ([edits]) => {
      const addedPhotos = edits.flatMap(edit => getPhotos(edit.value));
      const { value, losingValues } = mergeEdits(edits);
      expect(getPhotos(value)).toEqual(addedPhotos.slice(0, 10));
      expect(losingValues.flat()).toEqual(addedPhotos.slice(10));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('applies a concurrent removal and addition', () => {
    const basePhotos = buildPhotos('old');
    const edits = [
      buildEdit('a', 1, basePhotos),
      buildEdit('b', 2, [], { basePhotos }),
      buildEdit('c', 3, buildPhotos('old', 'new'), { basePhotos }),
    ];

    expect(mergeEdits(edits).value).toEqual(buildPhotos('new'));
  });

  it('keeps mark-up that a concurrent edit had not seen', () => {
    const basePhotos = buildPhotos('old');
    const markedPhoto = { ...buildPhoto('old'), markupPaths: ['M0 0L5 5'] };
    const edits = [
      buildEdit('a', 1, basePhotos),
      buildEdit('b', 2, [markedPhoto], { basePhotos }),
      buildEdit('c', 3, buildPhotos('old', 'new'), { basePhotos }),
    ];

    expect(mergeEdits(edits).value).toEqual([markedPhoto, buildPhoto('new')]);
  });
});

describe('appendEdit', () => {
  it('keeps the first base when a field is edited again', () => {
    const edits = appendEdit(
      [buildEdit('b', 1, 5, { baseEditId: 'a' })],
      buildEdit('c', 2, 6, { baseEditId: 'b' }),
    );

    expect(edits).toMatchObject([{ editId: 'c', value: 6, baseEditId: 'a' }]);
  });
});

it("keeps a user's offline answer over a value that an API key prefilled later", () => {
  const stamp = { editId: 'prefill', authorId: null, editedAt: '2027-01-08T10:00:00.000Z' };
  const edit = {
    fieldId: 'pressure',
    value: 5,
    editId: 'reading',
    editedAt: '2027-01-08T09:00:00.000Z',
    baseEditId: null,
  };

  expect(mergeEdit({ value: 7, stamp }, edit, 'operator').value).toBe(5);
});
