import { act, screen } from '@testing-library/react-native';
import { formatSyncKey } from '../../src/domain/syncKey';
import { savePin } from '../../src/redux/thunks/pinThunks';
import { buildItem, buildNote, TEST_PIN } from '../../test-utils/factories';
import { advanceTime } from '../../test-utils/renderApp';
import { holdNextResponse } from '../../test-utils/serverFaults';
import {
  openSyncSettings,
  startFreshInstall,
  startLocalParent,
  submitKey,
} from '../../test-utils/syncActions';
import { createWorkspace, getContent, openDevice, readContent } from '../../test-utils/syncDevices';
import { enterPin, openTab, pressButton, pressSheetButton } from '../../test-utils/userActions';

const UNKNOWN_KEY = 'AAAA-BBBB-CCCC-DDDD-EEEE';
const records = getContent([buildItem(), buildNote()]);

async function openAsChild(workspaceRecords = records) {
  const workspace = await createWorkspace(workspaceRecords);
  const services = await startFreshInstall(workspace.server);
  await pressButton(/^Child \(view\),/);
  return { ...workspace, services };
}

async function scanCode(services, data) {
  await pressButton('Scan the key');
  await advanceTime(1000);
  await act(async () => services.camera.emitCode({ data }));
  await advanceTime(0);
}

describe('a first launch as child', () => {
  test('downloads the workspace with a key typed in lower case', async () => {
    const { syncKey, services } = await openAsChild();

    await submitKey(` ${formatSyncKey(syncKey).toLowerCase().replaceAll('-', ' ')} `);

    expect(screen.getByRole('button', { name: 'Device menu' })).toBeOnTheScreen();
    expect(await readContent(await openDevice(services))).toEqual(records);
  });

  test('joins with a scanned key', async () => {
    const { syncKey, services } = await openAsChild();

    await scanCode(services, formatSyncKey(syncKey));

    expect(screen.getByRole('button', { name: 'Device menu' })).toBeOnTheScreen();
  });

  test('says that an item’s label is not a key', async () => {
    const { services } = await openAsChild();

    await scanCode(services, 'KIT-01');

    expect(screen.getByText(/^That code is not a sync key/)).toBeOnTheScreen();
  });

  test('says how long an incomplete key is', async () => {
    await openAsChild();

    await submitKey('AAAA-BBBB');

    expect(screen.getByText('A sync key has 20 letters and digits. This has 8.')).toBeOnTheScreen();
  });

  test('says that an unknown key was not recognised', async () => {
    await openAsChild();

    await submitKey(UNKNOWN_KEY);

    expect(screen.getByText(/^This key was not recognised/)).toBeOnTheScreen();
  });

  test('keeps the typed key when the server cannot be reached', async () => {
    const { server, syncKey } = await openAsChild();
    server.setReachable(false);

    await submitKey(syncKey);

    expect(screen.getByText(/^Could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sync key')).toHaveDisplayValue(syncKey);
  });

  test('shows the progress of the first download', async () => {
    const { server, syncKey } = await openAsChild(Array.from({ length: 250 }, () => buildNote()));
    const secondPage = holdNextResponse(server, (request) => Boolean(request.query?.since));

    await submitKey(syncKey);
    expect(screen.getByText('200 records received so far.')).toBeOnTheScreen();
    await act(async () => secondPage.release());
    await advanceTime(0);

    expect(screen.queryByText('Downloading')).not.toBeOnTheScreen();
  });
});

describe('a first launch as parent with a key', () => {
  async function submitKeyAsParent() {
    const workspace = await createWorkspace(records);
    await startFreshInstall(workspace.server);
    await pressButton(/^Parent \(input\),/);
    await pressButton('Already have a sync key?');
    await submitKey(workspace.syncKey);
  }

  test('warns about the other parent', async () => {
    await submitKeyAsParent();

    expect(screen.getByText('This workplace already has a parent')).toBeOnTheScreen();
  });

  test('shows the workspace’s checklist after its PIN', async () => {
    await submitKeyAsParent();
    await pressButton('Continue as parent');

    await enterPin(TEST_PIN);

    expect(await screen.findByRole('checkbox', { name: /^Unlock the door,/ })).toBeOnTheScreen();
  });

  test.each([
    { wrongCount: 1, expectedText: 'Wrong PIN.' },
    { wrongCount: 6, expectedText: 'Too many tries. Try again in 1 minute.' },
  ])('shows "$expectedText" after $wrongCount wrong', async ({ wrongCount, expectedText }) => {
    await submitKeyAsParent();
    await pressButton('Continue as parent');

    await enterPin('0000'.repeat(wrongCount));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a parent with records of its own', () => {
  const ownNote = buildNote();

  async function submitKeyFromSettings(rowTitle, workspace) {
    const { services } = await startLocalParent([ownNote], workspace.server);
    await openSyncSettings();
    await pressButton(new RegExp(`^${rowTitle},`));
    await submitKey(workspace.syncKey);
    return services;
  }

  test('is told what it shares before it joins as parent', async () => {
    const workspace = await createWorkspace(records);
    await submitKeyFromSettings('Connect as parent', workspace);
    expect(screen.getByText('1 record will be shared')).toBeOnTheScreen();

    await pressButton('Continue as parent');
    await enterPin(TEST_PIN);

    expect(workspace.server.getRecords(workspace.syncKey)).toContainEqual(ownNote);
  });

  test('takes the workspace’s PIN, although its own is newer', async () => {
    const workspace = await createWorkspace(records);
    await workspace.parent.dispatch(savePin('9876'));
    await workspace.parent.sync();
    const getServerPin = () =>
      workspace.server.getRecords(workspace.syncKey).find(({ type }) => type === 'pin');
    const workspacePin = getServerPin();
    jest.setSystemTime(Date.now() + 60_000);
    await submitKeyFromSettings('Connect as parent', workspace);

    await pressButton('Continue as parent');
    await enterPin('9876');
    await pressButton('Back');
    await pressButton('Lock Settings');
    await openTab('Settings');
    await enterPin('9876');

    expect(screen.getByText('Change PIN')).toBeOnTheScreen();
    expect(getServerPin()).toEqual(workspacePin);
  });

  test('keeps its records when it cancels becoming a child', async () => {
    const services = await submitKeyFromSettings('Change to child', await createWorkspace(records));
    expect(screen.getByText('1 record may exist only on this device')).toBeOnTheScreen();

    await pressSheetButton('Cancel');

    expect(await readContent(await openDevice(services))).toEqual([ownNote]);
  });

  test('shares none of its records when it becomes a child', async () => {
    const workspace = await createWorkspace(records);
    const services = await submitKeyFromSettings('Change to child', workspace);

    await pressSheetButton('Remove and continue');

    expect(await readContent(await openDevice(services))).toEqual(records);
    expect(getContent(workspace.server.getRecords(workspace.syncKey))).toEqual(records);
  });
});
