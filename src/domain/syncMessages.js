import { formatShortDate } from './dates';
import { FOLDER_LABELS } from './labels';
import { formatCount } from './text';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function formatDelay(seconds) {
  return seconds > SECONDS_PER_HOUR
    ? formatCount(Math.ceil(seconds / SECONDS_PER_HOUR), 'hour')
    : formatCount(Math.max(1, Math.ceil(seconds / SECONDS_PER_MINUTE)), 'minute');
}

/** Returns the message for an `ApiError`, or for a storage error, which has no `kind`. */
export function describeSyncError({ kind, retryAfterSeconds }) {
  switch (kind) {
    case undefined:
      return 'This device may be out of storage. Free some space and try again.';
    case 'unreachable':
      return 'Could not reach the server. Check the connection and try again.';
    case 'unauthorized':
      return 'This key was not recognised. Check it against Settings → Sync on the parent device.';
    case 'forbidden':
      return 'The server no longer accepts changes from this device.';
    case 'rateLimited':
      return `Too many tries. Try again in ${formatDelay(retryAfterSeconds)}.`;
    default:
      return 'The server refused the request. Flipsign may need an update.';
  }
}

const describeChecklist = ({ folder, date }) =>
  `${FOLDER_LABELS[folder]}, ${formatShortDate(date)}`;

const DESCRIBERS_BY_TYPE = {
  device: () => 'Device details',
  settings: () => 'Weekly closed days',
  pin: () => 'Administrator PIN',
  location: ({ name }) => `Location: ${name}`,
  staff: ({ name }) => `Staff: ${name}`,
  item: ({ title }) => `Item: ${title}`,
  closedDate: ({ date }) => `Closed day: ${formatShortDate(date)}`,
  session: (record) => `Checks: ${describeChecklist(record)}`,
  completionRecord: (record) => `Registration: ${describeChecklist(record)}`,
  handoverNote: ({ staffName, date }) => `Note: ${staffName}, ${formatShortDate(date)}`,
};

/** Names `record` in the list of failed changes. */
export function describeRecord(record) {
  return DESCRIBERS_BY_TYPE[record.type](record);
}
