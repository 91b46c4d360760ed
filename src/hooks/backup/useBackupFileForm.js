import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { existingPassphraseSchema } from '../../domain/passphrase';
import { pickBackupFile } from '../../services/backup/pickBackupFile';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';
import { useBackupTask } from './useBackupTask';

/**
 * Holds a picked backup file and its passphrase. Submitting awaits
 * `openBackup({ parts, passphrase, onProgress })`, and forgets both once that has succeeded.
 */
export function useBackupFileForm({ stageNames, defaultFailureCode, openBackup }) {
  const { files } = useServices();
  const { progress, failure, runTask, reportFailure, clearFailure } = useBackupTask(stageNames);
  const [file, setFile] = useState(null);
  // Up to 100 MB, which stays out of props because React's development build inspects them.
  const partsRef = useRef(null);

  const form = useFormik({
    initialValues: { passphrase: '' },
    validationSchema: existingPassphraseSchema,
    onSubmit: ({ passphrase }, { resetForm }) =>
      runTask(async (onProgress) => {
        await openBackup({ parts: partsRef.current, passphrase, onProgress });
        resetForm();
        forgetFile();
      }, defaultFailureCode),
  });

  function forgetFile() {
    partsRef.current = null;
    setFile(null);
  }

  const [pickFile, isPicking] = useExclusiveAction(async () => {
    try {
      const pickedFile = await pickBackupFile(files);
      if (!pickedFile) return;
      const { parts, ...description } = pickedFile;
      partsRef.current = parts;
      setFile(description);
      clearFailure();
    } catch (error) {
      forgetFile();
      reportFailure(error, 'fileUnreadable');
    }
  });

  return { file, form, progress, failure, isPicking, pickFile };
}
