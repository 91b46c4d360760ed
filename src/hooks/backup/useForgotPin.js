import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectLastBackupAt } from '../../redux/slices/preferencesSlice';
import { verifyRecoveryBackup } from '../../redux/thunks/backupThunks';
import { savePin } from '../../redux/thunks/pinThunks';
import { showToast } from '../../services/toast';
import { useAdminAccess } from '../useAdminAccess';
import { useBackupFileForm } from './useBackupFileForm';

const STAGE_NAMES = ['authenticate'];

/** An accepted backup unlocks Settings as the PIN does, so the idle lock also ends the offer. */
export function useForgotPin() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastBackupAt = useSelector(selectLastBackupAt);
  const { isUnlocked, unlockSettings } = useAdminAccess();

  const fileForm = useBackupFileForm({
    stageNames: STAGE_NAMES,
    defaultFailureCode: 'fileUnreadable',
    async openBackup(options) {
      await dispatch(verifyRecoveryBackup(options));
      unlockSettings();
    },
  });

  async function saveNewPin(pin) {
    await dispatch(savePin(pin));
    unlockSettings();
    showToast({ tone: 'success', title: 'New PIN saved' });
    navigation.goBack();
  }

  return { fileForm, lastBackupAt, isVerified: isUnlocked, saveNewPin };
}
