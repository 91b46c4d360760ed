import { render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { buildItems, buildSession, TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp, restartApp } from '../../test-utils/renderApp';
import { enterPin, getItemRow, openTab, pressButton, tapItem } from '../../test-utils/userActions';

const READ_FAILURE = 'Could not open your data';
const WRITE_FAILURE = 'Latest changes are not saved';

function renderCheckedList() {
  const items = buildItems(2);
  return renderApp({ records: [...items, buildSession({ doneItems: [items[0]] })] });
}

describe.each(['keyValueStore', 'secureStore', 'database'])('when %s', (storeName) => {
  test('cannot be read, Try again opens the data whole', async () => {
    const services = await renderCheckedList();

    services.disk.failReads(storeName);
    await restartApp(services);
    expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();

    services.disk.clearFaults();
    await pressButton('Try again');
    expect(getItemRow('Item 1')).toBeChecked();
  });

  test('takes a minute to read, the data opens whole', async () => {
    const services = await renderCheckedList();
    await screen.unmount();

    const releaseReads = services.disk.blockReads(storeName);
    await render(<App services={services} />);
    await advanceTime(60_000);
    releaseReads();
    await advanceTime(0);

    expect(getItemRow('Item 1')).toBeChecked();
  });
});

test.each([
  { problem: 'truncated', storedValue: '{"entriesById":"{' },
  { problem: 'from a newer version', storedValue: '{"_persist":"{\\"version\\":99}"}' },
])('leaves a slice that is $problem untouched', async ({ storedValue }) => {
  const services = await renderCheckedList();
  services.keyValueStore.entries.set('persist:items', storedValue);

  await restartApp(services);

  expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
  expect(services.keyValueStore.entries.get('persist:items')).toBe(storedValue);
});

test('refuses a history database from a newer version', async () => {
  const services = await renderCheckedList();
  const database = await services.openDatabase();
  await database.execAsync('PRAGMA user_version = 99');

  await restartApp(services);

  expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
});

describe('on a full disk', () => {
  test('says that a check is not saved', async () => {
    const services = await renderCheckedList();

    services.disk.failWrites();
    await tapItem('Item 2');

    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
  });

  test('saves the check on Try again once there is space', async () => {
    const services = await renderCheckedList();
    services.disk.failWrites();
    await tapItem('Item 2');

    services.disk.clearFaults();
    await pressButton('Try again');
    expect(screen.queryByText(WRITE_FAILURE)).not.toBeOnTheScreen();

    await restartApp(services);
    expect(getItemRow('Item 2')).toBeChecked();
  });

  test('still opens', async () => {
    const services = await renderCheckedList();

    services.disk.failWrites();
    await restartApp(services);

    expect(getItemRow('Item 1')).toBeChecked();
  });
});

test('keeps the data and asks for a new PIN when secure storage came back empty', async () => {
  const services = await renderCheckedList();
  services.secureStore.entries.clear();

  await restartApp(services);
  await enterPin('9999'.repeat(2));

  expect(getItemRow('Item 1')).toBeChecked();
});

test('does not accept the PIN that an earlier install left in secure storage', async () => {
  const services = await renderCheckedList();
  services.keyValueStore.entries.clear();
  await restartApp(services);
  await pressButton(/^Parent \(input\)/);
  await enterPin('9999'.repeat(2));

  await openTab('Settings');
  await enterPin(TEST_PIN);

  expect(screen.getByText(/^Wrong PIN/)).toBeOnTheScreen();
});
