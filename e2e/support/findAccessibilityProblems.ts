import type { Page } from 'playwright-core';

import { MIN_TOUCH_SIZE } from '@/src/theme/metrics';

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'menuitem', 'slider']
  .map((role) => `[role=${role}]:visible:not([data-testid=dev-panel])`)
  .join(', ');

/** Describes each visible control that has no name or is lower than a thumb needs. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements.map((element) => ({
      role: element.getAttribute('role'),
      name: element.getAttribute('aria-label') ?? element.textContent,
      height: (element as HTMLElement).offsetHeight,
    })),
  );
  return controls
    .filter(({ name, height }) => !name || height < MIN_TOUCH_SIZE)
    .map(({ role, name, height }) => `${role} "${name}", ${height} high, at ${page.url()}`);
}
