// Texts at their length limits.
const SENTENCE = 'The seal on the left door is loose again and the engineer comes on Friday. ';

export const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausen Jr.';
export const LONGEST_LOCATION = 'The storeroom behind the upstairs office';
export const LONGEST_TITLE = 'Check that the walk-in fridge and both freezers are all shut';
export const LONGEST_COMMENT = SENTENCE.repeat(3).slice(0, 200);
export const LONGEST_NOTE = SENTENCE.repeat(7).slice(0, 500);
