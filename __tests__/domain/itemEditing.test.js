import { getChangedFields } from '../../src/domain/itemEditing';

const values = { title: 'Fridge', folder: 'opening', locationId: null, kind: 'qr', qrValue: 'A' };

test.each([
  { edit: { title: ' Fridge ', qrValue: 'A ' }, expectedFields: {} },
  { edit: { title: 'Freezer ' }, expectedFields: { title: 'Freezer' } },
  { edit: { qrValue: 'B' }, expectedFields: { kind: 'qr', qrValue: 'B' } },
  { edit: { kind: 'tap' }, expectedFields: { kind: 'tap', qrValue: null } },
])('returns $expectedFields for the edit $edit', ({ edit, expectedFields }) => {
  expect(getChangedFields(values, { ...values, ...edit })).toEqual(expectedFields);
});
