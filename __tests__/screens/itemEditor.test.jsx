import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildItem,
  buildItems,
  buildLocation,
  buildSession,
  TEST_PIN,
} from '../../test-utils/factories';
import { advanceTime, renderApp } from '../../test-utils/renderApp';
import {
  getListedTitles,
  openItemEditor,
  openNewItemEditor,
} from '../../test-utils/settingsActions';
import {
  enterPin,
  press,
  pressButton,
  pressSheetButton,
  typeText,
} from '../../test-utils/userActions';

test('adds an item with its trimmed title and location at the end of the folder', async () => {
  await renderApp({ records: [...buildItems(2), buildLocation({ name: 'Kitchen' })] });
  await openNewItemEditor();

  await typeText('Title', '  Light the oven ');
  await press('radio', 'Kitchen');
  await pressButton('Save');

  expect(getListedTitles()).toEqual(['Item 1', 'Item 2', 'Light the oven']);
  expect(screen.getByText('Kitchen · In use')).toBeOnTheScreen();
});

test('adds one item for a double tap on Save', async () => {
  await renderApp();
  await openNewItemEditor();
  await typeText('Title', 'Light the oven');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await advanceTime(0);

  expect(getListedTitles()).toEqual(['Light the oven']);
});

test.each([
  { title: '   ', expectedMessage: 'Enter a title.' },
  { title: 'x'.repeat(61), expectedMessage: 'Use 60 characters or fewer. This has 61.' },
])('refuses a title with "$expectedMessage" and keeps the text', async (testCase) => {
  await renderApp();
  await openNewItemEditor();

  await typeText('Title', testCase.title);
  await pressButton('Save');

  expect(screen.getByText(testCase.expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveProp('value', testCase.title);
});

test('accepts a title of 60 emoji', async () => {
  await renderApp();
  await openNewItemEditor();

  await typeText('Title', '🍳'.repeat(60));
  await pressButton('Save');

  expect(getListedTitles()).toEqual(['🍳'.repeat(60)]);
});

test('keeps the folder and location after "Save and add another"', async () => {
  await renderApp({ records: [buildLocation({ name: 'Kitchen' })] });
  await openNewItemEditor();
  await typeText('Title', 'Turn off the oven');
  await press('radio', 'Closing');
  await press('radio', 'Kitchen');

  await pressButton('Save and add another');

  expect(screen.getByText('Added “Turn off the oven”')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Closing' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Kitchen' })).toBeChecked();
});

test('leaves without a question after "Save and add another"', async () => {
  await renderApp();
  await openNewItemEditor();
  await typeText('Title', 'Light the oven');
  await pressButton('Save and add another');

  await pressButton('Back');

  expect(getListedTitles()).toEqual(['Light the oven']);
});

test('adds and selects a location without leaving the editor', async () => {
  await renderApp();
  await openNewItemEditor();
  await typeText('Title', 'Light the oven');

  await pressButton('New location');
  await typeText('Location name', 'Bakery');
  await pressSheetButton('Add location');

  expect(screen.getByRole('radio', { name: 'Bakery' })).toBeChecked();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Light the oven');
});

test('moves an item to the end of the other folder', async () => {
  await renderApp({
    records: [buildItem({ title: 'Mop' }), ...buildItems(2, { folder: 'closing' })],
  });
  await openItemEditor('Mop');

  await press('radio', 'Closing');
  await pressButton('Save');
  await press('radio', 'Closing');

  expect(getListedTitles()).toEqual(['Item 1', 'Item 2', 'Mop']);
});

test('refuses an item for a folder that holds 200', async () => {
  await renderApp({ records: buildItems(200) });
  await openNewItemEditor();

  await typeText('Title', 'One too many');
  await pressButton('Save');

  expect(screen.getByText(/^Opening is full/)).toBeOnTheScreen();
});

test('saves an edit in a folder that holds 200', async () => {
  await renderApp({ records: buildItems(200) });
  await openItemEditor('Item 1');

  await typeText('Title', 'Renamed');
  await pressButton('Save');

  expect(getListedTitles()[0]).toBe('Renamed');
});

test('says that a new title resets a checked item', async () => {
  const item = buildItem({ title: 'Mop' });
  await renderApp({ records: [item, buildSession({ doneItems: [item] })] });
  await openItemEditor('Mop');

  await typeText('Title', 'Mop the floor');

  expect(screen.getByText('This item will need checking again')).toBeOnTheScreen();
});

describe('with an unsaved edit', () => {
  beforeEach(async () => {
    await renderApp({ records: [buildItem({ title: 'Mop' })] });
    await openItemEditor('Mop');
    await typeText('Title', 'Mop the floor');
  });

  test('keeps the edit on "Keep editing"', async () => {
    await pressButton('Back');
    await pressSheetButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mop the floor');
  });

  test('leaves the item unchanged on "Discard"', async () => {
    await pressButton('Back');
    await pressSheetButton('Discard');

    expect(getListedTitles()).toEqual(['Mop']);
  });

  test('keeps the edit behind the idle lock', async () => {
    await advanceTime(2 * 60_000);
    await enterPin(TEST_PIN);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mop the floor');
  });
});

test('deletes an item after confirmation', async () => {
  await renderApp({ records: buildItems(2) });
  await openItemEditor('Item 1');

  await pressButton('Delete item');
  await pressSheetButton('Delete');

  expect(getListedTitles()).toEqual(['Item 2']);
});

test('keeps the item when the deletion is cancelled', async () => {
  await renderApp({ records: buildItems(2) });
  await openItemEditor('Item 1');

  await pressButton('Delete item');
  await pressSheetButton('Cancel');
  await pressButton('Back');

  expect(getListedTitles()).toEqual(['Item 1', 'Item 2']);
});
