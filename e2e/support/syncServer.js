import { startTestServer } from '../../test-utils/startTestServer';
import { PREVIEW_URL } from './createBaseConfig';
import { pressButton } from './userActions';

/** Playwright fixtures: `apiUrl` is the address of a real sync server, one for each worker. */
export const syncServerFixtures = {
  apiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTestServer({ CORS_ORIGINS: PREVIEW_URL });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
};

/** Turns sync on from the Sync screen, waits for the upload and returns the key. */
export async function turnOnSync(page) {
  await pressButton(page, 'Turn on sync');
  await pressButton(page, 'Turn on and upload');
  await page.getByText('Synced', { exact: true }).filter({ visible: true }).waitFor();
  return page.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
}

export async function submitKey(page, keyText) {
  await page.getByRole('textbox', { name: 'Sync key' }).fill(keyText);
  await pressButton(page, 'Continue');
}
