import { createSampleCafe } from '../../dev/sampleData/createSampleCafe';
import { findInvalidField } from '../../src/domain/recordSchemas';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildDevice,
  buildItem,
  buildLocation,
  buildNote,
  buildQrItem,
  buildSession,
  buildSettings,
  buildSnapshotItem,
  buildStaff,
} from '../../test-utils/factories';

const session = buildSession({ doneItems: [buildItem()] });
const [itemState] = Object.values(session.itemStates);

const buildRecordWithSnapshot = (overrides) =>
  buildCompletionRecord({ items: [buildSnapshotItem(overrides)] });

test('accepts every record of the sample café', () => {
  const invalidRecords = createSampleCafe().filter((record) => findInvalidField(record));

  expect(invalidRecords).toEqual([]);
});

test.each([
  ['a device', buildDevice()],
  ['a title of 60 code points in 120 code units', buildItem({ title: '🥛'.repeat(60) })],
  ['a tap item that kept its QR value', buildItem({ qrValue: 'KIT-01' })],
  ['a negative order', buildLocation({ order: -1 })],
  ['an empty label', buildClosedDate({ label: '' })],
  ['an empty comment', buildRecordWithSnapshot({ comment: '' })],
  ['a leap day', buildClosedDate({ date: '2028-02-29' })],
  ['an instant in seconds', buildStaff({ updatedAt: '2027-01-31T23:59:59Z' })],
  ['an instant in microseconds', buildStaff({ updatedAt: '2027-01-01T00:00:00.123456Z' })],
  ['an upper-case id', buildStaff({ id: '5D2A8A47-3C1B-4F6E-8A0D-9C7E2B1F4A63' })],
  ['a note of several lines', buildNote({ text: 'One\nTwo' })],
])('accepts %s', (_description, record) => {
  expect(findInvalidField(record)).toBeUndefined();
});

test.each([
  ['null', null, 'type'],
  ['an inherited name as the type', { type: 'constructor' }, 'type'],
  ['an id that is not a UUID', buildStaff({ id: '__proto__' }), 'id'],
  ['an unknown field', buildStaff({ colour: 'red' }), 'colour'],
  ['a missing optional field', buildItem({ locationId: undefined }), 'locationId'],
  ['an empty name', buildStaff({ name: '' }), 'name'],
  ['a title of 61 code points', buildItem({ title: 'x'.repeat(61) }), 'title'],
  ['NUL in text', buildNote({ text: 'a\0b' }), 'text'],
  ['an unpaired surrogate', buildNote({ text: '\ud83e' }), 'text'],
  ['a QR item without a value', buildQrItem({ qrValue: null }), 'qrValue'],
  ['a fractional order', buildItem({ order: 0.5 }), 'order'],
  ['a number as a boolean', buildItem({ active: 1 }), 'active'],
  ['weekday 7', buildSettings({ weeklyClosed: [7] }), 'weeklyClosed'],
  ['29 February of a common year', buildClosedDate({ date: '2027-02-29' }), 'date'],
  ['an instant with an offset', buildNote({ createdAt: '2027-01-01T00:00:00+01:00' }), 'createdAt'],
  ['a session id of another date', { ...session, id: '2020-01-01:opening' }, 'id'],
  ['an item state key that is not a UUID', { ...session, itemStates: { itemState } }, 'itemStates'],
  ['an unknown snapshot status', buildRecordWithSnapshot({ status: 'skipped' }), 'items'],
  ['a snapshot item without a time', buildRecordWithSnapshot({ at: null }), 'items'],
])('refuses %s', (_description, record, expectedFieldName) => {
  expect(findInvalidField(record)).toBe(expectedFieldName);
});
