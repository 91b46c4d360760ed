import { countCodePoints } from '../../domain/text';
import { createQrModules, createQrSvgMarkup } from './qrSymbol';

// A label past any of these limits takes the full page width instead of a third of it.
const REGULAR_LABEL_LIMITS = { moduleCount: 53, textLength: 80, lineCount: 4 };
const SHORT_TEXT_MAX_LENGTH = 14;
// This many titles of the maximum length fit a Letter page under the largest code.
const MAX_LINES_PER_LABEL = 18;

// Labels are inline blocks because neither WebKit nor Chromium splits one across pages. Widths are
// relative, so the same markup fits A4 and Letter.
const STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; }
body { color: #000; background: #fff; font: 10pt/1.3 system-ui, sans-serif; }
.label { display: inline-block; vertical-align: top; width: 32%; margin: 0.6%;
  padding: 2mm 3mm 4mm; border: 0.2mm dashed #777; border-radius: 3mm;
  text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
.label svg { display: block; width: 100%; max-width: 85mm; margin: 0 auto; }
.value { font-family: ui-monospace, Menlo, monospace; font-weight: 600; white-space: break-spaces;
  font-variant-ligatures: none; }
.value.short { font-size: 15pt; }
.line { padding-top: 2mm; break-inside: avoid; }
.title { font-weight: 600; }
.location { font-size: 9pt; }
.large { width: 98%; }
.columns { column-count: 3; font-size: 8pt; }
.columns .location { font-size: 7pt; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createLineHtml({ title, location }) {
  const locationHtml = location ? `<p class="location" dir="auto">${escapeHtml(location)}</p>` : '';
  return `<div class="line"><p class="title" dir="auto">${escapeHtml(title)}</p>${locationHtml}</div>`;
}

/** Repeats a label whose titles would not fit one page, with the next titles on each copy. */
function splitLabel(label) {
  if (label.lines.length <= MAX_LINES_PER_LABEL) return [label];
  return [
    { ...label, lines: label.lines.slice(0, MAX_LINES_PER_LABEL) },
    ...splitLabel({ ...label, lines: label.lines.slice(MAX_LINES_PER_LABEL) }),
  ];
}

function createLabelBlock({ value, lines }) {
  const modules = createQrModules(value);
  const textLength = countCodePoints(value);
  const hasManyLines = lines.length > REGULAR_LABEL_LIMITS.lineCount;
  const isLarge =
    hasManyLines ||
    modules.size > REGULAR_LABEL_LIMITS.moduleCount ||
    textLength > REGULAR_LABEL_LIMITS.textLength;
  const html = [
    `<section class="${isLarge ? 'label large' : 'label'}">`,
    createQrSvgMarkup(modules),
    `<p class="${textLength > SHORT_TEXT_MAX_LENGTH ? 'value' : 'value short'}">`,
    `${escapeHtml(value)}</p>`,
    `<div class="${hasManyLines ? 'columns' : 'lines'}">${lines.map(createLineHtml).join('')}</div>`,
    '</section>',
  ].join('');
  return { isLarge, html };
}

/**
 * Returns a printable document of cut-out labels. Each of `labels` is
 * `{ value, lines: [{ title, location }] }`.
 * Full-width labels come last, so they leave no gaps in the rows of regular ones.
 */
export function createLabelSheetHtml(labels) {
  const blocks = labels.flatMap(splitLabel).map(createLabelBlock);
  const body = [
    ...blocks.filter(({ isLarge }) => !isLarge),
    ...blocks.filter(({ isLarge }) => isLarge),
  ]
    .map(({ html }) => html)
    .join('');
  return (
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Flipsign labels</title>' +
    `<style>${STYLES}</style></head><body>${body}</body></html>`
  );
}
