import { object } from 'yup';
import { MAX_LENGTH } from './limits';
import { compareByOrder } from './records';
import { createTextSchema } from './text';

export const commentFormSchema = object({
  comment: createTextSchema({ maxLength: MAX_LENGTH.comment }),
});

export const FOLDERS = ['opening', 'closing'];

const UNCONFIRMED_STATE = Object.freeze({
  status: 'unconfirmed',
  comment: null,
  at: null,
  confirmationMethod: null,
});

export function getSessionId(date, folder) {
  return `${date}:${folder}`;
}

export function createSession({ date, folder, deviceId, itemStates }) {
  return { type: 'session', id: getSessionId(date, folder), date, folder, deviceId, itemStates };
}

/**
 * Returns the state of `item` in a current session. A state counts only while its `revisionId`
 * equals the item's, which is how an edit or a hold resets the item on every device.
 */
export function getItemState(session, item) {
  const itemState = session?.itemStates[item.id];
  return itemState?.revisionId === item.revisionId ? itemState : UNCONFIRMED_STATE;
}

/** Counts the states of a checklist. An empty checklist is never complete. */
export function countProgress(itemStates) {
  const countStatus = (status) => itemStates.filter((state) => state.status === status).length;
  const totalCount = itemStates.length;
  const doneCount = countStatus('done');
  const attentionCount = countStatus('attention');
  return {
    totalCount,
    doneCount,
    attentionCount,
    unconfirmedCount: totalCount - doneCount - attentionCount,
    hasProgress: doneCount + attentionCount > 0,
    isComplete: totalCount > 0 && doneCount === totalCount,
  };
}

export function getSessionProgress(session, items) {
  return countProgress(items.map((item) => getItemState(session, item)));
}

/** Returns "3 to check · 1 needs attention" or "Everything is checked". */
export function describeProgress({ isComplete, unconfirmedCount, attentionCount }) {
  if (isComplete) return 'Everything is checked';
  const parts = [];
  if (unconfirmedCount > 0) parts.push(`${unconfirmedCount} to check`);
  if (attentionCount > 0) {
    parts.push(`${attentionCount} ${attentionCount === 1 ? 'needs' : 'need'} attention`);
  }
  return parts.join(' · ');
}

/** Returns `item` as a completion record keeps it, independent of later edits. */
export function createSnapshotItem(item, itemState, locationName) {
  const { status, comment, confirmationMethod, at } = itemState;
  return {
    itemId: item.id,
    title: item.title,
    location: locationName,
    status,
    comment,
    confirmationMethod,
    at,
  };
}

/** Returns the first of `unfinishedItems` that follows `previousItem`, wrapping round at the end. */
export function findNextUnfinishedItem(unfinishedItems, previousItem) {
  const nextItem =
    previousItem &&
    unfinishedItems.find(
      (item) => compareByOrder(item, previousItem) > 0 && item.id !== previousItem.id,
    );
  return nextItem ?? unfinishedItems[0];
}
