import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = process.env.E2E_PORT ?? '8090';

// Records that a spec creates in Node must have the same local dates as in the browser.
process.env.TZ = 'America/New_York';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** A spec that needs more flags spreads these into its own `launchOptions`. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
};

export const PREVIEW_URL = `http://127.0.0.1:${PORT}`;

/** The Playwright options that the end-to-end tests and the screenshots share. */
export function createBaseConfig() {
  return {
    outputDir: 'build/test-results',
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 10_000 },
    workers: 1,
    use: {
      baseURL: PREVIEW_URL,
      launchOptions,
      locale: 'en-GB',
      screenshot: 'only-on-failure',
      timezoneId: process.env.TZ,
      viewport: { width: 390, height: 844 },
    },
    webServer: { command: `node scripts/servePreview.mjs ${PORT}`, url: PREVIEW_URL },
  };
}
