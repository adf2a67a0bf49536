/** `npm run icons`: draws assets/icons. The mark is a spectrum with one peak in a scout's sight. */
import path from 'node:path';

import { launchBrowser } from '@/e2e/support/launchBrowser';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const SIZE = 1024;

type MarkColors = { bars: string; peak: string };
const COLORS: MarkColors = { bars: '#2E97FF', peak: '#FF453A' };
const BAR_HEIGHTS = [120, 230, 170, 0, 250, 160, 100];
const BASELINE_Y = 800;

function drawMark({ bars, peak }: MarkColors, scale: number): string {
  const barShapes = BAR_HEIGHTS.map(
    (height, index) =>
      `<rect x="${164 + index * 104}" y="${BASELINE_Y - height}" width="72" height="${height}" rx="36" fill="${bars}"/>`,
  );
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -500)">
    ${barShapes.join('')}
    <rect x="476" y="440" width="72" height="360" rx="36" fill="${peak}"/>
    <circle cx="512" cy="330" r="118" fill="none" stroke="${peak}" stroke-width="44"/>
    <circle cx="512" cy="330" r="46" fill="${peak}"/>
  </g>`;
}

const BACKGROUND = `<linearGradient id="fill" x2="0" y2="1">
    <stop stop-color="#1D2433"/><stop offset="1" stop-color="#05070B"/>
  </linearGradient><rect width="${SIZE}" height="${SIZE}" fill="url(#fill)"/>`;

/** Android masks an adaptive icon to its central two thirds, and a splash icon to a circle. */
const DRAWINGS = {
  icon: BACKGROUND + drawMark(COLORS, 1),
  'adaptive-foreground': drawMark(COLORS, 0.62),
  'adaptive-monochrome': drawMark({ bars: '#FFFFFF', peak: '#FFFFFF' }, 0.62),
  splash: drawMark(COLORS, 0.9),
};

async function drawIcons(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${SIZE}" height="${SIZE}">${shapes}`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

void drawIcons();
