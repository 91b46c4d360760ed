import { string } from 'yup';

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function countCodePoints(text) {
  return [...text].length;
}

/** PostgreSQL cannot store NUL or an unpaired surrogate, so the server rejects both. */
export function isStorableText(text) {
  return !UNSTORABLE_CHARACTER.test(text);
}

/**
 * Creates the schema of a text input. The text is validated after trimming.
 * Omit `requiredMessage` for an optional input.
 */
export function createTextSchema({ maxLength, requiredMessage }) {
  const schema = string()
    .trim()
    .test('maxLength', (text = '', context) => {
      const length = countCodePoints(text);
      const message = `Use ${maxLength} characters or fewer. This has ${length}.`;
      return length <= maxLength || context.createError({ message });
    })
    .test(
      'storable',
      'This has a hidden or broken character. Type it again instead of pasting.',
      (text = '') => isStorableText(text),
    );
  return requiredMessage ? schema.required(requiredMessage) : schema;
}

/** Returns "1 item" or "2 items". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first letters of the first two words of `name`: "AS" for "A. Staff". */
export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => ([...word][0] ?? '').toUpperCase()).join('');
}

export function isAsciiText(text) {
  return /^[\x20-\x7E]*$/.test(text);
}
