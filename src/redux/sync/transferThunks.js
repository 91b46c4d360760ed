// The requests of a cycle. The caller holds the sync lock. Each thunk rejects on the first failure.
import { toInstant } from '../../domain/dates';
import { createPushedEntries, resolvePulledRecord } from '../../domain/syncRules';
import { checkpointChanged, selectCheckpoint } from '../slices/syncCheckpointSlice';
import { pageStored } from '../slices/syncStatusSlice';
import { updateEntries } from '../thunks/recordThunks';
import { assertAccessCurrent } from './access';
import { readPushBatch, storePushedEntries } from './queueThunks';

/** Pulls and stores every page after the cursor. The cursor moves only after its page is stored. */
export const pullRecords =
  (access) =>
  async (dispatch, getState, { api }) => {
    let page;
    do {
      page = await api.pullRecords(access, selectCheckpoint(getState()).cursor);
      if (page.records.length > 0) {
        await dispatch(
          updateEntries(page.records, (record, currentEntry) => {
            assertAccessCurrent(getState(), access);
            return resolvePulledRecord(record, currentEntry);
          }),
        );
      }
      assertAccessCurrent(getState(), access);
      dispatch(checkpointChanged({ cursor: page.cursor }));
      dispatch(pageStored(page.records.length));
    } while (page.hasMore);
    dispatch(checkpointChanged({ lastReceivedAt: toInstant(Date.now()) }));
  };

/** Resolves to the server's rejections of `records`. */
const sendRecords =
  (access, records) =>
  async (dispatch, getState, { api, flushState }) => {
    const { lastAcknowledgedAt } = selectCheckpoint(getState());
    const response = await api.pushRecords(access, { records, lastAcknowledgedAt });
    assertAccessCurrent(getState(), access);
    // Written before the statuses: a restored server is detected only from this value.
    dispatch(checkpointChanged({ lastAcknowledgedAt: response.acknowledgedAt }));
    await flushState();
    return response.rejections;
  };

const pushBatch = (access, records) => async (dispatch, getState) => {
  let rejections;
  try {
    rejections = await dispatch(sendRecords(access, records));
  } catch (error) {
    if (error.kind === 'tooLarge' && records.length > 1) {
      const middleIndex = Math.ceil(records.length / 2);
      await dispatch(pushBatch(access, records.slice(0, middleIndex)));
      await dispatch(pushBatch(access, records.slice(middleIndex)));
      return;
    }
    if (error.kind !== 'tooLarge' && error.kind !== 'invalid') throw error;
    rejections = records.map((_record, index) => ({ index, message: error.message }));
  }
  assertAccessCurrent(getState(), access);
  await dispatch(storePushedEntries(createPushedEntries(records, rejections)));
};

/** Pushes no records. The server answers 409 if it was restored from before the previous push. */
export const detectRestore = (access) => pushBatch(access, []);

/** Pushes until the queue is empty. */
export const pushRecords = (access) => async (dispatch) => {
  let records = await dispatch(readPushBatch());
  while (records.length > 0) {
    await dispatch(pushBatch(access, records));
    records = await dispatch(readPushBatch());
  }
};
