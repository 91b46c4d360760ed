import { PIN_ID } from '../../domain/records';
import {
  pinAttemptFailed,
  pinLockAdjusted,
  pinLockCleared,
  selectPinLock,
} from '../slices/pinLockSlice';
import { selectSecrets } from '../slices/secretsSlice';
import { commitRecord, persistState } from './recordThunks';

const SALT_BYTE_COUNT = 16;

function encodeHex(bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Rejects if the PIN cannot be written. */
export const savePin =
  (pin) =>
  async (dispatch, _getState, { crypto }) => {
    const pinSalt = encodeHex(crypto.getRandomBytes(SALT_BYTE_COUNT));
    const pinHash = await crypto.hashSha256(pinSalt + pin);
    await dispatch(commitRecord({ type: 'pin', id: PIN_ID, pinHash, pinSalt }));
    dispatch(pinLockCleared());
  };

/** Resolves to whether `pin` is accepted. No PIN is accepted while the gate is locked. */
export const verifyPin =
  (pin) =>
  async (dispatch, getState, { crypto }) => {
    dispatch(pinLockAdjusted(Date.now()));
    if (selectPinLock(getState()).lockedUntil !== null) return false;

    const { pinHash, pinSalt } = selectSecrets(getState()).pinEntry.record;
    const isAccepted = (await crypto.hashSha256(pinSalt + pin)) === pinHash;
    dispatch(isAccepted ? pinLockCleared() : pinAttemptFailed(Date.now()));
    await dispatch(persistState());
    return isAccepted;
  };
