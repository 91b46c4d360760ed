import { formatCount } from './text';

/**
 * The only comparison of a scanned or typed code with an item's QR value: exact after trimming.
 * There is no case folding and no Unicode normalisation, and empty text never matches.
 */
export function isQrMatch(inputText, expectedValue) {
  const trimmedText = inputText.trim();
  return trimmedText !== '' && trimmedText === expectedValue.trim();
}

/** Returns the QR items among `items` whose value matches `inputText`. */
export function findItemsByCode(items, inputText) {
  return items.filter((item) => item.kind === 'qr' && isQrMatch(inputText, item.qrValue));
}

/**
 * Returns the exact payload of a camera event. On Android, `data` is a display value that rewrites
 * structured payloads such as `WIFI:`, and `raw` is the payload. iOS reports only `data`.
 */
export function getScannedText(event) {
  return event.raw ?? event.data ?? '';
}

export const MISMATCH_MESSAGE = 'Code does not match this item';

/** Names the items whose value is `inputText`, or returns `undefined` when there are none. */
export function describeCodeOwners(items, inputText) {
  const [firstItem, ...otherItems] = findItemsByCode(items, inputText);
  if (!firstItem) return undefined;
  const others =
    otherItems.length > 0 ? ` and ${formatCount(otherItems.length, 'other item')}` : '';
  return `This one is for “${firstItem.title}”${others}.`;
}
