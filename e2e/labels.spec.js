import { expect, test } from '@playwright/test';
import { buildLocation, buildQrItem } from '../test-utils/factories';
import { openApp } from './support/app';
import {
  capturePrintHtml,
  decodeAllQrCodes,
  decodeQrCode,
  downloadLabelImage,
  openFirstLabel,
  printToPdf,
  readPdfPageTexts,
  renderPdfPages,
} from './support/labels';
import { openSettings } from './support/userActions';

const QR_VALUES = {
  ASCII: 'KIT-01',
  Japanese: '厨房の冷蔵庫-01',
  emoji: '👩🏽‍🍳🧊 fridge',
  'a URL': 'https://example.com/labels?id=7&name=caf%C3%A9#top',
  '200 four-byte characters': '𠮷🍳'.repeat(100),
};

async function openLabel(page, itemFields) {
  const location = buildLocation();
  await openApp(page, {
    records: [location, buildQrItem({ locationId: location.id, ...itemFields })],
  });
  await openFirstLabel(page);
}

function findNumbers(text, prefix) {
  return text.match(new RegExp(`(?<=${prefix})\\d+`, 'g')).sort();
}

function isWhitePixel({ data, width }, x, y) {
  const offset = (y * width + x) * 4;
  return data.readUInt32BE(offset) === 0xffffffff;
}

for (const [description, qrValue] of Object.entries(QR_VALUES)) {
  test(`the saved image decodes to ${description}`, async ({ page }) => {
    await openLabel(page, { qrValue });

    const image = await downloadLabelImage(page, 'Save image');

    expect(decodeQrCode(image)).toBe(qrValue);
  });

  test(`the printed page decodes to ${description}`, async ({ page, context }) => {
    await openLabel(page, { qrValue });

    const pdf = await printToPdf(context, await capturePrintHtml(page, 'Print'), 'A4');

    expect(decodeQrCode(renderPdfPages(pdf)[0])).toBe(qrValue);
  });
}

test('the shared image has a white quiet zone of four modules in the dark theme', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openLabel(page, { qrValue: 'KIT-01' });

  const image = await downloadLabelImage(page, 'Share');

  // The diagonal meets the finder pattern, whose outer ring is one module thick.
  const diagonal = Array.from({ length: image.width }, (_, xy) => isWhitePixel(image, xy, xy));
  const quietZoneWidth = diagonal.indexOf(false);
  const moduleWidth = diagonal.indexOf(true, quietZoneWidth) - quietZoneWidth;
  expect(image.width).toBe(1200);
  expect(quietZoneWidth / moduleWidth).toBeGreaterThanOrEqual(4);
});

test('markup in a title and a string is printed as text', async ({ page, context }) => {
  await openLabel(page, { title: '</div><b>"Bold"', qrValue: '<i>../x' });

  const pdf = await printToPdf(context, await capturePrintHtml(page, 'Print'), 'A4');

  const [text] = readPdfPageTexts(pdf);
  expect(text).toContain('</div><b>"Bold"');
  expect(text).toContain('<i>../x');
});

for (const format of ['A4', 'Letter']) {
  test(`no label is split across ${format} pages`, async ({ page, context }) => {
    const records = Array.from({ length: 40 }, (_, index) =>
      buildQrItem({
        qrValue: `CODE-${index}`,
        title: `${'Long title '.repeat(index % 5)}END${index}`,
        order: index,
      }),
    );
    await openApp(page, { records });
    await openSettings(page, 'Items');

    const pdf = await printToPdf(context, await capturePrintHtml(page, 'Print all labels'), format);

    // A label starts with its code and ends with its title, so both must be on one page.
    const codeIndexesByPage = await Promise.all(
      renderPdfPages(pdf).map(async (image) =>
        findNumbers((await decodeAllQrCodes(image)).join(), 'CODE-'),
      ),
    );
    expect(codeIndexesByPage.length).toBeGreaterThan(1);
    expect(codeIndexesByPage.flat()).toHaveLength(records.length);
    expect(readPdfPageTexts(pdf).map((text) => findNumbers(text, 'END'))).toEqual(
      codeIndexesByPage,
    );
  });
}

test('a string with more titles than fit a page gets a whole label on each page', async ({
  page,
  context,
}) => {
  const location = buildLocation({ name: '厨'.repeat(40) });
  const records = Array.from({ length: 36 }, (_, index) =>
    buildQrItem({
      title: `${'冷'.repeat(54)} END${index}`,
      qrValue: QR_VALUES['200 four-byte characters'],
      locationId: location.id,
    }),
  );
  await openApp(page, { records: [location, ...records] });
  await openSettings(page, 'Items');

  const pdf = await printToPdf(context, await capturePrintHtml(page, 'Print all labels'), 'Letter');

  expect(readPdfPageTexts(pdf).map((text) => findNumbers(text, 'END').length)).toEqual([18, 18]);
});
