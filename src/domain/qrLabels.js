// A "label" is `{ value, lines }`: one QR value, and the `{ title, location }` of each item using it.
import { findItemsByCode } from './qrMatching';

// At four bytes a code point, the name stays within the 255 bytes that file systems allow.
const FILE_NAME_TITLE_MAX_LENGTH = 40;

function createLabel(items, locations) {
  const lines = items.map(({ title, locationId }) => ({
    title,
    location: locations.find(({ id }) => id === locationId)?.name ?? null,
  }));
  const uniqueLines = new Map(lines.map((line) => [JSON.stringify(line), line]));
  return { value: items[0].qrValue.trim(), lines: [...uniqueLines.values()] };
}

/** Returns the label of the QR item `item`. It also names the other items in use with that value. */
export function createItemLabel(item, items, locations) {
  const otherItems = findItemsByCode(items, item.qrValue).filter(
    ({ id, active }) => active && id !== item.id,
  );
  return createLabel([item, ...otherItems], locations);
}

/** Returns one label for each distinct value among the QR items in use. */
export function createAllLabels(items, locations) {
  const qrItems = items.filter(({ kind, active }) => active && kind === 'qr');
  return qrItems.flatMap((item) => {
    const matchingItems = findItemsByCode(qrItems, item.qrValue);
    return matchingItems[0] === item ? createLabel(matchingItems, locations) : [];
  });
}

/** Keeps only letters and digits of the first title, so that it cannot name a path. */
export function getLabelFileName({ lines }) {
  const titleStart = [...lines[0].title].slice(0, FILE_NAME_TITLE_MAX_LENGTH).join('');
  const words = titleStart.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['label', ...words].join('-')}.png`;
}
