import { wrapCode, wrapProse } from '../../src/domain/textWrapping';

test('breaks prose between words', () => {
  expect(wrapProse('Check the walk-in fridge', 7.5)).toEqual(['Check the', 'walk-in fridge']);
});

test('breaks text without spaces between characters', () => {
  expect(wrapProse('厨房の冷蔵庫', 4.5)).toEqual(['厨房の冷', '蔵庫']);
});

test('keeps every space of a code', () => {
  expect(wrapCode('BACK  DOOR', 4).join('')).toBe('BACK  DOOR');
});

test('breaks a code at its own line breaks', () => {
  expect(wrapCode('BEGIN\r\nEND', 20)).toEqual(['BEGIN', 'END']);
});

test.each(['👩🏽‍🍳', '🇯🇵', 'e\u0301', '𠮷'])('never splits %s', (cluster) => {
  expect(wrapCode(cluster.repeat(2), 1)).toEqual([cluster, cluster]);
});
