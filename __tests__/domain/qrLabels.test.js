import { createAllLabels, createItemLabel, getLabelFileName } from '../../src/domain/qrLabels';
import { buildQrItem } from '../../test-utils/factories';

const getFileName = (title) => getLabelFileName({ lines: [{ title }] });

test('gives strings that differ in letter case a label each', () => {
  const items = [buildQrItem({ qrValue: 'KIT-01' }), buildQrItem({ qrValue: 'kit-01' })];

  expect(createAllLabels(items, []).map(({ value }) => value)).toEqual(['KIT-01', 'kit-01']);
});

test('prints a title once when both folders have the same item', () => {
  const items = [buildQrItem({ folder: 'opening' }), buildQrItem({ folder: 'closing' })];

  expect(createAllLabels(items, [])).toEqual([
    { value: 'KIT-01', lines: [{ title: 'Check the fridge', location: null }] },
  ]);
});

test('names an item on hold only on its own label', () => {
  const items = ['Parasols', 'Heaters'].map((title) => buildQrItem({ title, active: false }));

  expect(createItemLabel(items[0], items, []).lines).toMatchObject([{ title: 'Parasols' }]);
});

test.each([
  ['../x', 'label-x.png'],
  ['</div><b>', 'label-div-b.png'],
  [`"Joe's" C:\\ 100%`, 'label-Joe-s-C-100.png'],
  ['厨房の冷蔵庫', 'label-厨房の冷蔵庫.png'],
  ['🍳', 'label.png'],
])('names the file of "%s" %s', (title, expectedName) => {
  expect(getFileName(title)).toBe(expectedName);
});

test('keeps the file name of the longest title within 255 bytes', () => {
  expect(Buffer.byteLength(getFileName('𠮷'.repeat(60)))).toBeLessThanOrEqual(255);
});
