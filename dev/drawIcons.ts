/** `npm run icons`: draws assets/icons. The mark is a spectrum whose one peak rings. */
import path from 'node:path';

import { launchBrowser } from '@/e2e/support/launchBrowser';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const SIZE = 1024;

type MarkColors = { spectrum: string; peak: string };
const COLORS: MarkColors = { spectrum: '#2E97FF', peak: '#FF453A' };

const SPECTRUM_PATH =
  'M150 760 C200 760 215 670 265 670 S320 750 370 750 C450 750 485 640 512 480 ' +
  'C539 640 574 780 654 780 C704 780 715 710 760 710 S825 780 874 780';
const SOUND_WAVE_PATHS = [
  'M404 250 A140 140 0 0 0 404 430 M620 250 A140 140 0 0 1 620 430',
  'M324 190 A240 240 0 0 0 324 490 M700 190 A240 240 0 0 1 700 490',
];

function drawMark({ spectrum, peak }: MarkColors, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -492)"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${SPECTRUM_PATH}" stroke="${spectrum}" stroke-width="52"/>
    <circle cx="512" cy="340" r="64" fill="${peak}"/>
    <path d="${SOUND_WAVE_PATHS[0]}" stroke="${peak}" stroke-width="42"/>
    <path d="${SOUND_WAVE_PATHS[1]}" stroke="${peak}" stroke-width="42" opacity="0.55"/>
  </g>`;
}

const BACKGROUND = `<linearGradient id="fill" x2="0" y2="1">
    <stop stop-color="#1D2433"/><stop offset="1" stop-color="#05070B"/>
  </linearGradient><rect width="${SIZE}" height="${SIZE}" fill="url(#fill)"/>`;

/** Android masks an adaptive icon to its central two thirds, and a splash icon to a circle. */
const DRAWINGS = {
  icon: BACKGROUND + drawMark(COLORS, 1),
  'adaptive-foreground': drawMark(COLORS, 0.62),
  'adaptive-monochrome': drawMark({ spectrum: '#FFFFFF', peak: '#FFFFFF' }, 0.62),
  splash: drawMark(COLORS, 0.95),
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
