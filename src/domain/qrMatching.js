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
