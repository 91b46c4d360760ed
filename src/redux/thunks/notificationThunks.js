import { selectDevices } from '../selectors/recordSelectors';

/** Calls the optional `notifier` service once for each child device. */
export const notifyChildren =
  (message) =>
  (_dispatch, getState, { notifier }) => {
    const children = selectDevices(getState()).filter((device) => device.role === 'child');
    for (const child of children) notifier?.notify(child.id, message);
  };
