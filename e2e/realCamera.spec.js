// The label that the app draws is fed to Chromium's fake capture device and read by expo-camera.
import { writeFileSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { buildQrItem } from '../test-utils/factories';
import { openApp } from './support/app';
import { launchOptions, PREVIEW_URL } from './support/createBaseConfig';
import { openFirstLabel } from './support/labels';
import { getItemRow } from './support/userActions';

const FRAME_SIZE = { width: 640, height: 480 };

const records = [
  buildQrItem({ title: 'Fridge', qrValue: '厨房-01 🍳', order: 0 }),
  buildQrItem({ title: 'Gas valve', qrValue: 'KIT-02', order: 1 }),
];

/** Returns a camera frame that shows the label of the first item, as a JPEG. */
async function captureLabelFrame(page) {
  await openApp(page, { records });
  await openFirstLabel(page);
  const label = await page.getByRole('img', { name: /^QR label/ }).screenshot();
  await page.setViewportSize(FRAME_SIZE);
  await page.setContent(
    `<body style="background: #987; text-align: center">
      <img src="data:image/png;base64,${label.toString('base64')}" style="height: 90vh; rotate: 6deg">
    </body>`,
  );
  return page.screenshot({ type: 'jpeg', quality: 80 });
}

const test = baseTest.extend({
  /** The app, in a browser whose camera sees the label of "Fridge". */
  cameraPage: async ({ page, playwright }, use, testInfo) => {
    const videoPath = testInfo.outputPath('label.mjpeg');
    writeFileSync(videoPath, await captureLabelFrame(page));
    const browser = await playwright.chromium.launch({
      ...launchOptions,
      args: [
        ...launchOptions.args,
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
    const cameraPage = await browser.newPage({ baseURL: PREVIEW_URL, permissions: ['camera'] });
    await openApp(cameraPage, { records, camera: 'real' });
    await use(cameraPage);
    await browser.close();
  },
});

test('an item turns Done when the camera sees its label', async ({ cameraPage }) => {
  await getItemRow(cameraPage, 'Fridge').click();

  await expect(getItemRow(cameraPage, 'Fridge')).toHaveAccessibleName(/Done, Scanned/);
});

test('the label of another item is a mismatch', async ({ cameraPage }) => {
  await getItemRow(cameraPage, 'Gas valve').click();

  await expect(cameraPage.getByText('Code does not match this item')).toBeVisible();
  await cameraPage.getByRole('button', { name: 'Back' }).click();
  await expect(getItemRow(cameraPage, 'Gas valve')).not.toBeChecked();
});
