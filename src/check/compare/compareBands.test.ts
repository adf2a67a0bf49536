import * as fc from 'fast-check';

import { createBand } from '@/dev/testing/checkRecords';

import { compareBands } from './compareBands';

const createBands = (frequenciesHz) => frequenciesHz.map((centerHz) => createBand(centerHz));

test.each([1 / 6, -1 / 6])('bands exactly %d octaves apart are the same', (octaves) => {
  expect(compareBands(createBands([1000]), createBands([1000 * 2 ** octaves])).both).toHaveLength(
    1,
  );
});

test.each([1123, 890])('%d Hz is more than 1/6 octave from 1000 Hz', (earlierHz) => {
  expect(compareBands(createBands([1000]), createBands([earlierHz])).both).toEqual([]);
});

test('an earlier band matches only the nearest current band', () => {
  const { both, currentOnly } = compareBands(createBands([1080, 1010]), createBands([1000]));
  expect(both).toMatchObject([{ current: { centerHz: 1010 } }]);
  expect(currentOnly).toMatchObject([{ centerHz: 1080 }]);
});

test('every band lands in exactly one group', () => {
  const frequencies = fc.uniqueArray(fc.integer({ min: 800, max: 1600 }), { maxLength: 5 });
  const getSortedHz = (bands) => bands.map(({ centerHz }) => centerHz).sort();
  fc.assert(
    fc.property(frequencies.map(createBands), frequencies.map(createBands), (current, earlier) => {
      const { both, currentOnly, earlierOnly } = compareBands(current, earlier);
      expect(getSortedHz([...both.map((pair) => pair.current), ...currentOnly])).toEqual(
        getSortedHz(current),
      );
      expect(getSortedHz([...both.map((pair) => pair.earlier), ...earlierOnly])).toEqual(
        getSortedHz(earlier),
      );
    }),
    { seed: 1 },
  );
});
