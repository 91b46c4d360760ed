import { toInstant } from '../../domain/dates';
import { selectEntry } from '../selectors/recordSelectors';
import { deviceIdCreated, roleChanged, selectDeviceId } from '../slices/installationSlice';
import { updateClock } from './clockThunks';
import { savePin } from './pinThunks';
import { persistState, saveRecords } from './recordThunks';
import { loadSecrets } from './secretThunks';

export const loadInstallation =
  () =>
  async (dispatch, getState, { crypto, files }) => {
    if (selectDeviceId(getState()) === null) dispatch(deviceIdCreated(crypto.createUuid()));
    await Promise.all([
      dispatch(loadSecrets()),
      dispatch(updateClock()),
      files.clearTemporaryFiles(),
    ]);
  };

/** Saves this device's `device` record with `role`, without changing the screens it shows. */
export const saveDeviceRecord = (role) => (dispatch, getState) => {
  const identity = { type: 'device', id: selectDeviceId(getState()) };
  const createdAt = selectEntry(getState(), identity)?.record.createdAt ?? toInstant(Date.now());
  return dispatch(saveRecords([{ ...identity, role, createdAt }]));
};

/** Switches the screens to those of `role`; `null` returns to the first launch. */
export const saveRole = (role) => (dispatch) => {
  dispatch(roleChanged(role));
  return dispatch(persistState());
};

export const setUpParent = (pin) => async (dispatch) => {
  await dispatch(savePin(pin));
  await dispatch(saveDeviceRecord('parent'));
  await dispatch(saveRole('parent'));
};
