import * as fc from 'fast-check';
import { describeCodeOwners, getScannedText, isQrMatch } from '../../src/domain/qrMatching';
import { buildItem, buildQrItem } from '../../test-utils/factories';
import qrCases from './qrCases.json';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };

const anyText = fc.string({ unit: 'binary' });
const trimmedCode = anyText.map((text) => text.trim()).filter((text) => text !== '');
const whitespace = fc.string({ unit: fc.constantFrom(' ', '\t', '\n', '\r', '\u00A0', '\u3000') });
const visibleCharacter = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 1 })
  .filter((character) => character.trim() !== '');

function expectProperty(arbitraries, predicate) {
  fc.assert(fc.property(...arbitraries, predicate), PROPERTY_OPTIONS);
}

describe('isQrMatch', () => {
  test.each(qrCases)('returns $isMatch for $name', ({ inputText, expectedValue, isMatch }) => {
    expect(isQrMatch(inputText, expectedValue)).toBe(isMatch);
  });

  test('ignores whitespace around either side', () => {
    expectProperty([trimmedCode, whitespace, whitespace], (code, prefix, suffix) =>
      isQrMatch(prefix + code + suffix, suffix + code + prefix),
    );
  });

  test('refuses a code with one more character at any index', () => {
    expectProperty([trimmedCode, visibleCharacter, fc.nat()], (code, character, offset) => {
      const index = offset % (code.length + 1);
      return !isQrMatch(code.slice(0, index) + character + code.slice(index), code);
    });
  });

  test('refuses whitespace inserted inside a code', () => {
    expectProperty(
      [trimmedCode, trimmedCode],
      (first, second) => !isQrMatch(`${first} ${second}`, first + second),
    );
  });

  test('refuses a code that differs in letter case', () => {
    expectProperty([fc.stringMatching(/^[a-z]+$/)], (code) => !isQrMatch(code.toUpperCase(), code));
  });

  test('never matches blank text', () => {
    expectProperty(
      [whitespace, fc.oneof(whitespace, anyText)],
      (blank, code) => !isQrMatch(blank, code),
    );
  });
});

describe('getScannedText', () => {
  test('prefers raw to the display value', () => {
    expect(getScannedText({ data: 'Shop x', raw: 'WIFI:S:Shop;P:x;;' })).toBe('WIFI:S:Shop;P:x;;');
  });

  test('returns empty text for a binary code that has no text', () => {
    expect(getScannedText({ data: null, raw: null })).toBe('');
  });
});

describe('describeCodeOwners', () => {
  test('counts the other items that share the code', () => {
    const items = ['Gas', 'Oven', 'Hob'].map((title) => buildQrItem({ title, qrValue: 'K' }));

    expect(describeCodeOwners(items, 'K')).toBe('This one is for “Gas” and 2 other items.');
  });

  test('ignores tap items', () => {
    expect(describeCodeOwners([buildItem({ qrValue: 'K' })], 'K')).toBeUndefined();
  });
});
