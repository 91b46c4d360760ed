import { screen } from '@testing-library/react-native';
import { addNote, getDayCell, openDay } from '../../test-utils/calendarActions';
import { buildItems, buildStaff, TODAY } from '../../test-utils/factories';
import { renderApp } from '../../test-utils/renderApp';
import { openTab } from '../../test-utils/userActions';

test("keeps the day's dots at None when a note is added with no item checked", async () => {
  await renderApp({ records: [...buildItems(2), buildStaff()] });

  await addNote('Oat milk is low');

  await openTab('Calendar');
  expect(getDayCell(TODAY)).toHaveAccessibleName(/Opening: None, Closing: None$/);

  await openDay(TODAY);
  expect(screen.getByText('Oat milk is low')).toBeOnTheScreen();
});
