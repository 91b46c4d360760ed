// Day Detail is one flat list, so that only the rows on screen are mounted.
import { summarizeFolders } from './dayChecklists';

const PREVIEW_ITEM_COUNT = 3;

/** A collapsed checklist shows its first items and every item that has a remark. */
function getPreviewItems(items) {
  const previewItems = items.filter(
    ({ status, comment }, index) => index < PREVIEW_ITEM_COUNT || comment || status === 'attention',
  );
  // The expand button takes one row, so hiding a single item saves nothing.
  return items.length - previewItems.length > 1 ? previewItems : items;
}

function createChecklistRows(checklist, isExpanded) {
  const { id, dotState, items } = checklist;
  const visibleItems = isExpanded ? items : getPreviewItems(items);
  const rows = [
    { type: dotState === 'registered' ? 'registration' : 'session', key: id, checklist },
    ...visibleItems.map((item) => ({ type: 'item', key: `${id}:${item.itemId}`, item })),
  ];
  if (visibleItems.length < items.length) {
    rows.push({ type: 'expandButton', key: `${id}:expandButton`, checklist });
  }
  return rows.map((row, index) => ({ ...row, isLast: index === rows.length - 1 }));
}

/**
 * Returns the rows of a day, or no rows if it has no `checklists` and no `notes`.
 * With `isChecklistExpected`, a folder that has no checklist gets a row that says so.
 */
export function createDayRows({ date, checklists, notes, isChecklistExpected, expandedIds }) {
  if (checklists.length === 0 && notes.length === 0) return [];
  const unstartedChecklists = isChecklistExpected
    ? summarizeFolders(date, checklists).filter(({ dotState }) => dotState === 'none')
    : [];
  return [
    ...[...checklists, ...unstartedChecklists].flatMap((checklist) =>
      createChecklistRows(checklist, expandedIds.includes(checklist.id)),
    ),
    ...(notes.length > 0 ? [{ type: 'notesHeading', key: 'notesHeading' }] : []),
    ...notes.map((note) => ({ type: 'note', key: note.id, note })),
  ];
}
