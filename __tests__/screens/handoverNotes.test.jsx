import { screen } from '@testing-library/react-native';
import {
  buildClosedDate,
  buildNote,
  buildSettings,
  buildStaff,
  YESTERDAY,
} from '../../test-utils/factories';
import { renderApp, restartApp } from '../../test-utils/renderApp';
import { press, pressButton, pressSheetButton, typeText } from '../../test-utils/userActions';

async function openEditor() {
  const services = await renderApp({ records: [buildStaff()] });
  await pressButton('Add note');
  return services;
}

describe('editor', () => {
  test('saves a note that is on Today after a restart', async () => {
    const services = await openEditor();

    await typeText('Note', 'Oat milk is low');
    await press('radio', 'A. Staff');
    await pressButton('Save note');
    await restartApp(services);

    expect(screen.getByText('Oat milk is low')).toBeOnTheScreen();
    expect(screen.getByText('A. Staff · 08:42')).toBeOnTheScreen();
  });

  test('returns to Today after saving, with no question', async () => {
    await openEditor();

    await typeText('Note', 'Oat milk is low');
    await press('radio', 'A. Staff');
    await pressButton('Save note');

    expect(screen.getByRole('button', { name: 'Show 1 handover note' })).toBeOnTheScreen();
  });

  test.each([
    { text: 'Oat milk is low', expectedError: 'Choose who is writing this note.' },
    { text: '  ', expectedError: 'Write a note.' },
    { text: '🍳'.repeat(501), expectedError: 'Use 500 characters or fewer. This has 501.' },
  ])('refuses to save with "$expectedError"', async ({ text, expectedError }) => {
    await openEditor();

    await typeText('Note', text);
    await pressButton('Save note');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('counts characters', async () => {
    await openEditor();

    await typeText('Note', '厨房🍳');

    expect(screen.getByText('3 / 500')).toBeOnTheScreen();
  });

  test('keeps the draft after a stray Back', async () => {
    await openEditor();
    await typeText('Note', 'Draft');

    await pressButton('Back');
    await pressSheetButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('leaves when the draft is discarded', async () => {
    await openEditor();
    await typeText('Note', 'Draft');

    await pressButton('Back');
    await pressSheetButton('Discard');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  test('keeps the draft when it cannot be written', async () => {
    const services = await openEditor();
    await typeText('Note', 'Draft');
    await press('radio', 'A. Staff');

    services.disk.failWrites();
    await pressButton('Save note');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('says that a note needs a staff member when there is none', async () => {
    await renderApp();

    await pressButton('Add note');

    expect(screen.getByText('No staff yet')).toBeOnTheScreen();
  });
});

describe('list on Today', () => {
  const getNoteTexts = () => screen.getAllByText(/^From /).map((node) => node.props.children);
  const buildDatedNotes = (dates) => dates.map((date) => buildNote({ date, text: `From ${date}` }));

  test('shows today’s notes, then those of the previous open day', async () => {
    await renderApp({ records: buildDatedNotes(['2027-01-10', '2027-01-11', '2027-01-12']) });

    expect(getNoteTexts()).toEqual(['From 2027-01-12', 'From 2027-01-11']);
  });

  test('dates a note from an earlier day', async () => {
    await renderApp({ records: [buildNote({ date: YESTERDAY })] });

    expect(screen.getByText('A. Staff · Yesterday 08:05')).toBeOnTheScreen();
  });

  test('reaches back over closed days', async () => {
    const closedDays = [buildSettings({ weeklyClosed: [0] }), buildClosedDate({ date: YESTERDAY })];

    await renderApp({ records: [...closedDays, ...buildDatedNotes(['2027-01-08', '2027-01-09'])] });

    expect(getNoteTexts()).toEqual(['From 2027-01-09']);
  });

  test('reaches back 14 days at most', async () => {
    const settings = buildSettings({ weeklyClosed: [0, 1, 2, 3, 4, 5, 6] });

    await renderApp({ records: [settings, ...buildDatedNotes(['2026-12-28', '2026-12-29'])] });

    expect(getNoteTexts()).toEqual(['From 2026-12-29']);
  });
});
