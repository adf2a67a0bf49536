import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import type { AppPage } from './support/AppPage';
import { setUpAppPage } from './support/setUpAppPage';

let app: AppPage;

setUpAppPage(async (newApp) => {
  app = newApp;
  await app.open('/record');
  await app.updateStage({ isSpeaking: true });
  await app.press('Start recording');
  await app.press('Record in stereo');
  await app.waitForText('Stops at 5:00');
  await app.skipAhead(20);
});

test('a take that a reload cut off is recovered and plays', async () => {
  // The browser's stand-in copies its files to IndexedDB a moment after each write.
  await app.page
    .getByRole('timer')
    .filter({ hasText: /0:(2[5-9]|[3-5]\d)|[1-4]:/ })
    .waitFor();
  await app.open('/record');
  await app.waitForText(/Howlscout was closed while recording/);

  await app.press('Play');

  await app.waitForText(/^0:0[1-9]$/);
});

test('dragging along the waveform seeks', async () => {
  await app.press('Stop recording');
  const waveform = app.page.getByRole('slider', { name: 'Position' });
  const { x, y, width } = await waveform.boundingBox();

  await app.page.mouse.move(x + 30, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 2, y + 30, { steps: 5 });
  await app.page.mouse.up();

  await app.waitForText('−0:00');
});

test('a normalized take is shared as a WAV file with its title and a −1 dBFS peak', async () => {
  await app.press('Stop recording');
  await app.press('Normalize');
  await app.waitForText('Peak at −1 dBFS');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Share take'),
  ]);

  const samples = new WaveFile(readFileSync(await download.path())).getSamples(true);
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  expect(download.suggestedFilename()).toBe('Take 1.wav');
  expect(20 * Math.log10(peak / 32768)).toBeCloseTo(-1, 1);
});
