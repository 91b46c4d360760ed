import Papa from 'papaparse';
import { formatCsvRows } from '../../src/domain/csv';
import { buildCompletionRecord, buildSnapshotItem } from '../../test-utils/factories';

/** Returns the staff, item, location and comment cells of a record that has `text` in each. */
function exportText(text) {
  const item = buildSnapshotItem({ title: text, location: text, comment: text });
  const csv = formatCsvRows([buildCompletionRecord({ staffName: text, items: [item] })]);
  const [[, , , staff, title, location, , comment]] = Papa.parse(csv, { newline: '\r\n' }).data;
  return [staff, title, location, comment];
}

test.each([
  'Milk, oat and soy',
  'The "big" fridge',
  'First line\nsecond line',
  'First line\r\nsecond line',
  '冷蔵庫の温度を確認 🧊',
  'a;b\tc',
  'Fridge = 4 °C',
  '4.5',
  '0',
  '3-4 bags left',
])('keeps %j unchanged', (text) => {
  expect(exportText(text)).toEqual(Array(4).fill(text));
});

test.each([
  '=1+1',
  '+44 20 7946 0000',
  '-18 °C',
  '@Sam',
  '=SUM(1,\n2)',
  '\t=1+1',
  '\r=1+1',
  '\n=1+1',
  '  =1+1',
  '＝1+1',
  '007',
  '12345678901234567890',
  '12E3',
  '3/4',
  '1-2',
])('prefixes %j with an apostrophe so that it stays text', (text) => {
  expect(exportText(text)).toEqual(Array(4).fill(`'${text}`));
});

test('leaves the cells of a missing location and comment empty', () => {
  expect(formatCsvRows([buildCompletionRecord()])).toMatch(/"Unlock the door",,"Done",\r\n$/);
});
