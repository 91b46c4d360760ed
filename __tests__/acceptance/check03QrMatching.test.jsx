import { screen } from '@testing-library/react-native';
import { buildQrItem } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openScanner, scanCodes, waitForReturnToToday } from '../../test-utils/scannerActions';
import { getItemRow } from '../../test-utils/userActions';

test('refuses KIT-02 and accepts KIT-01 for an item that expects KIT-01', async () => {
  const services = await renderApp({
    records: [buildQrItem({ title: 'Fridge', qrValue: 'KIT-01' })],
  });
  await openScanner('Fridge');

  await scanCodes(services, 'KIT-02');
  expect(screen.getByText('Code does not match this item')).toBeOnTheScreen();

  await scanCodes(services, 'KIT-01');
  await waitForReturnToToday();
  expect(getItemRow('Fridge')).toBeChecked();
});
