import { getRetryDelayMs, resolvePulledRecord } from '../../src/domain/syncRules';
import { buildItem, buildNote } from '../../test-utils/factories';

const LATER = '2027-02-01T00:00:00.000Z';

test('keeps a pending edit that is newer than the pulled record', () => {
  const item = buildItem();
  const currentEntry = { record: { ...item, updatedAt: LATER }, syncStatus: 'pending' };

  expect(resolvePulledRecord(item, currentEntry)).toBeUndefined();
});

test('takes the server’s note even when the local one is newer', () => {
  const note = buildNote();
  const currentEntry = { record: { ...note, updatedAt: LATER }, syncStatus: 'pending' };

  expect(resolvePulledRecord(note, currentEntry)).toEqual({ record: note, syncStatus: 'synced' });
});

test.each([
  { failureCount: 1, jitter: 0, expectedMs: 2000 },
  { failureCount: 1, jitter: 1, expectedMs: 1000 },
  { failureCount: 4, jitter: 0, expectedMs: 16_000 },
  { failureCount: 5000, jitter: 0, expectedMs: 30_000 },
])('retries $expectedMs ms after failure $failureCount with jitter $jitter', (testCase) => {
  expect(getRetryDelayMs(testCase.failureCount, testCase.jitter)).toBe(testCase.expectedMs);
});
