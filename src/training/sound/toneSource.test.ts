import { createOfflineAudio } from '@/dev/testing/offlineAudio';
import { measurePeakDb } from '@/dev/tracks/measurements';

import { createToneSource } from './toneSource';
import { BANDS_HZ } from '../bands';

async function measureToneDb(bandHz: number, offsetDb: number): Promise<number> {
  const { context, render } = createOfflineAudio(0.1);
  createToneSource(bandHz, offsetDb)(context, context.destination, 0);
  return measurePeakDb([(await render()).left]);
}

test.each(BANDS_HZ.advanced.filter((bandHz) => bandHz >= 2000))(
  'a tone at %i Hz stays under -21 dBFS at full volume',
  async (bandHz) => {
    expect(await measureToneDb(bandHz, 0)).toBeLessThan(-21);
  },
);

test('the lowest tone keeps 6 dB of headroom', async () => {
  expect(await measureToneDb(63, 0)).toBeLessThan(-6);
});

test('the offset lowers the tone', async () => {
  expect((await measureToneDb(1000, -7)) - (await measureToneDb(1000, 0))).toBeCloseTo(-7, 1);
});
