/**
 * `npm run bench:browser -- [--seconds N] [--view Spectrum|Spectrogram]...`: leaves each view of
 * the Analyzer open on the simulated stage, then prints its redraw rate and memory growth.
 */
import { parseArgs } from 'node:util';

import type { CanvasKit as CanvasKitApi } from 'canvaskit-wasm';
import type { Browser, CDPSession, Page } from 'playwright-core';

import { AppPage } from './support/AppPage';
import { launchBrowser } from './support/launchBrowser';
import { startPreview } from './support/startPreview';

declare const CanvasKit: CanvasKitApi & { Canvas: { prototype: { drawPicture: object } } };
declare const redrawCounter: { count: number };

type Sample = { timeSec: number; redrawCount: number; jsHeapMb: number; skiaHeapMb: number };

const MIN_REDRAWS_PER_SEC = 22;
/** One path or image leaked per redraw would exceed this within 10 minutes. */
const MAX_GROWTH_MB = 16;
/** Lets the spectrogram fill and the caches reach their size. */
const WARM_UP_SEC = 20;
const SAMPLE_INTERVAL_SEC = 10;
const BYTES_PER_MB = 2 ** 20;

const { values: options } = parseArgs({
  options: {
    seconds: { type: 'string', default: '600' },
    view: { type: 'string', multiple: true, default: ['Spectrum', 'Spectrogram'] },
  },
});

/** Skia's browser view calls `drawPicture` once for each picture that it puts on the screen. */
async function countRedraws(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.assign(globalThis, { redrawCounter: { count: 0 } });
    const { prototype } = CanvasKit.Canvas;
    prototype.drawPicture = new Proxy(prototype.drawPicture as () => void, {
      apply(drawPicture, canvas, parameters): void {
        redrawCounter.count++;
        Reflect.apply(drawPicture, canvas, parameters);
      },
    });
  });
}

async function takeSample(page: Page, devTools: CDPSession): Promise<Sample> {
  await devTools.send('HeapProfiler.collectGarbage');
  const { usedSize } = await devTools.send('Runtime.getHeapUsage');
  const { skiaHeapBytes, ...counts } = await page.evaluate((probeBytes) => {
    // A block larger than any gap lands at the end of the part of the heap that is in use.
    const probe = CanvasKit.Malloc(Uint8Array, probeBytes);
    const { byteOffset } = probe;
    CanvasKit.Free(probe);
    return {
      skiaHeapBytes: byteOffset,
      timeSec: performance.now() / 1000,
      redrawCount: redrawCounter.count,
    };
  }, 32 * BYTES_PER_MB);
  return { ...counts, jsHeapMb: usedSize / BYTES_PER_MB, skiaHeapMb: skiaHeapBytes / BYTES_PER_MB };
}

async function collectSamples(browser: Browser, view: string): Promise<Sample[]> {
  const app = await AppPage.create(browser);
  const { page } = app;
  await app.open('/analyze');
  await app.press(view, 'radio');
  await countRedraws(page);
  const devTools = await page.context().newCDPSession(page);
  await app.updateStage({ isSpeaking: true });
  await page.waitForTimeout(1000 * WARM_UP_SEC);

  const samples = [await takeSample(page, devTools)];
  while (samples.at(-1)!.timeSec - samples[0]!.timeSec < Number(options.seconds)) {
    // A howl in every third interval exercises the markers, the readout and the log.
    await app.updateStage({ gainDb: samples.length % 3 === 0 ? 1 : -12 });
    await page.waitForTimeout(1000 * SAMPLE_INTERVAL_SEC);
    samples.push(await takeSample(page, devTools));
  }
  if (app.errors[0]) throw app.errors[0];
  await app.close();
  return samples;
}

/** Compares the lowest use in the last third with that in the first, which ignores garbage. */
function measureGrowthMb(usageMb: number[]): number {
  const sampleCount = Math.ceil(usageMb.length / 3);
  return Math.min(...usageMb.slice(-sampleCount)) - Math.min(...usageMb.slice(0, sampleCount));
}

async function runSoak(): Promise<void> {
  if (!(Number(options.seconds) > 0)) throw new Error('--seconds must be a positive number.');
  process.env.PREVIEW_URL = await startPreview();
  const browser = await launchBrowser();
  try {
    for (const view of options.view) {
      const samples = await collectSamples(browser, view);
      const [first, last] = [samples[0]!, samples.at(-1)!];
      const redrawsPerSec = (last.redrawCount - first.redrawCount) / (last.timeSec - first.timeSec);
      const jsGrowthMb = measureGrowthMb(samples.map((sample) => sample.jsHeapMb));
      const skiaGrowthMb = measureGrowthMb(samples.map((sample) => sample.skiaHeapMb));
      const isPassing =
        redrawsPerSec >= MIN_REDRAWS_PER_SEC && Math.max(jsGrowthMb, skiaGrowthMb) <= MAX_GROWTH_MB;
      console.log(
        `${view}: ${redrawsPerSec.toFixed(1)} redraws/s, JS heap growth ${jsGrowthMb.toFixed(1)} MB,`,
        `Skia heap growth ${skiaGrowthMb.toFixed(1)} MB: ${isPassing ? 'pass' : 'FAIL'}`,
      );
      if (!isPassing) process.exitCode = 1;
    }
  } finally {
    await browser.close();
  }
}

void runSoak();
