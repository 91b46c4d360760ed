import { openStore } from '../src/redux/openStore';
import { saveDeviceRecord, saveRole, setUpParent } from '../src/redux/thunks/installationThunks';
import { updateEntries } from '../src/redux/thunks/recordThunks';

const BATCH_SIZE = 200;

/** Fills the empty stores of `services` through the app's own write path. */
export async function seedInstallation(services, { role, pin, records }) {
  const { dispatch } = await openStore(services);
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    const batch = records.slice(index, index + BATCH_SIZE);
    await dispatch(updateEntries(batch, (record) => ({ record, syncStatus: 'pending' })));
  }
  if (role === 'parent') {
    await dispatch(setUpParent(pin));
  } else {
    await dispatch(saveDeviceRecord(role));
    await dispatch(saveRole(role));
  }
}
