import type { Browser } from 'playwright-core';

import { AppPage } from './AppPage';
import { launchBrowser } from './launchBrowser';

/** Hands each test of the file a fresh page, and fails the test if that page threw an error. */
export function setUpAppPage(prepareApp: (app: AppPage) => Promise<void> | void): void {
  let browser: Browser;
  let app: AppPage;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    app = await AppPage.create(browser);
    await prepareApp(app);
  });
  afterEach(async () => {
    await app.close();
    expect(app.errors).toEqual([]);
  });
  afterAll(() => browser.close());
}
