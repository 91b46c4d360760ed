import { screen, waitFor } from '@testing-library/react-native';
import { createSampleCafe } from '../../dev/sampleData/createSampleCafe';
import { makeBackup, openBackupFile } from '../../test-utils/backupActions';
import { buildInstant, TEST_PIN } from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import { enterPin, openSettings, openTab, pressButton } from '../../test-utils/userActions';

const TOAST_DISPLAY_MS = 5000;

const getLabels = (elements) =>
  elements.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

const getVisibleTexts = () =>
  screen.getAllByText(/./).map(({ children }) => children.filter((child) => !child.type).join(''));

/** Reads Today, the Calendar and the CSV export, starting on any tab and ending in Settings. */
async function readScreens(services) {
  await openTab('Today');
  const today = { rows: getLabels(screen.getAllByRole('checkbox')), texts: getVisibleTexts() };

  await openTab('Calendar');
  await screen.findAllByLabelText(/January.*registered/i);
  const calendar = getLabels(screen.getAllByLabelText(/January/));

  await openSettings('Export CSV');
  await pressButton('Export and share');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  await pressButton('Back');
  return { today, calendar, csv: Buffer.from(services.sharing.sharedFiles[0].bytes).toString() };
}

test('gives a fresh install the same Today, Calendar and CSV', async () => {
  const records = createSampleCafe({ now: new Date(buildInstant('08:42')), monthCount: 1 });
  const oldDevice = await renderApp({ records });
  const expectedScreens = await readScreens(oldDevice);
  await pressButton(/^Backup,/);
  const file = await makeBackup(oldDevice);
  await screen.unmount();

  const newDevice = await renderApp({ role: null });
  await pressButton(/^Parent/);
  await enterPin(TEST_PIN + TEST_PIN);
  await openSettings('Restore');
  await openBackupFile(newDevice, file);
  await pressButton('Done');
  await advanceTime(TOAST_DISPLAY_MS);

  expect(await readScreens(newDevice)).toEqual(expectedScreens);
});
