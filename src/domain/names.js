import { object } from 'yup';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

/** Names that differ only in letter case, spacing or Unicode form look the same in a picker. */
function getNameKey(name) {
  return name.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
}

function createNameSchema({ maxLength, otherRecords, describeDuplicate }) {
  const name = createTextSchema({ maxLength, requiredMessage: 'Enter a name.' }).test(
    'unique',
    (text = '', context) => {
      const key = getNameKey(text);
      const duplicate = otherRecords.find((record) => getNameKey(record.name) === key);
      // yup would expand a `${...}` in a message string, and this message holds the user's text.
      return !duplicate || context.createError({ message: () => describeDuplicate(duplicate) });
    },
  );
  return object({ name });
}

/** `renamedId` is the id of the location being renamed, if any. */
export function createLocationSchema(locations, renamedId) {
  return createNameSchema({
    maxLength: MAX_LENGTH.locationName,
    otherRecords: locations.filter(({ id }) => id !== renamedId),
    describeDuplicate: ({ name }) => `There is already a location called “${name}”.`,
  });
}

/** `staff` includes archived members. `renamedId` is the id of the one being renamed, if any. */
export function createStaffSchema(staff, renamedId) {
  return createNameSchema({
    maxLength: MAX_LENGTH.staffName,
    otherRecords: staff.filter(({ id }) => id !== renamedId),
    describeDuplicate: ({ name, archived }) =>
      archived
        ? `“${name}” is archived. Unarchive them, or add an initial if this is someone else.`
        : `“${name}” is already on the list. Add an initial to tell them apart.`,
  });
}
