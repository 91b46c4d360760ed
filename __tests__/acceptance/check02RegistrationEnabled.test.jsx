import { screen } from '@testing-library/react-native';
import { buildItems, buildStaff } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { tapItem } from '../../test-utils/userActions';

test('enables Register completion when the last of three items is done', async () => {
  await renderApp({ records: [...buildItems(3), buildStaff()] });

  await tapItem('Item 1');
  await tapItem('Item 2');
  expect(screen.getByRole('button', { name: 'Register completion' })).toBeDisabled();

  await tapItem('Item 3');
  expect(screen.getByRole('button', { name: 'Register completion' })).toBeEnabled();
});
