import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, restartApp } from '../../test-utils/renderApp';
import {
  emitCodes,
  openScanner,
  renderScanner,
  scanCodes,
  waitForReturnToToday,
} from '../../test-utils/scannerActions';
import { getItemRow, pressButton, pressSheetButton, tapItem } from '../../test-utils/userActions';

const MISMATCH = 'Code does not match this item';

async function holdInView(services, codes, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await emitCodes(services, codes);
    await advanceTime(100);
  }
}

test('shows the title and location of the item, and never its code', async () => {
  await renderScanner();

  expect(screen.getByText('Fridge')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  expect(screen.queryByText(/KIT-01/)).not.toBeOnTheScreen();
});

describe('a matching code', () => {
  test('is confirmed with the number of items left', async () => {
    const services = await renderScanner();

    await scanCodes(services, 'KIT-01');

    expect(screen.getByText('1 item to go.')).toBeOnTheScreen();
  });

  test('returns to Today, where the row says Scanned', async () => {
    const services = await renderScanner();

    await scanCodes(services, 'KIT-01');
    await waitForReturnToToday();

    expect(getItemRow('Fridge')).toHaveAccessibleName('Fridge, Done, Kitchen · Scanned 08:42');
  });

  test('is stored before the scanner closes', async () => {
    const services = await renderScanner();

    await emitCodes(services, ['KIT-01']);
    await restartApp(services);

    expect(getItemRow('Fridge')).toBeChecked();
  });

  test('delivered thirty times is written once, with one haptic', async () => {
    const services = await renderScanner();
    services.disk.resetCounters();

    await scanCodes(services, ...Array(30).fill('KIT-01'));

    expect(services.disk.getCounters().writeCount).toBe(1);
    expect(services.haptics.played).toEqual(['success']);
  });

  test('does not close the next scanner when the user went back first', async () => {
    const services = await renderScanner();
    await scanCodes(services, ...Array(30).fill('KIT-01'));

    await pressButton('Back');
    await openScanner('Gas valve');
    await waitForReturnToToday();

    expect(screen.getByRole('heading', { name: 'Scan code' })).toBeOnTheScreen();
  });

  test('is read from raw when Android rewrites data', async () => {
    const qrValue = 'WIFI:S:Shop;T:WPA;P:x;;';
    const services = await renderScanner({ qrValue });

    await scanCodes(services, { data: 'Shop x', raw: qrValue });
    await waitForReturnToToday();

    expect(getItemRow('Fridge')).toBeChecked();
  });

  test.each([
    ['KIT-02', 'KIT-01'],
    ['KIT-01', 'KIT-02'],
  ])('wins with no error when %s and %s are in view', async (...codes) => {
    const services = await renderScanner();

    await holdInView(services, codes, 500);

    expect(services.haptics.played).toEqual(['success']);
    expect(screen.queryByText(MISMATCH)).not.toBeOnTheScreen();
  });

  test('is ignored after the user has left', async () => {
    const services = await renderScanner();

    await pressButton('Back');
    await scanCodes(services, 'KIT-01');

    expect(getItemRow('Fridge')).not.toBeChecked();
  });
});

describe('a wrong code', () => {
  test('leaves the item unconfirmed', async () => {
    const services = await renderScanner();

    await scanCodes(services, 'kit-01');
    await pressButton('Back');

    expect(getItemRow('Fridge')).toHaveAccessibleName('Fridge, Unconfirmed, Kitchen');
  });

  test('is refused when only the display value matches', async () => {
    const services = await renderScanner();

    await scanCodes(services, { data: 'KIT-01', raw: 'MEBKM:TITLE:KIT-01;;' });

    expect(screen.getByText(MISMATCH)).toBeOnTheScreen();
  });

  test('names the item it belongs to, and does not confirm that item', async () => {
    const services = await renderScanner();

    await scanCodes(services, 'KIT-02');
    expect(screen.getByText('This one is for “Gas valve”.')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getItemRow('Gas valve')).not.toBeChecked();
  });

  test('held in view gives one steady message, announcement and haptic', async () => {
    const services = await renderScanner();

    await holdInView(services, ['OTHER'], 6000);

    expect(screen.getByText(MISMATCH)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[MISMATCH]]);
    expect(services.haptics.played).toEqual(['error']);
  });

  test('beside another wrong code gives one haptic', async () => {
    const services = await renderScanner();

    await holdInView(services, ['OTHER', 'KIT-02'], 3000);

    expect(services.haptics.played).toEqual(['error']);
  });

  test('is no longer reported once it has left the view', async () => {
    const services = await renderScanner();
    await scanCodes(services, 'OTHER');

    await advanceTime(2000);

    expect(screen.queryByText(MISMATCH)).not.toBeOnTheScreen();
  });

  test('leaves no message on Today', async () => {
    const services = await renderScanner();
    await emitCodes(services, ['OTHER']);

    await pressButton('Back');
    await advanceTime(500);

    expect(screen.queryByText(MISMATCH)).not.toBeOnTheScreen();
  });
});

describe('tapping a scanned item', () => {
  test.each([
    { answer: 'Keep as Done', expectedName: /Done/ },
    { answer: 'Clear check', expectedName: /Unconfirmed/ },
  ])('asks first, and follows "$answer"', async ({ answer, expectedName }) => {
    const services = await renderScanner();
    await scanCodes(services, 'KIT-01');
    await waitForReturnToToday();

    await tapItem('Fridge');
    await pressSheetButton(answer);

    expect(getItemRow('Fridge')).toHaveAccessibleName(expectedName);
  });
});
