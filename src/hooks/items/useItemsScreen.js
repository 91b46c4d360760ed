import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { createAllLabels } from '../../domain/qrLabels';
import { selectItems, selectLocations } from '../../redux/selectors/recordSelectors';
import { showToast } from '../../services/toast';
import { usePrintLabels } from '../labels/usePrintLabels';

export function useItemsScreen(initialFolder = 'opening') {
  const navigation = useNavigation();
  const store = useStore();
  const [folder, setFolder] = useState(initialFolder);
  const [printLabels, isPrinting] = usePrintLabels();

  async function printAllLabels() {
    const state = store.getState();
    const labels = createAllLabels(selectItems(state), selectLocations(state));
    if (labels.length > 0) {
      await printLabels(labels);
    } else {
      const message = 'Labels are printed for QR items that are in use.';
      showToast({ tone: 'accent', title: 'No labels to print', message });
    }
  }

  return {
    folder,
    setFolder,
    isPrinting,
    printAllLabels,
    openNewItem: (newItemFolder) => navigation.navigate('ItemEditor', { folder: newItemFolder }),
  };
}
