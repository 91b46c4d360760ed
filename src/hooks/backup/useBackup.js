import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { newPassphraseSchema } from '../../domain/passphrase';
import { selectRole } from '../../redux/slices/installationSlice';
import { selectLastBackupAt } from '../../redux/slices/preferencesSlice';
import { createBackup, shareBackup } from '../../redux/thunks/backupThunks';
import { useExclusiveAction } from '../useExclusiveAction';
import { useBackupTask } from './useBackupTask';

const STAGE_NAMES = ['deriveKey', 'encrypt'];

export function useBackup() {
  const dispatch = useDispatch();
  const isParent = useSelector(selectRole) === 'parent';
  const lastBackupAt = useSelector(selectLastBackupAt);
  const { progress, failure, runTask, reportFailure, clearFailure } = useBackupTask(STAGE_NAMES);
  const [backup, setBackup] = useState(null);

  const [shareFile, isSharing] = useExclusiveAction(async (createdBackup) => {
    clearFailure();
    await dispatch(shareBackup(createdBackup)).catch((error) =>
      reportFailure(error, 'sharingFailed'),
    );
  });

  const form = useFormik({
    initialValues: { passphrase: '', repeatedPassphrase: '' },
    validationSchema: newPassphraseSchema,
    onSubmit: ({ passphrase }, { resetForm }) =>
      runTask(async (onProgress) => {
        const createdBackup = await dispatch(createBackup({ passphrase, onProgress }));
        resetForm();
        setBackup(createdBackup);
        shareFile(createdBackup);
      }, 'backupNotWritten'),
  });

  return {
    isParent,
    lastBackupAt,
    form,
    progress,
    failure,
    backup,
    isSharing,
    shareAgain: () => shareFile(backup),
  };
}
