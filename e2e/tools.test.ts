import type { Browser } from 'playwright-core';

import { AppPage } from './support/AppPage';
import { launchBrowser } from './support/launchBrowser';

let browser: Browser;
let app: AppPage;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());
beforeEach(async () => {
  app = await AppPage.create(browser);
  await app.open('/tools');
});
afterEach(() => app.close());

test('the Metronome counts a lengthened bar on a running audio clock', async () => {
  await app.press(/^Metronome/);
  await app.press('Start');
  await app.press('Increase beats per bar');

  await app.page.getByRole('img', { name: 'Beat 5 of 5' }).waitFor();
  expect(app.errors).toEqual([]);
});

test('the Tuner reads a tone in the room', async () => {
  await app.press(/^Tuner/);
  await app.updateStage({ toneHz: 445 });

  await app.waitForText('20 cents sharp');
  expect(app.errors).toEqual([]);
});

test('the Speaker check’s sweep rises past 1 kHz', async () => {
  await app.press(/^Speaker check/);
  await app.press('Start');

  await app.waitForText(/^kHz$/);
  expect(app.errors).toEqual([]);
});
