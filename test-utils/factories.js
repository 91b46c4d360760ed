// Record factories. Every record is valid for the server, and is dated `TODAY` by default.
import { randomUUID } from 'node:crypto';
import { createSession } from '../src/domain/sessions';

export const TEST_PIN = '1234';
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';

/** Returns the instant of the local `time` (`HH:mm`) on `date`. */
export function buildInstant(time, date = TODAY) {
  return new Date(`${date}T${time}:00`).toISOString();
}

function buildRecord(type, defaults, overrides) {
  return {
    type,
    id: randomUUID(),
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...defaults,
    ...overrides,
  };
}

export function buildDevice(overrides) {
  return buildRecord('device', { role: 'child', createdAt: '2027-01-01T00:00:00.000Z' }, overrides);
}

export function buildSettings(overrides) {
  return buildRecord('settings', { id: 'settings', weeklyClosed: [] }, overrides);
}

export function buildLocation(overrides) {
  return buildRecord('location', { name: 'Kitchen', order: 0, deleted: false }, overrides);
}

export function buildStaff(overrides) {
  return buildRecord('staff', { name: 'A. Staff', archived: false }, overrides);
}

export function buildClosedDate(overrides) {
  return buildRecord('closedDate', { date: TODAY, label: null, deleted: false }, overrides);
}

export function buildItem(overrides) {
  const defaults = {
    folder: 'opening',
    title: 'Unlock the door',
    locationId: null,
    kind: 'tap',
    qrValue: null,
    active: true,
    order: 0,
    deleted: false,
    revisionId: randomUUID(),
  };
  return buildRecord('item', defaults, overrides);
}

export function buildQrItem(overrides) {
  return buildItem({ title: 'Check the fridge', kind: 'qr', qrValue: 'KIT-01', ...overrides });
}

/** Builds "Item 1" to "Item <count>", in order. */
export function buildItems(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildItem({ title: `Item ${index + 1}`, order: index, ...overrides }),
  );
}

/** Builds a session in which `doneItems` are Done and `attentionItems` need attention. */
export function buildSession({
  date = TODAY,
  folder = 'opening',
  updatedAt = buildInstant('08:00', date),
  doneItems = [],
  attentionItems = [],
  comment = null,
} = {}) {
  const buildState = ({ id, revisionId }, status, confirmationMethod) => [
    id,
    { status, comment, at: updatedAt, confirmationMethod, revisionId },
  ];
  const itemStates = Object.fromEntries([
    ...doneItems.map((item) => buildState(item, 'done', item.kind === 'qr' ? 'scan' : 'tap')),
    ...attentionItems.map((item) => buildState(item, 'attention', null)),
  ]);
  return { ...createSession({ date, folder, deviceId: randomUUID(), itemStates }), updatedAt };
}

export function buildSnapshotItem(overrides) {
  return {
    itemId: randomUUID(),
    title: 'Unlock the door',
    location: null,
    status: 'done',
    comment: null,
    confirmationMethod: 'tap',
    at: buildInstant('08:00'),
    ...overrides,
  };
}

export function buildCompletionRecord({ date = TODAY, ...overrides } = {}) {
  const defaults = {
    date,
    folder: 'opening',
    staffId: randomUUID(),
    staffName: 'A. Staff',
    completedAt: buildInstant('08:10', date),
    items: [buildSnapshotItem()],
  };
  return buildRecord('completionRecord', defaults, overrides);
}

export function buildNote({ date = TODAY, ...overrides } = {}) {
  const defaults = {
    date,
    staffId: randomUUID(),
    staffName: 'A. Staff',
    text: 'Milk comes at 07:30.',
    createdAt: buildInstant('08:05', date),
  };
  return buildRecord('handoverNote', defaults, overrides);
}
