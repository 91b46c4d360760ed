import { formatSyncKey } from '../../domain/syncKey';
import { showToast } from '../../services/toast';
import { usePrintLabels } from '../labels/usePrintLabels';
import { useServices } from '../useServices';

const PRINTED_LINES = [
  { title: 'Flipsign sync key', location: 'Keep it safe. Anyone with it can view your records.' },
  {
    title: 'On a new device',
    location: 'Choose Parent, then “Already have a sync key?”. You also need the PIN.',
  },
];

export function useSyncKeySharing(syncKey) {
  const { clipboard } = useServices();
  const [printLabels, isPrinting] = usePrintLabels();
  const keyText = formatSyncKey(syncKey);
  return {
    keyText,
    isPrinting,
    printKey: () => printLabels([{ value: keyText, lines: PRINTED_LINES }]),
    async copyKey() {
      await clipboard.copyText(keyText);
      showToast({ tone: 'success', title: 'Key copied' });
    },
  };
}
