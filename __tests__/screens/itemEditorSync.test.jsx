import { selectItems } from '../../src/redux/selectors/recordSelectors';
import { updateItem } from '../../src/redux/thunks/itemThunks';
import { buildQrItem } from '../../test-utils/factories';
import { advanceTime, startApp } from '../../test-utils/renderApp';
import { openItemEditor } from '../../test-utils/settingsActions';
import { addParent, createWorkspace } from '../../test-utils/syncDevices';
import { pressButton, typeText } from '../../test-utils/userActions';

const SYNC_INTERVAL_MS = 60_000;

/** Renames an item while another parent's `remoteChanges` arrive, and returns the synced items. */
async function renameDuringRemoteEdit(remoteChanges) {
  const item = buildQrItem({ title: 'Fridge' });
  const workspace = await createWorkspace([item]);
  const otherParent = await addParent(workspace);
  await startApp(workspace.parent.services);
  await openItemEditor('Fridge');
  await typeText('Title', 'Freezer');

  await otherParent.dispatch(updateItem(item.id, remoteChanges));
  await otherParent.sync();
  await advanceTime(SYNC_INTERVAL_MS);
  await pressButton('Save');
  await advanceTime(SYNC_INTERVAL_MS);
  await otherParent.sync();
  return selectItems(otherParent.getState());
}

test('keeps the fields that another device changed while the editor was open', async () => {
  const items = await renameDuringRemoteEdit({ qrValue: 'KIT-09', active: false });

  expect(items).toMatchObject([{ title: 'Freezer', qrValue: 'KIT-09', active: false }]);
});

test('restores an item that another device deleted while it was being edited', async () => {
  const items = await renameDuringRemoteEdit({ deleted: true });

  expect(items).toMatchObject([{ title: 'Freezer' }]);
});
