import { selectItem } from '../../../src/redux/selectors/recordSelectors';
import { selectConnection } from '../../../src/redux/selectors/syncSelectors';
import { selectSyncFailure } from '../../../src/redux/slices/syncStatusSlice';
import { saveRecords } from '../../../src/redux/thunks/recordThunks';
import { saveSecrets } from '../../../src/redux/thunks/secretThunks';
import { buildItem } from '../../../test-utils/factories';
import '../../../test-utils/renderApp';
import {
  getPushedBatches,
  hasRecords,
  holdNextResponse,
  isPull,
  loseResponses,
} from '../../../test-utils/serverFaults';
import {
  addChild,
  addParent,
  createWorkspace,
  getContent,
  readContent,
  readEntries,
  readUnsyncedEntries,
  restartDevice,
  writeNote,
} from '../../../test-utils/syncDevices';

const item = buildItem();
const renameItem = (device, title) => device.dispatch(saveRecords([{ ...item, title }]));

describe('pulling', () => {
  test('never gives a child the PIN', async () => {
    const child = await addChild(await createWorkspace([item]));

    const types = (await readEntries(child)).map(({ record }) => record.type);

    expect(types.sort()).toEqual(['device', 'device', 'item']);
  });

  test('takes the server’s copy on a tie', async () => {
    const workspace = await createWorkspace([item]);
    const secondParent = await addParent(workspace);
    await renameItem(workspace.parent, 'First');
    await renameItem(secondParent, 'Second');

    await workspace.parent.sync();
    await secondParent.sync();

    expect(selectItem(secondParent.getState(), item.id).title).toBe('First');
    expect(await readUnsyncedEntries(secondParent)).toEqual([]);
  });

  test('keeps the stored object when a pushed record comes back', async () => {
    const { parent } = await createWorkspace([item]);
    const storedItem = selectItem(parent.getState(), item.id);

    await parent.sync();

    expect(selectItem(parent.getState(), item.id)).toBe(storedItem);
  });

  test.each(['database', 'keyValueStore'])(
    'repeats a page that %s failed to store',
    async (name) => {
      const workspace = await createWorkspace([item]);
      const child = await addChild(workspace);
      await writeNote(workspace.parent, 'Milk');
      await renameItem(workspace.parent, 'Renamed');
      await workspace.parent.sync();
      child.services.disk.failWrites(name);
      await child.sync();
      expect(selectSyncFailure(child.getState())).toBe('storage');

      const restartedChild = await restartDevice(child);
      await restartedChild.sync();

      expect(await readContent(restartedChild)).toEqual(await readContent(workspace.parent));
    },
  );

  test('ignores a response that arrives after the credentials changed', async () => {
    const workspace = await createWorkspace([]);
    const child = await addChild(workspace);
    await writeNote(workspace.parent, 'Milk');
    await workspace.parent.sync();
    const pull = holdNextResponse(workspace.server, isPull);

    const cycle = child.sync();
    await pull.received;
    await child.dispatch(saveSecrets({ syncKey: null }));
    pull.release();
    await cycle;

    expect(await readContent(child)).toEqual([]);
  });
});

describe('after the server is restored from an older dump', () => {
  test('uploads what was lost, and nothing else', async () => {
    const { server, parent } = await createWorkspace([item]);
    const restoreDump = server.createDump();
    const note = await writeNote(parent, 'Milk');
    await parent.sync();
    restoreDump();
    server.requests.length = 0;

    await parent.sync();

    expect(getPushedBatches(server)).toEqual([[note]]);
  });

  test('uploads a record that only a pull had confirmed', async () => {
    const { server, syncKey, parent } = await createWorkspace([]);
    const restoreDump = server.createDump();
    const note = await writeNote(parent, 'Milk');
    loseResponses(server, hasRecords);
    await parent.sync();
    await parent.sync();
    server.intercept(null);
    restoreDump();

    await parent.sync();

    expect(getContent(server.getRecords(syncKey))).toEqual([note]);
  });

  test('reports a token that the dump lacks as refused', async () => {
    const workspace = await createWorkspace([]);
    const restoreDump = workspace.server.createDump();
    const secondParent = await addParent(workspace);
    restoreDump();

    await secondParent.sync();

    expect(selectConnection(secondParent.getState())).toBe('refused');
  });
});
