import { createBand } from '@/dev/testing/checkRecords';

import { formatBandSummary, formatBandTitle, getBandLabel } from './band';

test.each([
  [150, 'boomy', 'low'],
  [200, 'low', 'muddy'],
  [500, 'muddy', 'boxy'],
  [2000, 'boxy', 'harsh'],
  [5000, 'harsh', 'sibilant'],
  [8000, 'sibilant', 'airy'],
])('%d Hz is the first frequency after %s that is %s', (edgeHz, labelBelow, label) => {
  expect([getBandLabel(edgeHz - 0.1), getBandLabel(edgeHz)]).toEqual([labelBelow, label]);
});

test('a band is named after its nearest third-octave', () => {
  expect(formatBandTitle(createBand(641))).toBe('about 630 Hz (boxy)');
});

test('a summary names a shared fader once', () => {
  const bands = [2490, 641, 2600].map((centerHz) => createBand(centerHz));
  expect(formatBandSummary(bands)).toBe('2.5 kHz, 630 Hz');
});
