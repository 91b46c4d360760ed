import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { restoreBackup } from '../../redux/thunks/backupThunks';
import { showToast } from '../../services/toast';
import { useBackupFileForm } from './useBackupFileForm';

const STAGE_NAMES = ['authenticate', 'decrypt', 'validate', 'add'];

/** `counts` is `{ addedCount, skippedCount }` after a restore, otherwise `null`. */
export function useRestore() {
  const dispatch = useDispatch();
  const [counts, setCounts] = useState(null);

  const fileForm = useBackupFileForm({
    stageNames: STAGE_NAMES,
    defaultFailureCode: 'restoreInterrupted',
    async openBackup(options) {
      const { addedCount, skippedCount } = await dispatch(restoreBackup(options));
      setCounts({ addedCount, skippedCount });
      showToast({ tone: 'success', title: `${addedCount} added, ${skippedCount} skipped` });
    },
  });

  return { fileForm, counts };
}
