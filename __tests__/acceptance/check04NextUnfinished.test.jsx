import { screen } from '@testing-library/react-native';
import { buildItems } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { press, pressButton, tapItem } from '../../test-utils/userActions';

const getHighlightedRow = () => screen.getByRole('checkbox', { selected: true });

test('Next unfinished highlights item 1, then item 3', async () => {
  await renderApp({ records: buildItems(3) });
  await tapItem('Item 2');
  await press('checkbox', 'Unfinished only');

  await pressButton('Next unfinished');
  expect(getHighlightedRow()).toHaveAccessibleName(/^Item 1,/);

  await pressButton('Next unfinished');
  expect(getHighlightedRow()).toHaveAccessibleName(/^Item 3,/);
});
