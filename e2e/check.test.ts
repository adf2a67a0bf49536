import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Browser } from 'playwright-core';
import { WaveFile } from 'wavefile';

import { SimulatedStage } from '@/dev/stage/SimulatedStage';
import { concatenateSignals, TEST_SAMPLE_RATE } from '@/dev/testing/signals';

import { AppPage } from './support/AppPage';
import { launchBrowser } from './support/launchBrowser';

const HOWLING_GAIN_DB = 2;
const INT16_MAX = 32767;

let browser: Browser;
afterEach(() => browser.close());

/** A quiet room for the ambient phase, then a voice with the monitor raised until it howls. */
function writeStageRecording(filePath: string): void {
  const stage = new SimulatedStage(TEST_SAMPLE_RATE);
  const ambient = stage.render(16 * TEST_SAMPLE_RATE);
  stage.update({ gainDb: HOWLING_GAIN_DB, isSpeaking: true });
  const samples = concatenateSignals(ambient, stage.render(30 * TEST_SAMPLE_RATE));
  const wave = new WaveFile();
  const pcm = Int16Array.from(samples, (sample) => Math.round(sample * INT16_MAX));
  wave.fromScratch(1, TEST_SAMPLE_RATE, '16', pcm);
  writeFileSync(filePath, wave.toBuffer());
}

/** Presses See results and returns the numbers that the hold counted, and the result's headline. */
async function seeResults(app: AppPage): Promise<{ countdown: string[]; headline: string }> {
  // Recorded inside the page, because polling from here could miss a number on a busy machine.
  const shownNumbers = await app.page.evaluateHandle(() => {
    const numbers = new Set<string>();
    new MutationObserver(() => {
      const number = document.querySelector('[role=timer]')?.textContent;
      if (number) numbers.add(number);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return numbers;
  });
  await app.press('See results');
  const headline = await app.page.getByRole('heading', { name: /^about|^No band/ }).innerText();
  return { countdown: await shownNumbers.evaluate((numbers) => [...numbers]), headline };
}

test('acceptance 1: a check of the simulated stage names the band that howls', async () => {
  browser = await launchBrowser();
  const app = await AppPage.create(browser);
  await app.open('/');

  await app.press('Start check');
  await app.waitForText('Stay quiet');
  await app.waitForText('Speak now');
  await app.updateStage({ gainDb: HOWLING_GAIN_DB, isSpeaking: true });
  await app.waitForText('Near feedback');
  await app.updateStage({ isSpeaking: false });

  expect(await seeResults(app)).toEqual({
    countdown: ['3', '2', '1'],
    headline: 'about 2.5 kHz (harsh)',
  });
  expect(app.errors).toEqual([]);
});

test('acceptance 1: a check through the browser’s microphone names the band that howls', async () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'howlscout-check-'));
  try {
    const recordingPath = path.join(outputDirectory, 'stage.wav');
    writeStageRecording(recordingPath);
    browser = await launchBrowser([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${recordingPath}`,
    ]);
    const app = await AppPage.create(browser, { permissions: ['microphone'] });
    await app.open('/');
    await app.page.evaluate(() => (devServices.microphone.source = 'real'));

    await app.press('Start check');
    await app.waitForText('Speak now');
    await app.waitForText('Near feedback');

    expect(await seeResults(app)).toEqual({
      countdown: ['3', '2', '1'],
      headline: 'about 2.5 kHz (harsh)',
    });
    expect(app.errors).toEqual([]);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
