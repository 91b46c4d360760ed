import { create } from 'qrcode';

/** Level M restores about 15% of a worn or stained code. */
export const ERROR_CORRECTION_LEVEL = 'M';

export const QUIET_ZONE_MODULES = 4;

/** Returns `{ size, data }`: the modules per side, and one byte per module, row by row. */
export function createQrModules(value) {
  return create(value, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules;
}

/** Returns SVG markup of `modules`, black on white with the quiet zone, that fills its container. */
export function createQrSvgMarkup({ size, data }) {
  const rowPaths = Array.from({ length: size }, (_, rowIndex) => {
    const bits = data.slice(rowIndex * size, (rowIndex + 1) * size).join('');
    const y = rowIndex + QUIET_ZONE_MODULES;
    return Array.from(bits.matchAll(/1+/g), ({ 0: run, index }) => {
      return `M${index + QUIET_ZONE_MODULES} ${y}h${run.length}v1h-${run.length}z`;
    }).join('');
  });
  const side = size + 2 * QUIET_ZONE_MODULES;
  return (
    `<svg viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges">` +
    `<rect width="${side}" height="${side}" fill="#fff"/><path d="${rowPaths.join('')}"/></svg>`
  );
}
