import { buildItems, buildSession } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openItemEditor, returnToToday } from '../../test-utils/settingsActions';
import { getItemRow, pressButton, typeText } from '../../test-utils/userActions';

test('returns a done item to Unconfirmed when its title is edited', async () => {
  const items = buildItems(3);
  await renderApp({ records: [...items, buildSession({ doneItems: [items[0], items[1]] })] });

  await openItemEditor('Item 2');
  await typeText('Title', 'Second item');
  await pressButton('Save');
  await returnToToday();

  expect(getItemRow('Second item')).toHaveAccessibleName('Second item, Unconfirmed');
  expect(getItemRow('Item 1')).toBeChecked();
});
