import { createTextSchema, getInitials } from '../../src/domain/text';

const schema = createTextSchema({ maxLength: 3, requiredMessage: 'Required.' });

test('counts an emoji as one character', () => {
  expect(schema.isValidSync('🍳🍳🍳')).toBe(true);
});

test('does not count surrounding whitespace', () => {
  expect(schema.isValidSync('  abc\n')).toBe(true);
});

test.each([
  { text: ' \u3000', expectedMessage: 'Required.' },
  { text: 'abcd', expectedMessage: 'Use 3 characters or fewer. This has 4.' },
  { text: 'a\0', expectedMessage: 'hidden or broken character' },
  { text: 'a\uD83C', expectedMessage: 'hidden or broken character' },
])('refuses input %# with "$expectedMessage"', ({ text, expectedMessage }) => {
  expect(() => schema.validateSync(text)).toThrow(expectedMessage);
});

test.each([
  ['A. Staff', 'AS'],
  ['mina', 'M'],
  ['𠮷田 花子', '𠮷花'],
])('returns the initials of %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
