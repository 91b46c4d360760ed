import { joinAsParent } from '../../../src/redux/sync/membershipThunks';
import { verifyRecoveryBackup } from '../../../src/redux/thunks/backupThunks';
import { reopenDevice } from '../../../test-utils/backupDevice';
import { TEST_PIN } from '../../../test-utils/factories';
import { createLocalParent, createWorkspace } from '../../../test-utils/syncDevices';

test('a backup made before joining a workspace cannot reset that workspace’s PIN', async () => {
  const { server, syncKey } = await createWorkspace([]);
  const device = await reopenDevice((await createLocalParent(server)).services);
  const file = await device.createBackupFile();

  await device.store.dispatch(joinAsParent({ syncKey, pin: TEST_PIN }));

  await expect(device.dispatchWithFile(verifyRecoveryBackup, file)).rejects.toMatchObject({
    code: 'foreignBackup',
  });
});
