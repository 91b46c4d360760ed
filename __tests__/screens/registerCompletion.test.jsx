import { fireEvent, screen } from '@testing-library/react-native';
import { openHistory } from '../../src/services/history/openHistory';
import {
  buildInstant,
  buildItems,
  buildLocation,
  buildQrItem,
  buildSession,
  buildStaff,
  TODAY,
} from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { getItemRow, press, pressButton } from '../../test-utils/userActions';

async function openRegistration({ staff = [buildStaff()] } = {}) {
  const location = buildLocation({ name: 'Kitchen' });
  const item = buildQrItem({ title: 'Fridge', locationId: location.id });
  const session = buildSession({ doneItems: [item], comment: '4 °C' });
  const services = await renderApp({ records: [location, item, session, ...staff] });
  await pressButton('Register completion');
  return services;
}

async function readCompletionRecords({ openDatabase }) {
  const history = await openHistory(openDatabase);
  const entries = await history.readEntriesByDate('completionRecord', TODAY, TODAY);
  return entries.map((entry) => entry.record);
}

describe('on Today', () => {
  test('is not offered for an empty list', async () => {
    await renderApp({ records: [buildStaff()] });

    expect(screen.queryByRole('button', { name: 'Register completion' })).not.toBeOnTheScreen();
  });

  test('says what blocks it', async () => {
    const items = buildItems(3);
    await renderApp({ records: [...items, buildSession({ attentionItems: [items[0]] })] });

    expect(screen.getByText('Not ready yet: 2 to check · 1 needs attention')).toBeOnTheScreen();
  });

  test('says from the start that a staff member is needed', async () => {
    await renderApp({ records: buildItems(1) });

    expect(screen.getByText('Nobody can sign off yet')).toBeOnTheScreen();
  });
});

test('writes the staff name, the time and the item snapshot', async () => {
  const services = await openRegistration();

  await press('radio', 'A. Staff');
  await pressButton('Confirm');

  expect(await readCompletionRecords(services)).toMatchObject([
    {
      folder: 'opening',
      staffName: 'A. Staff',
      completedAt: buildInstant('08:42'),
      items: [
        {
          title: 'Fridge',
          location: 'Kitchen',
          status: 'done',
          comment: '4 °C',
          confirmationMethod: 'scan',
          at: buildInstant('08:00'),
        },
      ],
    },
  ]);
});

test('returns to Today with the list reset and the registration shown', async () => {
  await openRegistration();

  await press('radio', 'A. Staff');
  await pressButton('Confirm');

  expect(screen.getByText('Registered 08:42 by A. Staff')).toBeOnTheScreen();
  expect(getItemRow('Fridge')).toHaveAccessibleName('Fridge, Unconfirmed, Kitchen');
});

test('requires a choice even when there is one staff member', async () => {
  const services = await openRegistration();

  await pressButton('Confirm');

  expect(screen.getByText('Choose who is signing off.')).toBeOnTheScreen();
  expect(await readCompletionRecords(services)).toEqual([]);
});

test('does not offer archived staff', async () => {
  await openRegistration({ staff: [buildStaff({ archived: true })] });

  expect(screen.getByText('No staff yet')).toBeOnTheScreen();
});

test('writes one record on a double tap', async () => {
  const services = await openRegistration();
  await press('radio', 'A. Staff');
  const confirmButton = screen.getByRole('button', { name: 'Confirm' });
  const releaseReads = services.disk.blockReads('database');

  await fireEvent.press(confirmButton);
  await fireEvent.press(confirmButton);
  releaseReads();
  await advanceTime(0);

  expect(await readCompletionRecords(services)).toHaveLength(1);
});

test('keeps the checks when the record cannot be written', async () => {
  const services = await openRegistration();
  await press('radio', 'A. Staff');

  services.disk.failWrites('database');
  await pressButton('Confirm');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  await pressButton('Back');
  expect(getItemRow('Fridge')).toBeChecked();
});
