import { convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';

import type { AppPage } from './support/AppPage';
import { setUpAppPage } from './support/setUpAppPage';

let app: AppPage;

setUpAppPage(async (newApp) => {
  app = newApp;
  await app.open('/analyze');
});

test('a howl on the simulated stage is marked at the frequency of its loop', async () => {
  await app.updateStage({ isSpeaking: true, gainDb: 2 });
  await app.skipAhead(8);

  const plot = app.page.getByRole('img', { name: /Red line at/ });
  const label = await plot.getAttribute('aria-label');
  const markedHz = Number(/Red line at ([\d,]+)/.exec(label!)![1]!.replace(',', ''));
  const modes = await app.page.evaluate(() => devServices.microphone.stage.getLoopModes());
  const errorsHz = modes
    .filter((mode) => mode.gainDb > 0)
    .map((mode) => Math.abs(mode.frequencyHz - markedHz));
  expect(Math.min(...errorsHz)).toBeLessThan(6);
});

test('dragging on the plot reads the frequency and its nearest note', async () => {
  const { page } = app;
  const reading = page.getByTestId('cursor-reading');
  await reading.waitFor({ state: 'attached' });
  const box = (await page.getByRole('img', { name: /^Spectrum/ }).boundingBox())!;
  const y = box.y + box.height / 2;

  await page.mouse.move(box.x + 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * convertHzToAxisPosition(440), y, { steps: 8 });

  await page.waitForFunction(
    (input) => (input as HTMLInputElement).value.endsWith('A4'),
    await reading.elementHandle(),
  );
  expect(Math.abs(parseInt(await reading.inputValue(), 10) - 440)).toBeLessThan(8);
});
