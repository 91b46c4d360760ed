import { screen, within } from '@testing-library/react-native';
import { FIXED_COLORS, LIGHT_COLORS } from '../../src/constants/colors';
import { flagItem } from '../../src/redux/thunks/checklistThunks';
import { buildItems } from '../../test-utils/factories';
import { advanceTime, startApp } from '../../test-utils/renderApp';
import { addChild, createWorkspace } from '../../test-utils/syncDevices';

test('the child’s card shows "Needs attention", amber and "!" after the next poll', async () => {
  const items = buildItems(2);
  const workspace = await createWorkspace(items);
  await startApp((await addChild(workspace)).services);
  await workspace.parent.dispatch(flagItem(items[0], 'Out of towels'));
  await workspace.parent.sync();
  expect(screen.getByRole('summary', { name: 'Item 1, Unconfirmed' })).toBeOnTheScreen();

  await advanceTime(30_000);

  const card = within(screen.getByRole('summary', { name: /^Item 1,/ }));
  expect(card.getByText('Needs attention')).toHaveStyle({ color: LIGHT_COLORS.warning.text });
  expect(card.getByText('!', { includeHiddenElements: true }).parent).toHaveStyle({
    backgroundColor: FIXED_COLORS.attention,
  });
});
