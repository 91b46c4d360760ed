import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { saveRecords } from '../../src/redux/thunks/recordThunks';
import { buildQrItem } from '../../test-utils/factories';
import { advanceTime, startApp } from '../../test-utils/renderApp';
import { openScanner, scanCodes } from '../../test-utils/scannerActions';
import { addParent, createWorkspace } from '../../test-utils/syncDevices';

const POLL_INTERVAL_MS = 30_000;

/** Opens the scanner of a KIT-01 item, then syncs another parent's `changes` to that item. */
async function changeItemWhileScanning(changes) {
  const item = buildQrItem({ title: 'Fridge', qrValue: 'KIT-01' });
  const workspace = await createWorkspace([item]);
  const { services } = await addParent(workspace);
  await startApp(services);
  await openScanner('Fridge');

  await workspace.parent.dispatch(saveRecords([{ ...item, ...changes, revisionId: randomUUID() }]));
  await workspace.parent.sync();
  await advanceTime(POLL_INTERVAL_MS);
  return services;
}

test('refuses the old code of an item whose code changed', async () => {
  const services = await changeItemWhileScanning({ qrValue: 'KIT-09' });

  await scanCodes(services, 'KIT-01');

  expect(screen.getByText('Code does not match this item')).toBeOnTheScreen();
});

test.each([{ active: false }, { deleted: true }])('stops scanning after %o', async (changes) => {
  const { camera } = await changeItemWhileScanning(changes);

  expect(screen.getByText('This item has changed')).toBeOnTheScreen();
  expect(camera.isMounted()).toBe(false);
});
