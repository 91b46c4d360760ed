import { formatFileSize } from '../../src/domain/backupFiles';

test.each([
  [54, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [40_340_000, '40.3 MB'],
])('formats %i bytes as "%s"', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
