import { createEditedEntry } from '../../src/domain/records';
import { buildStaff } from '../../test-utils/factories';

const record = buildStaff({ updatedAt: '2027-01-12T10:00:00.000Z' });

test('dates an edit with the current time', () => {
  const entry = createEditedEntry(record, { record }, Date.parse('2027-01-12T11:00:00.000Z'));

  expect(entry.record.updatedAt).toBe('2027-01-12T11:00:00.000Z');
});

test('dates an edit after the previous version when the clock was set back', () => {
  const entry = createEditedEntry(record, { record }, Date.parse('2027-01-12T09:00:00.000Z'));

  expect(entry.record.updatedAt).toBe('2027-01-12T10:00:00.001Z');
});
