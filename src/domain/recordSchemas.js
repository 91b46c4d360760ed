// The record schemas, equal to those in server/flipsign_server/record_schemas.py. They are plain
// predicates because a restore validates about 180,000 snapshot items for five years of history,
// which is too slow with yup on Hermes.
import { CONFIRMATION_METHOD_LABELS, STATUS_LABELS } from './labels';
import { MAX_LENGTH } from './limits';
import { PIN_ID, SETTINGS_ID } from './records';
import { FOLDERS, getSessionId } from './sessions';
import { countCodePoints, isStorableText } from './text';

const DATE_SOURCE = '(?!0000)\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_SOURCE = '(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d(?:\\.\\d{1,6})?';
const SHORTEST_MONTH_DAY_COUNT = 28;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const isBoolean = (value) => typeof value === 'boolean';
const allowNull = (isValid) => (value) => value === null || isValid(value);
const matchOneOf = (values) => (value) => values.includes(value);
const matchPattern = (pattern) => (value) => typeof value === 'string' && pattern.test(value);
const matchArray = (isValid) => (value) => Array.isArray(value) && value.every(isValid);

function matchText(maxLength, minLength = 1) {
  return (value) =>
    typeof value === 'string' &&
    value.length >= minLength &&
    (value.length <= maxLength || countCodePoints(value) <= maxLength) &&
    isStorableText(value);
}

/** `text` starts with `YYYY-MM-DD`. `Date.UTC` moves a day such as 30 February into the next month. */
function hasExistingDay(text) {
  const day = Number(text.slice(8, 10));
  if (day <= SHORTEST_MONTH_DAY_COUNT) return true;
  const timestamp = Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day);
  return new Date(timestamp).getUTCDate() === day;
}

function matchCalendarPattern(source) {
  const isMatch = matchPattern(new RegExp(`^${source}$`));
  return (value) => isMatch(value) && hasExistingDay(value);
}

/** Returns a function that gives the name of an object's first invalid or unknown field. */
function createFieldValidator(predicatesByName) {
  const fieldNames = Object.keys(predicatesByName);
  return (object) => {
    const invalidName = fieldNames.find((name) => !predicatesByName[name](object[name], object));
    const actualNames = Object.keys(object);
    if (invalidName !== undefined || actualNames.length === fieldNames.length) return invalidName;
    return actualNames.find((name) => !fieldNames.includes(name));
  };
}

function matchObject(predicatesByName) {
  const findField = createFieldValidator(predicatesByName);
  return (value) => isObject(value) && findField(value) === undefined;
}

const isUuid = matchPattern(/^[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/);
const isDate = matchCalendarPattern(DATE_SOURCE);
const isInstant = matchCalendarPattern(`${DATE_SOURCE}T${TIME_SOURCE}Z`);
const isFolder = matchOneOf(FOLDERS);
const isTitle = matchText(MAX_LENGTH.itemTitle);
const isQrValue = matchText(MAX_LENGTH.qrValue);
const isLocationName = matchText(MAX_LENGTH.locationName);
const isStaffName = matchText(MAX_LENGTH.staffName);
const isWeekdayArray = matchArray(matchOneOf(WEEKDAYS));

const CHECK_FIELDS = {
  status: matchOneOf(Object.keys(STATUS_LABELS)),
  comment: allowNull(matchText(MAX_LENGTH.comment, 0)),
  confirmationMethod: matchOneOf([null, 'tap', ...Object.keys(CONFIRMATION_METHOD_LABELS)]),
  at: isInstant,
};

const isItemState = matchObject({ ...CHECK_FIELDS, revisionId: isUuid });

const isSnapshotItem = matchObject({
  ...CHECK_FIELDS,
  itemId: isUuid,
  title: isTitle,
  location: allowNull(isLocationName),
});

const FIELDS_BY_TYPE = {
  device: { role: matchOneOf(['parent', 'child']), createdAt: isInstant },
  settings: {
    id: matchOneOf([SETTINGS_ID]),
    weeklyClosed: (value) => isWeekdayArray(value) && value.length <= WEEKDAYS.length,
  },
  pin: {
    id: matchOneOf([PIN_ID]),
    pinHash: matchPattern(/^[0-9a-fA-F]{64}$/),
    pinSalt: matchText(Infinity),
  },
  location: { name: isLocationName, order: Number.isSafeInteger, deleted: isBoolean },
  staff: { name: isStaffName, archived: isBoolean },
  item: {
    folder: isFolder,
    title: isTitle,
    locationId: allowNull(isUuid),
    kind: matchOneOf(['tap', 'qr']),
    qrValue: (value, item) => (value === null ? item.kind !== 'qr' : isQrValue(value)),
    active: isBoolean,
    order: Number.isSafeInteger,
    deleted: isBoolean,
    revisionId: isUuid,
  },
  closedDate: {
    date: isDate,
    label: allowNull(matchText(MAX_LENGTH.closedDateLabel, 0)),
    deleted: isBoolean,
  },
  session: {
    id: (value, { date, folder }) =>
      isDate(date) && isFolder(folder) && value === getSessionId(date, folder),
    date: isDate,
    folder: isFolder,
    deviceId: isUuid,
    itemStates: (value) =>
      isObject(value) &&
      Object.keys(value).every(isUuid) &&
      Object.values(value).every(isItemState),
  },
  completionRecord: {
    date: isDate,
    folder: isFolder,
    staffId: isUuid,
    staffName: isStaffName,
    completedAt: isInstant,
    items: matchArray(isSnapshotItem),
  },
  handoverNote: {
    date: isDate,
    staffId: isUuid,
    staffName: isStaffName,
    text: matchText(MAX_LENGTH.noteText),
    createdAt: isInstant,
  },
};

const VALIDATORS_BY_TYPE = new Map(
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) => [
    type,
    createFieldValidator({ type: matchOneOf([type]), id: isUuid, updatedAt: isInstant, ...fields }),
  ]),
);

/** Returns the name of the first invalid, missing or unknown field, or `undefined` if none is. */
export function findInvalidField(record) {
  const findField = VALIDATORS_BY_TYPE.get(record?.type);
  return findField ? findField(record) : 'type';
}
