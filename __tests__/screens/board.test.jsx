import { screen } from '@testing-library/react-native';
import { replaceSyncKey } from '../../src/redux/sync/membershipThunks';
import { confirmTapItem } from '../../src/redux/thunks/checklistThunks';
import {
  buildClosedDate,
  buildCompletionRecord,
  buildInstant,
  buildItem,
  buildItems,
  buildNote,
  buildSession,
  YESTERDAY,
} from '../../test-utils/factories';
import { advanceTime, renderApp, setAppState, startApp } from '../../test-utils/renderApp';
import { addChild, createWorkspace } from '../../test-utils/syncDevices';
import { openTab, press } from '../../test-utils/userActions';

const POLL_INTERVAL_MS = 30_000;

const getCard = (title) => screen.getByRole('summary', { name: new RegExp(`^${title},`) });

async function renderBoard(records) {
  const workspace = await createWorkspace(records);
  const { services } = await addChild(workspace);
  await startApp(services);
  return { ...workspace, services };
}

async function checkOnParent(parent, item) {
  await parent.dispatch(confirmTapItem(item));
  await parent.sync();
  await advanceTime(POLL_INTERVAL_MS);
}

test('shows each status as a word', async () => {
  const items = buildItems(3);

  await renderBoard([
    ...items,
    buildSession({ doneItems: [items[0]], attentionItems: [items[1]] }),
  ]);

  expect(getCard('Item 1')).toHaveTextContent(/Done/);
  expect(getCard('Item 2')).toHaveTextContent(/Needs attention/);
  expect(getCard('Item 3')).toHaveTextContent(/Unconfirmed/);
});

test('offers no way to edit', async () => {
  await renderBoard(buildItems(1));

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(screen.queryByText(/Add note|Settings|Register completion/)).not.toBeOnTheScreen();
});

test('shows when it last received and when the parent last changed', async () => {
  const items = buildItems(1);

  await renderBoard([...items, buildSession({ doneItems: items })]);

  expect(screen.getByText('Received 08:42')).toBeOnTheScreen();
  expect(screen.getByText('Last change on the parent: 08:00')).toBeOnTheScreen();
});

test('shows the handover notes', async () => {
  await renderBoard([buildNote({ text: 'Oat milk is low' })]);

  expect(screen.getByText('Oat milk is low')).toBeOnTheScreen();
});

test('shows the closed-day banner', async () => {
  await renderBoard([buildClosedDate()]);

  expect(screen.getByText('Closed day')).toBeOnTheScreen();
});

test('shows the registered snapshot until a new check is made', async () => {
  const item = buildItem({ title: 'Renamed since' });
  const { parent } = await renderBoard([item, buildCompletionRecord()]);
  expect(screen.getByText('Registered 08:10 by A. Staff')).toBeOnTheScreen();
  expect(getCard('Unlock the door')).toHaveTextContent(/Done/);

  await checkOnParent(parent, item);
  expect(getCard('Renamed since')).toBeOnTheScreen();
});

test('does not show yesterday’s checks as today’s', async () => {
  const items = buildItems(1);

  await renderBoard([...items, buildSession({ date: YESTERDAY, doneItems: items })]);

  expect(getCard('Item 1')).toHaveTextContent(/Unconfirmed/);
});

describe('folder', () => {
  const closingItem = buildItem({ folder: 'closing' });

  test('follows the one that changed last', async () => {
    const { parent } = await renderBoard([buildItem(), closingItem]);

    await checkOnParent(parent, closingItem);

    expect(screen.getByRole('radio', { name: 'Closing' })).toBeChecked();
  });

  test('stays as the viewer chose it', async () => {
    const { parent } = await renderBoard([buildItem(), closingItem]);
    await press('radio', 'Opening');

    await checkOnParent(parent, closingItem);

    expect(screen.getByRole('radio', { name: 'Opening' })).toBeChecked();
  });

  test('forgets the viewer’s choice on the next day', async () => {
    await renderBoard([buildItem(), closingItem]);
    await press('radio', 'Closing');

    await setAppState('background');
    jest.setSystemTime(new Date(buildInstant('08:00', '2027-01-13')));
    await setAppState('active');

    expect(screen.getByRole('radio', { name: 'Opening' })).toBeChecked();
  });
});

test('keeps the old data, with its time, while the server is unreachable', async () => {
  const { server } = await renderBoard(buildItems(1));

  server.setReachable(false);
  await advanceTime(5 * POLL_INTERVAL_MS);

  expect(screen.getByText('Showing what was last received (08:42).')).toBeOnTheScreen();
  expect(getCard('Item 1')).toBeOnTheScreen();
});

test('offers a new key when the server refuses the old one', async () => {
  const { parent } = await renderBoard(buildItems(1));

  await parent.dispatch(replaceSyncKey());
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Enter new key' })).toBeOnTheScreen();
});

test('says when nothing has been received yet', async () => {
  await renderApp({ role: 'child' });

  expect(screen.getByText('Nothing received yet')).toBeOnTheScreen();
});

test('keeps the screen awake only while it is visible', async () => {
  const { services } = await renderBoard([]);
  expect(services.keepAwake.isActive()).toBe(true);

  await openTab('Calendar');
  expect(services.keepAwake.isActive()).toBe(false);
});
