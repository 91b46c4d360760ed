import { toInstant } from '../../domain/dates';
import { FOLDER_LABELS, STATUS_LABELS } from '../../domain/labels';
import { isQrMatch } from '../../domain/qrMatching';
import { createSession } from '../../domain/sessions';
import {
  selectCurrentSession,
  selectItemState,
  selectProgress,
  selectScannableItem,
  selectSessionDate,
  selectSnapshotItems,
} from '../selectors/checklistSelectors';
import { selectToday } from '../slices/clockSlice';
import { selectDeviceId } from '../slices/installationSlice';
import { notifyChildren } from './notificationThunks';
import { commitRecord, saveRecords } from './recordThunks';

const saveSession = (fields) => (dispatch, getState) =>
  dispatch(saveRecords([createSession({ ...fields, deviceId: selectDeviceId(getState()) })]));

const changeItemState = (item, changes) => (dispatch, getState) => {
  const state = getState();
  const { folder, revisionId } = item;
  const previousState = selectItemState(state, item);
  // `at` is the time of the last status change; editing a comment keeps it.
  const at = changes.status || !previousState.at ? toInstant(Date.now()) : previousState.at;
  const itemStates = {
    ...selectCurrentSession(state, folder)?.itemStates,
    [item.id]: { ...previousState, ...changes, at, revisionId },
  };
  return dispatch(saveSession({ date: selectSessionDate(state, folder), folder, itemStates }));
};

export const confirmTapItem = (item) =>
  changeItemState(item, { status: 'done', confirmationMethod: 'tap' });

export const clearItemStatus = (item) =>
  changeItemState(item, { status: 'unconfirmed', confirmationMethod: null });

export const saveItemComment = (item, comment) => changeItemState(item, { comment });

/** Marks `item` Needs attention and sets its comment, which may be `null`. */
export const flagItem = (item, comment) => (dispatch) => {
  dispatch(notifyChildren(`${STATUS_LABELS.attention}: ${item.title}`));
  return dispatch(
    changeItemState(item, { status: 'attention', confirmationMethod: null, comment }),
  );
};

/**
 * Marks a QR item Done if `inputText` matches its current value, and returns whether it did.
 * `confirmationMethod` is 'scan' or 'manual'.
 */
export const confirmQrItem =
  ({ itemId, folder, inputText, confirmationMethod }) =>
  (dispatch, getState) => {
    const item = selectScannableItem(getState(), { itemId, folder });
    if (!item || !isQrMatch(inputText, item.qrValue)) return false;
    dispatch(changeItemState(item, { status: 'done', confirmationMethod }));
    return true;
  };

/** Ends yesterday's carry-over on every device by creating today's session. */
export const startTodaySession = (folder) => (dispatch, getState) =>
  dispatch(saveSession({ date: selectToday(getState()), folder, itemStates: {} }));

/**
 * Writes a completion record and then resets the session, so a failure in between loses nothing.
 * Resolves to the record, or to `null` if the checklist is not complete.
 */
export const registerCompletion =
  ({ folder, staffMember }) =>
  async (dispatch, getState, { crypto }) => {
    const state = getState();
    if (!selectProgress(state, folder).isComplete) return null;

    const date = selectSessionDate(state, folder);
    const record = {
      type: 'completionRecord',
      id: crypto.createUuid(),
      date,
      folder,
      staffId: staffMember.id,
      staffName: staffMember.name,
      completedAt: toInstant(Date.now()),
      items: selectSnapshotItems(state, folder),
    };
    await dispatch(commitRecord(record));
    await dispatch(saveSession({ date, folder, itemStates: {} }));
    dispatch(notifyChildren(`${FOLDER_LABELS[folder]} registered by ${staffMember.name}`));
    return record;
  };
