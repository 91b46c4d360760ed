import { createLabelSheetHtml } from '../../src/services/labels/createLabelSheetHtml';

const MARKUP = '</div><b>"&\'';
const ESCAPED_MARKUP = '&#60;/div&#62;&#60;b&#62;&#34;&#38;&#39;';

test.each([
  ['value', { value: MARKUP, lines: [] }],
  ['title', { value: 'A', lines: [{ title: MARKUP, location: null }] }],
  ['location', { value: 'A', lines: [{ title: 'A', location: MARKUP }] }],
])('escapes the %s', (_fieldName, label) => {
  const html = createLabelSheetHtml([label]);

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<b>');
});
