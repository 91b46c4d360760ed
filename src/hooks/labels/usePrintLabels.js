import { createLabelSheetHtml } from '../../services/labels/createLabelSheetHtml';
import { showToast } from '../../services/toast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';

/** Returns `[printLabels, isPrinting]`. `printLabels(labels)` opens the system's print dialog. */
export function usePrintLabels() {
  const { printing } = useServices();
  return useExclusiveAction(async (labels) => {
    try {
      await printing.printHtml(createLabelSheetHtml(labels));
    } catch {
      showToast({
        tone: 'error',
        title: 'Could not print',
        message: 'Check that this device can reach a printer, then try again.',
      });
    }
  });
}
