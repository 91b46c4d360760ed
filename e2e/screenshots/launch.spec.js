import { expect, test } from '../support/screenshotTest';

test('first launch', async ({ page, open, capture }) => {
  await open();

  await expect(page.getByText('Flipsign').first()).toBeVisible();
  await capture('first-launch');
});
