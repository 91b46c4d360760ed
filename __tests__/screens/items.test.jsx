import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, buildItems, buildQrItem, buildSession } from '../../test-utils/factories';
import { advanceTime, renderApp, restartApp } from '../../test-utils/renderApp';
import { getListedTitles, returnToToday } from '../../test-utils/settingsActions';
import { getItemRow, openSettings, press, pressButton } from '../../test-utils/userActions';

async function openItems(records) {
  const services = await renderApp({ records });
  await openSettings('Items');
  return services;
}

const getHandle = (title) => screen.getByRole('button', { name: `Reorder ${title}` });

async function runMoveAction(title, actionName) {
  await fireEvent(getHandle(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

test('says what to add to an empty folder', async () => {
  await openItems([]);

  expect(screen.getByText('No opening items yet')).toBeOnTheScreen();
});

test('lists the items of the chosen folder', async () => {
  await openItems([buildItem(), buildItem({ title: 'Lock up', folder: 'closing' })]);

  await press('radio', 'Closing');

  expect(getListedTitles()).toEqual(['Lock up']);
});

test('lists every item of a long folder', async () => {
  await openItems(buildItems(30));
  await screen.findByText('Item 30');

  expect(getListedTitles()).toHaveLength(30);
});

test('starts a new item in the chosen folder', async () => {
  await openItems([]);

  await press('radio', 'Closing');
  await pressButton('Add item');

  expect(screen.getByRole('radio', { name: 'Closing' })).toBeChecked();
});

test('returns an item from hold as Unconfirmed', async () => {
  const item = buildItem({ title: 'Parasols' });
  await openItems([item, buildSession({ doneItems: [item] })]);

  await press('switch', 'Parasols in use');
  await press('switch', 'Parasols in use');
  await returnToToday();

  expect(getItemRow('Parasols')).not.toBeChecked();
});

test.each([
  { actionName: 'moveUp', expectedTitles: ['Item 2', 'Item 1', 'Item 3'] },
  { actionName: 'moveDown', expectedTitles: ['Item 1', 'Item 3', 'Item 2'] },
])('reorders with the $actionName accessibility action', async (testCase) => {
  const { haptics } = await openItems(buildItems(3));
  haptics.played.length = 0;

  await runMoveAction('Item 2', testCase.actionName);

  expect(getListedTitles()).toEqual(testCase.expectedTitles);
  expect(haptics.played).toEqual(['selection']);
});

test('offers no move past either end', async () => {
  await openItems(buildItems(2));

  expect(getHandle('Item 1').props.accessibilityActions).toMatchObject([{ label: 'Move down' }]);
  expect(getHandle('Item 2').props.accessibilityActions).toMatchObject([{ label: 'Move up' }]);
});

test('shows the new order on Today after a restart, with checks intact', async () => {
  const items = buildItems(2);
  const services = await openItems([...items, buildSession({ doneItems: [items[1]] })]);

  await runMoveAction('Item 2', 'moveUp');
  await restartApp(services);

  const [firstRow] = screen.getAllByRole('checkbox', { name: /^Item/ });
  expect(firstRow).toHaveAccessibleName(/^Item 2, Done/);
});

test('prints one label for each string in use in either folder', async () => {
  const { printing } = await openItems([
    buildQrItem({ title: 'Open the fridge', qrValue: 'KIT-01' }),
    buildQrItem({ title: 'Shut the fridge', qrValue: 'KIT-01', folder: 'closing' }),
    buildQrItem({ title: 'Lock up', qrValue: 'ENT-01', folder: 'closing', order: 1 }),
    buildQrItem({ title: 'Parasols', qrValue: 'TER-01', active: false }),
  ]);

  await pressButton('Print all labels');

  const [html] = printing.printedDocuments;
  expect(html.match(/[A-Z]{3}-01/g)).toEqual(['KIT-01', 'ENT-01']);
  expect(html).toContain('Open the fridge');
  expect(html).toContain('Shut the fridge');
});

test('prints nothing when no QR item is in use', async () => {
  const { printing } = await openItems([buildItem()]);

  await pressButton('Print all labels');

  expect(printing.printedDocuments).toEqual([]);
  expect(screen.getByText('No labels to print')).toBeOnTheScreen();
});
