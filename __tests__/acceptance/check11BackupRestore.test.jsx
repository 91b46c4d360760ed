import { screen } from '@testing-library/react-native';
import { makeBackup, openBackupFile } from '../../test-utils/backupActions';
import { buildItems } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { getListedTitles } from '../../test-utils/settingsActions';
import {
  openSettings,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../test-utils/userActions';

test('adds the deleted item, and skips the other without changing it', async () => {
  const services = await renderApp({ records: buildItems(2) });
  await openSettings('Backup');
  const file = await makeBackup(services);

  await pressButton(/^Items,/);
  await pressButton(/^Edit Item 1,/);
  await typeText('Title', 'Edited after the backup');
  await pressButton(/^Save/);
  await pressButton(/^Edit Item 2,/);
  await pressButton('Delete item');
  await pressSheetButton('Delete');
  expect(getListedTitles()).toEqual(['Edited after the backup']);
  await pressButton('Back');

  await pressButton(/^Restore,/);
  await openBackupFile(services, file);

  expect(screen.getByText('1 added, 1 skipped')).toBeOnTheScreen();
  await pressButton('Done');
  await pressButton(/^Items,/);
  expect(getListedTitles()).toEqual(['Edited after the backup', 'Item 2']);
});
