import { expect, test } from '@playwright/test';

import { buildInstant, TEST_PIN } from '../test-utils/factories';
import { emitCode, openApp, restartApp } from './support/app';
import { enterPin, getItemRow, openSettings, openTab, pressButton } from './support/userActions';

const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function addItem(page, { title, qrValue }) {
  await pressButton(page, 'Add item');
  await fillField(page, 'Title', title);
  if (qrValue) {
    await page.getByRole('radio', { name: 'QR code' }).click();
    await fillField(page, 'QR string', qrValue);
  }
  await pressButton(page, 'Save');
}

test('a new user sets up a shop, works through a list and signs it off', async ({ page }) => {
  await page.clock.install({ time: buildInstant('08:42') });
  await openApp(page);
  await pressButton(page, /^Parent/);
  await enterPin(page, TEST_PIN.repeat(2));

  await openSettings(page, 'Staff');
  await fillField(page, 'Name', 'A. Staff');
  await pressButton(page, 'Add staff member');
  await pressButton(page, 'Back');
  await pressButton(page, /^Items,/);
  await addItem(page, { title: 'Lights' });
  await addItem(page, { title: 'Fridge', qrValue: 'KIT-01' });
  await addItem(page, { title: 'Gas', qrValue: 'KIT-02' });
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await getItemRow(page, 'Lights').click();
  await getItemRow(page, 'Fridge').click();
  await emitCode(page, 'KIT-01');
  await getItemRow(page, 'Gas').click();
  await pressButton(page, 'Type the code instead');
  await fillField(page, 'Type the code', 'KIT-02');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Register completion');
  await page.getByRole('radio', { name: 'A. Staff' }).click();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Opening registered')).toBeVisible();

  await restartApp(page);
  await expect(page.getByText(/^Registered \d\d:\d\d by A\. Staff$/)).toBeVisible();
  await expect(getItemRow(page, 'Fridge')).not.toBeChecked();
});
