import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { findNextUnfinishedItem } from '../../domain/sessions';
import { selectFilteredItems } from '../../redux/selectors/checklistSelectors';

/** Highlights each visible unfinished item in turn, and scrolls `listRef` to it. */
export function useNextUnfinished({ folder, filters, listRef }) {
  const store = useStore();
  const [previousItem, setPreviousItem] = useState(undefined);
  const highlightedItem = previousItem?.folder === folder ? previousItem : undefined;

  const selectUnfinishedItems = (state) =>
    selectFilteredItems(state, { folder, locationId: filters.locationId, isUnfinishedOnly: true });
  const isAvailable = useSelector((state) => selectUnfinishedItems(state).length > 0);

  function highlightNext() {
    const item = findNextUnfinishedItem(selectUnfinishedItems(store.getState()), highlightedItem);
    setPreviousItem(item);
    const index = filters.visibleItems.indexOf(item);
    listRef.current.scrollToIndex({ index, animated: true, viewPosition: 0.3 });
    AccessibilityInfo.announceForAccessibility(`Next unfinished: ${item.title}`);
  }

  // Nothing stays highlighted for the next round of a completed checklist.
  if (!isAvailable && previousItem) setPreviousItem(undefined);

  return { isAvailable, highlightedItemId: highlightedItem?.id, highlightNext };
}
