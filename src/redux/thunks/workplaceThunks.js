import { getNextOrder } from '../../domain/ordering';
import { SETTINGS_ID } from '../../domain/records';
import { selectEntry, selectLocations, selectWeeklyClosed } from '../selectors/recordSelectors';
import { saveRecords } from './recordThunks';

/** Resolves to the id of the new record. */
const addRecord =
  (fields) =>
  async (dispatch, _getState, { crypto }) => {
    const id = crypto.createUuid();
    await dispatch(saveRecords([{ id, ...fields }]));
    return id;
  };

/** Applies `changes` to a location, staff member or closed date as it is now. */
export const updateRecord = (record, changes) => (dispatch, getState) =>
  dispatch(saveRecords([{ ...selectEntry(getState(), record).record, ...changes }]));

export const addLocation = (name) => (dispatch, getState) => {
  const order = getNextOrder(selectLocations(getState()));
  return dispatch(addRecord({ type: 'location', name, order, deleted: false }));
};

export const addStaffMember = (name) => addRecord({ type: 'staff', name, archived: false });

export const addClosedDate = ({ date, label }) =>
  addRecord({ type: 'closedDate', date, label, deleted: false });

/** `weekday` is 0 for Sunday. */
export const toggleWeeklyClosed = (weekday) => (dispatch, getState) => {
  const weekdays = selectWeeklyClosed(getState());
  const weeklyClosed = weekdays.includes(weekday)
    ? weekdays.filter((closedWeekday) => closedWeekday !== weekday)
    : [...weekdays, weekday].sort();
  return dispatch(saveRecords([{ type: 'settings', id: SETTINGS_ID, weeklyClosed }]));
};
