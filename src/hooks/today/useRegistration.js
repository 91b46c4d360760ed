import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { FOLDER_LABELS } from '../../domain/labels';
import {
  selectProgress,
  selectSessionDate,
  selectSnapshotItems,
} from '../../redux/selectors/checklistSelectors';
import { selectActiveStaff } from '../../redux/selectors/recordSelectors';
import { registerCompletion } from '../../redux/thunks/checklistThunks';
import { showToast, showWriteFailureToast } from '../../services/toast';
import { useExclusiveAction } from '../useExclusiveAction';
import { useServices } from '../useServices';

export function useRegistration(folder) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const listRef = useRef(null);
  const staff = useSelector(selectActiveStaff);
  const [staffId, setStaffId] = useState(null);
  const [isStaffMissing, setIsStaffMissing] = useState(false);

  const currentChecklist = useSelector(
    (state) => ({
      date: selectSessionDate(state, folder),
      items: selectSnapshotItems(state, folder),
      progress: selectProgress(state, folder),
    }),
    shallowEqual,
  );
  // Registration resets the session; the screen keeps showing the submitted list while it leaves.
  const [submittedChecklist, setSubmittedChecklist] = useState(null);

  function selectStaffMember(id) {
    setStaffId(id);
    setIsStaffMissing(false);
  }

  const [confirmRegistration, isSaving] = useExclusiveAction(async () => {
    const staffMember = staff.find(({ id }) => id === staffId);
    if (!staffMember) {
      setIsStaffMissing(true);
      listRef.current.scrollToOffset({ offset: 0, animated: true });
      return;
    }
    setSubmittedChecklist(currentChecklist);
    const record = await dispatch(registerCompletion({ folder, staffMember })).catch(
      showWriteFailureToast,
    );
    if (!record) {
      setSubmittedChecklist(null);
      return;
    }
    haptics.playSuccess();
    showToast({
      tone: 'success',
      title: `${FOLDER_LABELS[folder]} registered`,
      message: `Thank you, ${staffMember.name}.`,
    });
    if (navigation.isFocused()) navigation.goBack();
  });

  return {
    ...(submittedChecklist ?? currentChecklist),
    listRef,
    staff,
    staffId,
    staffError: isStaffMissing ? 'Choose who is signing off.' : undefined,
    isBusy: isSaving || submittedChecklist !== null,
    selectStaffMember,
    confirmRegistration,
  };
}
