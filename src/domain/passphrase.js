import { object, string } from 'yup';
import { countCodePoints } from './text';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Keyboards encode an accented letter as one code point or as two. Nothing is trimmed. */
export function normalizePassphrase(passphrase = '') {
  return passphrase.normalize('NFC');
}

export function hasOuterWhitespace(passphrase) {
  return passphrase !== passphrase.trim();
}

export const newPassphraseSchema = object({
  passphrase: string().test(
    'minLength',
    `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    (text) => countCodePoints(normalizePassphrase(text)) >= MIN_PASSPHRASE_LENGTH,
  ),
  repeatedPassphrase: string()
    .required('Enter the passphrase again.')
    .test(
      'equal',
      'The two passphrases are different.',
      (text, { parent }) =>
        !text || normalizePassphrase(text) === normalizePassphrase(parent.passphrase),
    ),
});

export const existingPassphraseSchema = object({
  passphrase: string().required('Enter the passphrase of this backup.'),
});
