import { retryFailedChanges } from '../../../src/redux/sync/cycleThunks';
import { updateClock } from '../../../src/redux/thunks/clockThunks';
import { saveRecords } from '../../../src/redux/thunks/recordThunks';
import {
  buildCompletionRecord,
  buildInstant,
  buildItem,
  buildItems,
  buildNote,
  buildSession,
  buildSnapshotItem,
} from '../../../test-utils/factories';
import '../../../test-utils/renderApp';
import {
  getPushedBatches,
  hasRecords,
  holdNextResponse,
  loseResponses,
  refuseRequests,
} from '../../../test-utils/serverFaults';
import {
  createWorkspace,
  getContent,
  readUnsyncedEntries,
  writeNote,
} from '../../../test-utils/syncDevices';

const item = buildItem();
const renameItem = (device, title) => device.dispatch(saveRecords([{ ...item, title }]));

test('sends the PIN first, in batches of at most 200 records', async () => {
  const { server } = await createWorkspace(Array.from({ length: 300 }, () => buildNote()));

  const batches = getPushedBatches(server);

  expect(batches.map((batch) => batch.length)).toEqual([200, 102]);
  expect(batches[0][0].type).toBe('pin');
});

test('keeps each batch of large records under a megabyte', async () => {
  const items = Array.from({ length: 200 }, () => buildSnapshotItem());
  const records = Array.from({ length: 40 }, () => buildCompletionRecord({ items }));

  const { server, syncKey } = await createWorkspace(records);

  const byteCounts = getPushedBatches(server).map((batch) => JSON.stringify(batch).length);
  expect(Math.max(...byteCounts)).toBeLessThan(1024 * 1024);
  expect(getContent(server.getRecords(syncKey))).toHaveLength(40);
});

test('splits a batch that the server finds too large', async () => {
  const { server, syncKey, parent } = await createWorkspace([]);
  await parent.dispatch(saveRecords(buildItems(9)));
  refuseRequests(server, (request) => request.body?.records.length > 2, 413);

  await parent.sync();

  expect(getContent(server.getRecords(syncKey))).toHaveLength(9);
});

test('keeps a record pending when it was edited during its push', async () => {
  const { server, syncKey, parent } = await createWorkspace([item]);
  await renameItem(parent, 'First');
  const push = holdNextResponse(server, hasRecords);

  const cycle = parent.sync();
  await push.received;
  await renameItem(parent, 'Second');
  push.release();
  await cycle;

  expect(getContent(server.getRecords(syncKey))).toMatchObject([{ title: 'Second' }]);
});

test('stores a note once when the response to its push is lost', async () => {
  const { server, syncKey, parent } = await createWorkspace([]);
  const note = await writeNote(parent, 'Milk');
  loseResponses(server, hasRecords);
  await parent.sync();

  server.intercept(null);
  await parent.sync();

  expect(getContent(server.getRecords(syncKey))).toEqual([note]);
  expect(await readUnsyncedEntries(parent)).toEqual([]);
});

test('marks an invalid record as failed and pushes the ones behind it', async () => {
  const invalidItem = buildItem({ title: '' });
  const note = buildNote();

  const { server, syncKey, parent } = await createWorkspace([invalidItem, note]);

  expect(getContent(server.getRecords(syncKey))).toEqual([note]);
  expect(await readUnsyncedEntries(parent)).toEqual([
    { record: invalidItem, syncStatus: 'failed', syncError: 'title: not valid' },
  ]);
});

test.each([
  { status: 400, expectedStatus: 'failed' },
  { status: 413, expectedStatus: 'failed' },
  { status: 422, expectedStatus: 'failed' },
  { status: 401, expectedStatus: 'pending' },
  { status: 403, expectedStatus: 'pending' },
  { status: 429, expectedStatus: 'pending' },
  { status: 503, expectedStatus: 'pending' },
])('leaves a note $expectedStatus after a $status', async ({ status, expectedStatus }) => {
  const { server, parent } = await createWorkspace([]);
  await writeNote(parent, 'Milk');
  refuseRequests(server, hasRecords, status);

  await parent.sync();

  expect(await readUnsyncedEntries(parent)).toMatchObject([{ syncStatus: expectedStatus }]);
});

test('pushes failed changes again on request', async () => {
  const { server, parent } = await createWorkspace([item]);
  await writeNote(parent, 'Milk');
  await renameItem(parent, 'Renamed');
  refuseRequests(server, hasRecords, 400);
  await parent.sync();

  server.intercept(null);
  await parent.dispatch(retryFailedChanges());

  expect(await readUnsyncedEntries(parent)).toEqual([]);
});

test('empties the queue of a session archived while the clock was ahead', async () => {
  const { parent } = await createWorkspace([]);
  await parent.dispatch(saveRecords([buildSession({ date: '2027-06-01' })]));
  jest.setSystemTime(new Date(buildInstant('08:00', '2027-06-09')));
  await parent.dispatch(updateClock());
  jest.setSystemTime(new Date(buildInstant('09:00')));
  await parent.dispatch(updateClock());

  await parent.sync();

  expect(await readUnsyncedEntries(parent)).toEqual([]);
});
