/** `npm run screenshots -- [--size NAME]... [FEATURE...]`: runs the tours of tours/FEATURE.ts. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import type { Tour } from './Tour';
import { AppPage } from '../support/AppPage';
import { findAccessibilityProblems } from '../support/findAccessibilityProblems';
import { launchBrowser } from '../support/launchBrowser';
import { startPreview } from '../support/startPreview';

const TOUR_DIRECTORY = path.join(__dirname, 'tours');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_DURATION_MS = 350;
const VIEWPORTS: Record<string, { width: number; height: number }> = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

const { values: options, positionals: selectedFeatures } = parseArgs({
  options: { size: { type: 'string', multiple: true, default: ['phone', 'small'] } },
  allowPositionals: true,
});

async function captureAppearances(page: Page, size: string, name: string): Promise<void> {
  for (const problem of await findAccessibilityProblems(page)) {
    console.error(`${name}: ${problem}`);
    process.exitCode = 1;
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, size, `${name}-${colorScheme}.png`),
    });
  }
}

async function captureScreenshots(): Promise<void> {
  process.env.PREVIEW_URL = await startPreview();
  const allFeatures = readdirSync(TOUR_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const browser = await launchBrowser();
  try {
    for (const feature of selectedFeatures.length > 0 ? selectedFeatures : allFeatures) {
      const { tours } = (await import(path.join(TOUR_DIRECTORY, `${feature}.ts`))) as {
        tours: Tour[];
      };
      for (const size of options.size) {
        for (const runTour of tours) {
          const app = await AppPage.create(browser, { viewport: VIEWPORTS[size] });
          await runTour(app, (name) => captureAppearances(app.page, size, `${feature}-${name}`));
          if (app.errors[0]) throw app.errors[0];
          await app.close();
        }
        console.log(`Captured ${feature} at size ${size}.`);
      }
    }
  } finally {
    await browser.close();
  }
}

void captureScreenshots();
