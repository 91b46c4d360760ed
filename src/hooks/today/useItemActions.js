import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectItemState, selectScannableItem } from '../../redux/selectors/checklistSelectors';
import { longPressHintSeen } from '../../redux/slices/preferencesSlice';
import { clearItemStatus, confirmTapItem } from '../../redux/thunks/checklistThunks';
import { useConfirmation } from '../useConfirmation';
import { useServices } from '../useServices';
import { useSheet } from '../useSheet';

/** The tap and the long-press of a checklist row. Both handlers keep their identity across renders. */
export function useItemActions() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const { haptics } = useServices();
  const confirmation = useConfirmation();
  const menuSheet = useSheet();
  const { askQuestion } = confirmation;
  const { open: openMenuSheet } = menuSheet;

  const pressItem = useCallback(
    async (item) => {
      const isDone = selectItemState(store.getState(), item).status === 'done';
      const target = { itemId: item.id, folder: item.folder };
      if (item.kind === 'tap') {
        haptics.playSelection();
        dispatch(isDone ? clearItemStatus(item) : confirmTapItem(item));
      } else if (!isDone) {
        navigation.navigate('Scanner', target);
      } else {
        const shouldClear = await askQuestion({
          title: 'Clear this check?',
          message: `“${item.title}” will need its code again.`,
          confirmLabel: 'Clear check',
          cancelLabel: 'Keep as Done',
          isDestructive: true,
        });
        const currentItem = selectScannableItem(store.getState(), target);
        if (shouldClear && currentItem) dispatch(clearItemStatus(currentItem));
      }
    },
    [askQuestion, dispatch, haptics, navigation, store],
  );

  const openItemMenu = useCallback(
    (item) => {
      haptics.playImpact();
      dispatch(longPressHintSeen());
      openMenuSheet(item.id);
    },
    [dispatch, haptics, openMenuSheet],
  );

  return { pressItem, openItemMenu, confirmation, menuSheet };
}
