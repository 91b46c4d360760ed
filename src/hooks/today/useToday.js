import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  selectActiveItems,
  selectDayKey,
  selectDefaultFolder,
  selectProgress,
  selectSessionDate,
} from '../../redux/selectors/checklistSelectors';
import { useChecklistFilters } from './useChecklistFilters';
import { useItemActions } from './useItemActions';
import { useNextUnfinished } from './useNextUnfinished';

/** Selects nothing that changes on every tap, so a tap renders its row and not the list. */
export function useToday() {
  const listRef = useRef(null);
  const dayKey = useSelector(selectDayKey);
  const defaultFolder = useSelector(selectDefaultFolder);
  const [choice, setChoice] = useState({ dayKey, folder: defaultFolder });
  const { folder } = choice;

  const sessionDate = useSelector((state) => selectSessionDate(state, folder));
  const hasItems = useSelector((state) => selectActiveItems(state, folder).length > 0);
  const isComplete = useSelector((state) => selectProgress(state, folder).isComplete);
  const filters = useChecklistFilters(folder);
  const nextUnfinished = useNextUnfinished({ folder, filters, listRef });
  const itemActions = useItemActions();

  if (choice.dayKey !== dayKey) {
    setChoice({ dayKey, folder: defaultFolder });
    filters.clearFilters();
  }

  function changeFolder(nextFolder) {
    setChoice({ dayKey, folder: nextFolder });
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  // The notes follow the last row, whose offset is an estimate until the list has reached it.
  async function scrollToNotes() {
    await listRef.current.scrollToIndex({ index: filters.visibleItems.length - 1, animated: true });
    const list = listRef.current;
    if (list === null) return;
    const offset = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    list.scrollToOffset({ offset, animated: true });
  }

  return {
    listRef,
    folder,
    sessionDate,
    hasItems,
    isComplete,
    filters,
    nextUnfinished,
    itemActions,
    changeFolder,
    scrollToNotes,
  };
}
