import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectFolderItems } from '../../redux/selectors/settingsSelectors';
import { moveItem, updateItem } from '../../redux/thunks/itemThunks';
import { useServices } from '../useServices';

/** `actions` keeps its identity, so a change to one item renders one row. */
export function useItemList(folder) {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const items = useSelector((state) => selectFolderItems(state, folder));

  const actions = useMemo(
    () => ({
      editItem: (item) => navigation.navigate('ItemEditor', { itemId: item.id }),
      setItemActive: (item, active) => dispatch(updateItem(item.id, { active })),
      beginDrag: () => haptics.playImpact(),
      passRow: () => haptics.playSelection(),
      dropItem: ({ key, toIndex }) => dispatch(moveItem(key, toIndex)),
      shiftItem(item, offset) {
        const folderItems = selectFolderItems(store.getState(), item.folder);
        const toIndex = folderItems.findIndex(({ id }) => id === item.id) + offset;
        if (!folderItems[toIndex]) return;
        dispatch(moveItem(item.id, toIndex));
        haptics.playSelection();
        AccessibilityInfo.announceForAccessibility(
          `Moved to position ${toIndex + 1} of ${folderItems.length}`,
        );
      },
    }),
    [dispatch, haptics, navigation, store],
  );

  return { items, actions };
}
