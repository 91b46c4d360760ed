import { expect, test } from '@playwright/test';

import { createSampleCafe } from '../dev/sampleData/createSampleCafe';
import { loadRecords, openApp, restartApp } from './support/app';

function countHistoryEntries(page) {
  return page.evaluate(async () => {
    const database = await window.flipsignDev.services.openDatabase();
    const row = await database.getFirstAsync('SELECT count(*) AS entryCount FROM entries');
    return row.entryCount;
  });
}

test('keeps the stored history across a reload', async ({ page }) => {
  await openApp(page, { data: 'cafe' });
  const entryCount = await countHistoryEntries(page);

  await restartApp(page);

  expect(entryCount).toBeGreaterThan(0);
  expect(await countHistoryEntries(page)).toBe(entryCount);
  expect(page.url()).not.toContain('data=');
});

test('erases the earlier history when records are loaded', async ({ page }) => {
  await openApp(page, { records: createSampleCafe() });

  await loadRecords(page, { records: [] });

  expect(await countHistoryEntries(page)).toBe(0);
});
