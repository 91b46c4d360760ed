// "Values" are the item editor's inputs: `{ title, folder, locationId, kind, qrValue }`.
import { object, string } from 'yup';
import { FOLDER_LABELS } from './labels';
import { MAX_ITEMS_PER_FOLDER, MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

const REVISED_FIELDS = ['title', 'kind', 'qrValue', 'folder', 'active'];

// Sixteen characters, so a random byte selects one without bias. None resembles another character.
const CODE_ALPHABET = 'ACEFHKMNPRTX3479';
const CODE_GROUP_LENGTH = 3;
export const GENERATED_CODE_BYTE_COUNT = 2 * CODE_GROUP_LENGTH;

/** Returns a QR value such as "K7M-A3X" from `GENERATED_CODE_BYTE_COUNT` random bytes. */
export function formatGeneratedCode(bytes) {
  const text = Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('');
  return `${text.slice(0, CODE_GROUP_LENGTH)}-${text.slice(CODE_GROUP_LENGTH)}`;
}

/** Returns whether going from `item` to `editedItem` invalidates the item's checks. */
export function needsNewRevision(item, editedItem) {
  return REVISED_FIELDS.some((field) => item[field] !== editedItem[field]);
}

export function createEmptyValues({ folder, locationId = null }) {
  return { title: '', folder, locationId, kind: 'tap', qrValue: '' };
}

export function toItemValues({ title, folder, locationId, kind, qrValue }) {
  return { title, folder, locationId, kind, qrValue: qrValue ?? '' };
}

export function toItemFields({ title, folder, locationId, kind, qrValue }) {
  const storedQrValue = kind === 'qr' ? qrValue.trim() : null;
  return { title: title.trim(), folder, locationId, kind, qrValue: storedQrValue };
}

/**
 * Returns only the fields that the user changed, so that saving keeps what sync changed meanwhile.
 * `kind` and `qrValue` change together, because a QR item without a value is invalid.
 */
export function getChangedFields(initialValues, values) {
  const initialFields = toItemFields(initialValues);
  const fields = toItemFields(values);
  const changes = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== initialFields[name]),
  );
  return 'qrValue' in changes ? { ...changes, kind: fields.kind } : changes;
}

/** `items` holds every item, and `itemId` is the edited one's, if it exists. */
export function createItemSchema(items, itemId) {
  function hasRoom(folder, context) {
    const folderItems = items.filter((item) => item.folder === folder);
    const message = `${FOLDER_LABELS[folder]} is full: a folder holds ${MAX_ITEMS_PER_FOLDER} items. Delete one first.`;
    return (
      folderItems.length < MAX_ITEMS_PER_FOLDER ||
      folderItems.some((item) => item.id === itemId) ||
      context.createError({ message })
    );
  }
  const qrValueSchema = createTextSchema({
    maxLength: MAX_LENGTH.qrValue,
    requiredMessage: 'Type a string, generate one or read it from a label.',
  });
  return object({
    title: createTextSchema({ maxLength: MAX_LENGTH.itemTitle, requiredMessage: 'Enter a title.' }),
    folder: string().test('capacity', hasRoom),
    qrValue: string().when('kind', { is: 'qr', then: () => qrValueSchema }),
  });
}
