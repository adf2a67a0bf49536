import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { BrowserServices } from '@/dev/DevServices';
import type { StageSettings } from '@/dev/stage/SimulatedStage';
import { SCHEMA_VERSION } from '@/src/storage/recordCodec';

declare global {
  /** Set by dev/index.tsx. Use it inside `page.evaluate`. */
  const devServices: BrowserServices;
}

type Role = Parameters<Page['getByRole']>[0];

const DEFAULT_TIMEOUT_MS = 60_000;

/** The dev entry in a fresh browser profile, driven as a user would. */
export class AppPage {
  /** Uncaught exceptions of the page. */
  readonly errors: Error[] = [];

  private constructor(readonly page: Page) {
    page.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async create(browser: Browser, options: BrowserContextOptions = {}): Promise<AppPage> {
    const viewport = { width: 390, height: 844 };
    return new AppPage(
      await browser.newPage({ baseURL: process.env.PREVIEW_URL, viewport, ...options }),
    );
  }

  /** Call before `open`: stores each value under its key, as a previous launch would have. */
  async seedStorage(recordsByKey: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(recordsByKey).map(
      ([key, data]) => [key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data })] as const,
    );
    await this.page.addInitScript((seededEntries) => {
      for (const [key, json] of seededEntries) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, json);
      }
    }, entries);
  }

  /** Call before `open`. */
  async seedFullVersion(): Promise<void> {
    const entitlement = { full: true, transactionId: 'seeded', verifiedAt: null };
    await this.seedStorage({ 'dev/entitlement': entitlement });
  }

  async open(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.page.addStyleTag({ content: '[data-testid=dev-panel] { display: none }' });
    await this.page.getByRole('heading').first().waitFor();
  }

  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async updateStage(changes: Partial<StageSettings>): Promise<void> {
    await this.page.evaluate((settings) => devServices.microphone.stage.update(settings), changes);
  }

  /** Waits for the microphone to run, then delivers `durationSec` of the stage at once. */
  async skipAhead(durationSec: number): Promise<void> {
    await this.page.waitForFunction(() => devServices.microphone.isRunning);
    await this.page.evaluate((seconds) => devServices.microphone.skipAhead(seconds), durationSec);
  }

  async close(): Promise<void> {
    await this.page.close();
  }
}
