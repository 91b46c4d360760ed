import { Platform } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography';
import { wrapCode, wrapProse } from '../../domain/textWrapping';
import { createQrModules, QUIET_ZONE_MODULES } from './qrSymbol';

// All lengths are pixels of the saved image, which is 10 cm wide at 300 dpi.
const IMAGE_WIDTH = 1200;
const MARGIN = 48;
const BOTTOM_MARGIN = 88;
const TEXT_WIDTH = IMAGE_WIDTH - 2 * MARGIN;
const LINE_HEIGHT_EM = 1.3;
const MAX_TITLE_COUNT = 4;

// The app's code font joins pairs such as `!=` into one glyph, which SVG text on iOS cannot turn off.
const CODE_FONT = Platform.select({
  ios: 'Menlo',
  default: `${TEXT_STYLES.code.fontFamily}, monospace`,
});
const CODE_FONT_SIZES = [96, 68, 52];
const MAX_CODE_LINE_COUNT = 2;
const TITLE_STYLE = { fontFamily: `${TEXT_STYLES.label.fontFamily}, sans-serif`, fontSize: 66 };
const DETAIL_STYLE = { fontFamily: `${TEXT_STYLES.body.fontFamily}, sans-serif`, fontSize: 58 };
const PARAGRAPH_GAP = 32;

/** Uses the largest size at which `value` fits `MAX_CODE_LINE_COUNT` lines, else the smallest. */
function createValueParagraph(value) {
  const paragraphs = CODE_FONT_SIZES.map((fontSize) => ({
    lines: wrapCode(value, TEXT_WIDTH / fontSize),
    style: { fontFamily: CODE_FONT, fontSize },
    gap: 0,
  }));
  return paragraphs.find(({ lines }) => lines.length <= MAX_CODE_LINE_COUNT) ?? paragraphs.at(-1);
}

function createProseParagraph(text, style, gap) {
  return { lines: wrapProse(text, TEXT_WIDTH / style.fontSize), style, gap };
}

function createParagraphs({ value, lines }) {
  const paragraphs = [createValueParagraph(value)];
  for (const { title, location } of lines.slice(0, MAX_TITLE_COUNT)) {
    paragraphs.push(createProseParagraph(title, TITLE_STYLE, PARAGRAPH_GAP));
    if (location) paragraphs.push(createProseParagraph(location, DETAIL_STYLE, 0));
  }
  if (lines.length > MAX_TITLE_COUNT) {
    const text = `and ${lines.length - MAX_TITLE_COUNT} more`;
    paragraphs.push(createProseParagraph(text, DETAIL_STYLE, PARAGRAPH_GAP));
  }
  return paragraphs;
}

/**
 * Returns the geometry of the image of `label`: `{ width, height, code, textLines }`. Each module of
 * the code covers whole pixels, so its edges are sharp.
 */
export function createLabelLayout(label) {
  const moduleCount = createQrModules(label.value).size + 2 * QUIET_ZONE_MODULES;
  const codeSize = Math.floor(TEXT_WIDTH / moduleCount) * moduleCount;
  const codeOffset = Math.floor((IMAGE_WIDTH - codeSize) / 2);

  const textLines = [];
  let top = codeOffset + codeSize;
  for (const { lines, style, gap } of createParagraphs(label)) {
    top += gap;
    for (const text of lines) {
      textLines.push({ text, baseline: top + style.fontSize, style });
      top += Math.round(style.fontSize * LINE_HEIGHT_EM);
    }
  }
  // A multiple of 6 is a whole number of points at both iOS screen scales.
  const height = Math.ceil((top + BOTTOM_MARGIN) / 6) * 6;
  return { width: IMAGE_WIDTH, height, code: { offset: codeOffset, size: codeSize }, textLines };
}
