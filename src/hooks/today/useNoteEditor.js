import { useFormik } from 'formik';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { noteFormSchema } from '../../domain/notes';
import { selectActiveStaff } from '../../redux/selectors/recordSelectors';
import { addNote } from '../../redux/thunks/noteThunks';
import { showToast, showWriteFailureToast } from '../../services/toast';
import { useDiscardGuard } from '../useDiscardGuard';
import { useExclusiveAction } from '../useExclusiveAction';

export function useNoteEditor() {
  const dispatch = useDispatch();
  const staff = useSelector(selectActiveStaff);

  const form = useFormik({
    initialValues: { staffId: '', text: '' },
    validationSchema: noteFormSchema,
    onSubmit: saveNote,
  });
  const discardGuard = useDiscardGuard(form.values.text.trim() !== '');
  const [submitNote, isSaving] = useExclusiveAction(() => {
    // The keyboard would cover the staff picker and its error.
    Keyboard.dismiss();
    return form.submitForm();
  });

  async function saveNote({ staffId, text }, { setFieldValue, resetForm }) {
    const staffMember = staff.find(({ id }) => id === staffId);
    // Another parent device archived the chosen staff member.
    if (!staffMember) return setFieldValue('staffId', '');
    try {
      await dispatch(addNote({ staffMember, text: text.trim() }));
    } catch {
      return showWriteFailureToast();
    }
    showToast({ tone: 'success', title: 'Note added' });
    discardGuard.leaveScreen();
    // A tap during the screen's exit must not save the note again.
    return resetForm();
  }

  return {
    staff,
    values: form.values,
    errors: form.submitCount > 0 ? form.errors : {},
    isSaving,
    discardGuard,
    changeText: form.handleChange('text'),
    selectStaffMember: form.handleChange('staffId'),
    submitNote,
  };
}
