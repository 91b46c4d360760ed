import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCompletionRecord,
  buildItem,
  buildItems,
  buildLocation,
  buildSession,
  buildStaff,
} from '../../test-utils/factories';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import {
  getItemRow,
  press,
  pressButton,
  pressSheetButton,
  tapItem,
  typeText,
} from '../../test-utils/userActions';

const HINT = 'Tap to check, hold for more';

const openItemMenu = (title) => fireEvent(getItemRow(title), 'longPress');
const getHighlightedRow = () => screen.getByRole('checkbox', { selected: true });

function buildLocatedItems() {
  const kitchen = buildLocation({ name: 'Kitchen' });
  const oven = buildItem({ title: 'Oven', locationId: kitchen.id });
  return [kitchen, oven, buildItem({ title: 'Door', order: 1 })];
}

describe('checking', () => {
  test('marks a tapped item Done and counts it', async () => {
    await renderApp({ records: buildItems(2) });

    await tapItem('Item 1');

    expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Done, 08:42');
    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('clears a Done item on a second tap', async () => {
    await renderApp({ records: buildItems(2) });

    await tapItem('Item 1');
    await tapItem('Item 1');

    expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Unconfirmed');
  });

  test('lists only the active items of the chosen folder', async () => {
    const closingItems = [
      buildItem({ title: 'Lock up', folder: 'closing' }),
      buildItem({ title: 'Terrace', folder: 'closing', active: false }),
      buildItem({ title: 'Old job', folder: 'closing', deleted: true }),
    ];
    await renderApp({ records: [...buildItems(2), ...closingItems] });

    await press('radio', 'Closing');

    expect(screen.getByRole('checkbox', { name: /Unconfirmed/ })).toHaveAccessibleName(/^Lock up/);
  });

  test('opens on Closing once opening is registered', async () => {
    await renderApp({ records: [buildItem({ folder: 'closing' }), buildCompletionRecord()] });

    expect(screen.getByRole('radio', { name: 'Closing' })).toBeChecked();
  });

  test('stays on Opening when there are no closing items', async () => {
    await renderApp({ records: [buildItem(), buildCompletionRecord()] });

    expect(screen.getByRole('radio', { name: 'Opening' })).toBeChecked();
  });
});

describe('item menu', () => {
  test('marks an item Needs attention with a comment', async () => {
    await renderApp({ records: buildItems(1) });

    await openItemMenu('Item 1');
    await typeText('Comment', ' No towels ');
    await pressSheetButton('Mark as Needs attention');

    expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Needs attention, 08:42, No towels');
  });

  test('opens from the accessibility action', async () => {
    await renderApp({ records: buildItems(1) });

    await fireEvent(getItemRow('Item 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
  });

  test('saves the comment when the menu is dismissed', async () => {
    await renderApp({ records: buildItems(1) });

    await openItemMenu('Item 1');
    await typeText('Comment', 'Stiff lock');
    await pressSheetButton('Close');

    expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Unconfirmed, Stiff lock');
  });

  test('keeps a comment that is too long for correction', async () => {
    await renderApp({ records: buildItems(1) });

    await openItemMenu('Item 1');
    await typeText('Comment', 'x'.repeat(201));
    await pressSheetButton('Save comment only');

    expect(screen.getByText('Use 200 characters or fewer. This has 201.')).toBeOnTheScreen();
  });

  describe('of a flagged item', () => {
    async function renderFlaggedItem() {
      const items = buildItems(1);
      await renderApp({
        records: [...items, buildSession({ attentionItems: items, comment: 'Leak' })],
      });
    }

    test('keeps the comment when a tap resolves the item', async () => {
      await renderFlaggedItem();

      await tapItem('Item 1');

      expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Done, 08:42, Leak');
    });

    test('clears the comment and keeps the status and its time', async () => {
      await renderFlaggedItem();

      await openItemMenu('Item 1');
      await typeText('Comment', '');
      await pressSheetButton('Save comment');

      expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Needs attention, 08:00');
    });

    test('returns the item to Unconfirmed', async () => {
      await renderFlaggedItem();

      await openItemMenu('Item 1');
      await pressSheetButton('Mark as Unconfirmed');

      expect(getItemRow('Item 1')).toHaveAccessibleName('Item 1, Unconfirmed, Leak');
    });
  });

  test('is taught by a hint that does not return once dismissed', async () => {
    const services = await renderApp({ records: [buildItem(), buildStaff()] });
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await pressButton('Got it');
    await restartApp(services);
    expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('show one location', async () => {
    await renderApp({ records: buildLocatedItems() });

    await press('radio', 'Kitchen');

    expect(screen.getByText('Oven')).toBeOnTheScreen();
    expect(screen.queryByText('Door')).not.toBeOnTheScreen();
  });

  test('can be cleared when they match nothing', async () => {
    await renderApp({ records: buildLocatedItems() });
    await press('radio', 'Kitchen');
    await press('checkbox', 'Unfinished only');
    await tapItem('Oven');

    await pressButton('Show all items');

    expect(screen.getByText('Oven')).toBeOnTheScreen();
    expect(screen.getByText('Door')).toBeOnTheScreen();
  });

  test('do not enable registration while a hidden item is unfinished', async () => {
    await renderApp({ records: buildLocatedItems() });
    await press('radio', 'Kitchen');

    await tapItem('Oven');

    expect(screen.getByRole('button', { name: 'Register completion' })).toBeDisabled();
  });
});

describe('Next unfinished', () => {
  test('wraps round to the first item', async () => {
    await renderApp({ records: buildItems(2) });

    await pressButton('Next unfinished');
    await pressButton('Next unfinished');
    await pressButton('Next unfinished');

    expect(getHighlightedRow()).toHaveAccessibleName(/^Item 1,/);
  });

  test('continues after an item that the filter has removed', async () => {
    await renderApp({ records: buildItems(3) });
    await press('checkbox', 'Unfinished only');
    await pressButton('Next unfinished');
    await pressButton('Next unfinished');

    await tapItem('Item 2');
    await pressButton('Next unfinished');

    expect(getHighlightedRow()).toHaveAccessibleName(/^Item 3,/);
  });
});
