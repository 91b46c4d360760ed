import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { openSettings, pressButton } from './userActions';

const PRINT_RESOLUTION_DPI = '200';

// Without `wasmBinary`, the decoder requests its WebAssembly file from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Opens the label of the first item in the Opening folder. */
export async function openFirstLabel(page) {
  await openSettings(page, 'Items');
  await page
    .getByRole('button', { name: /^Edit / })
    .first()
    .click();
  await pressButton(page, 'Show QR');
}

/** Presses the button `name`, and returns the PNG that the browser stand-in downloads, decoded. */
export async function downloadLabelImage(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return PNG.sync.read(readFileSync(await download.path()));
}

/** Presses the button `name`, and returns the HTML that the app sends to the print dialog. */
export async function capturePrintHtml(page, name) {
  await pressButton(page, name);
  const html = await page.waitForFunction(() =>
    window.flipsignDev.services.printing.printedDocuments.at(-1),
  );
  return html.jsonValue();
}

/** Prints `html` on paper of `format` in a new page of `context`, and returns the PDF bytes. */
export async function printToPdf(context, html, format) {
  const page = await context.newPage();
  await page.setContent(html);
  return page.pdf({ format });
}

export function readPdfPageTexts(pdf) {
  const text = execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}

export function renderPdfPages(pdf) {
  return readPdfPageTexts(pdf).map((_text, index) => {
    const options = ['-png', '-singlefile', '-f', `${index + 1}`, '-r', PRINT_RESOLUTION_DPI, '-'];
    return PNG.sync.read(execFileSync('pdftoppm', options, { input: pdf }));
  });
}

/** Decodes with jsQR, which shares no code with the app's encoder. */
export function decodeQrCode({ data, width, height }) {
  const { binaryData } = jsQR(new Uint8ClampedArray(data), width, height);
  return Buffer.from(binaryData).toString('utf8');
}

/** Returns the text of every QR code in `image`. jsQR finds only one, so this uses ZXing. */
export async function decodeAllQrCodes(image) {
  const results = await readBarcodes(image, { formats: ['QRCode'] });
  return results.map(({ text }) => text);
}
