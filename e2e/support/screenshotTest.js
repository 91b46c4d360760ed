import { test as baseTest, expect } from '@playwright/test';

import { openApp } from './app';
import { findControlProblems } from './findControlProblems';

export { expect };

/** Tuesday 12 January 2027, 08:21 local time. */
export const DEFAULT_TIME = new Date(2027, 0, 12, 8, 21);

const TRANSITION_DURATION_MS = 400;

export const test = baseTest.extend({
  /** Where the page's clock starts before it runs on. Override with `test.use({ now })`. */
  now: [DEFAULT_TIME, { option: true }],

  /** The top and bottom safe-area insets of the project's device. */
  insets: [[0, 0], { option: true }],

  /** `await open(options)` is `openApp` with the clock and the insets applied. */
  open: async ({ page, now, insets }, use) => {
    await page.clock.install({ time: now });
    await use((options) => openApp(page, { insets, ...options }));
  },

  /** `await capture(name)` writes build/screenshots/<project>/<name>.png and audits the controls. */
  capture: async ({ page }, use, { project }) => {
    await use(async (name) => {
      await page.evaluate(() => document.fonts.ready);
      // Animations driven by JavaScript emit no event when they end.
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
      expect.soft(await findControlProblems(page), `Controls of ${name}`).toEqual([]);
    });
  },
});
