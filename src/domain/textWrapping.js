// SVG text does not wrap and cannot be measured before it is drawn, so lines are broken by
// estimated widths, in ems. The estimates err on the wide side.

// A base character with its combining marks, skin tone and joined emoji, or a flag.
const CHARACTER_CLUSTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D[^])*/gu;

const FULL_WIDTH_EM = 1.05;
const EMOJI_WIDTH_EM = 1.35;
const MONOSPACE_WIDTH_EM = 0.62;
const FIRST_FULL_WIDTH_CODE_POINT = 0x0530;
const PROPORTIONAL_WIDTHS = [
  { pattern: /[ .,:;!'|ijlI]/, widthEm: 0.32 },
  { pattern: /[ftr()-]/, widthEm: 0.44 },
  { pattern: /[mwMW@%]/, widthEm: 1 },
  { pattern: /[a-z0-9]/, widthEm: 0.62 },
  { pattern: /[ -~]/, widthEm: 0.8 },
];

function estimateClusterWidth(cluster, isMonospace) {
  if (/[\u2190-\u2BFF\uFE0F\u{10000}-\u{10FFFF}]/u.test(cluster)) return EMOJI_WIDTH_EM;
  if (cluster.codePointAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return FULL_WIDTH_EM;
  if (isMonospace) return MONOSPACE_WIDTH_EM;
  return PROPORTIONAL_WIDTHS.find(({ pattern }) => pattern.test(cluster))?.widthEm ?? 0.95;
}

function splitClusters(text) {
  return text.match(CHARACTER_CLUSTER) ?? [];
}

function estimateWidth(text, isMonospace) {
  return splitClusters(text).reduce(
    (total, cluster) => total + estimateClusterWidth(cluster, isMonospace),
    0,
  );
}

function fillLines(segments, fitsLine) {
  const lines = [];
  for (const segment of segments) {
    if (lines.length > 0 && fitsLine(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
    else lines.push(segment);
  }
  return lines;
}

/** Breaks prose at spaces, and inside a word only when the word is wider than `maxWidthEm`. */
export function wrapProse(text, maxWidthEm) {
  const fitsLine = (line) => estimateWidth(line.trim(), false) <= maxWidthEm;
  const segments = text
    .split(/\s+/)
    .flatMap((word) => (fitsLine(word) ? `${word} ` : splitClusters(`${word} `)));
  return fillLines(segments, fitsLine).map((line) => line.trim());
}

/** Breaks monospaced text at its own line breaks and wherever a line is full. Spaces are kept. */
export function wrapCode(text, maxWidthEm) {
  const fitsLine = (line) => estimateWidth(line, true) <= maxWidthEm;
  return text.split(/\r\n|[\r\n]/).flatMap((line) => fillLines(splitClusters(line), fitsLine));
}
