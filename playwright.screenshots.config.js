import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './e2e/support/createBaseConfig';

const DEVICES = [
  { viewport: { width: 320, height: 640 }, insets: [20, 0] },
  { viewport: { width: 390, height: 844 }, insets: [47, 34] },
  { viewport: { width: 1180, height: 820 }, insets: [24, 20] },
];

export default defineConfig(createBaseConfig(), {
  testDir: 'e2e/screenshots',
  testMatch: '*.spec.js',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: DEVICES.flatMap((device) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${device.viewport.width}-${colorScheme}`,
      use: { ...device, colorScheme },
    })),
  ),
});
