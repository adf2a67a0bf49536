import { createBand } from '@/dev/testing/checkRecords';

import { getFaders } from './faders';

test('two bands on one fader give it the higher score', () => {
  const faders = getFaders([createBand(2490, 0.9), createBand(2600, 0.5)]);
  expect(faders.filter(({ score }) => score !== null)).toMatchObject([
    { centerHz: 2500, score: 0.9 },
  ]);
});

test('a band’s label displaces the reference labels beside it', () => {
  const labelledFaders = getFaders([createBand(2490)]).filter(({ isLabelled }) => isLabelled);
  expect(labelledFaders.map(({ centerHz }) => centerHz)).toEqual([63, 250, 1000, 2500, 16000]);
});
