import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createClosedDateSchema } from '../../domain/closedDayEditing';
import { toLocalDate } from '../../domain/dates';
import { selectClosedDates } from '../../redux/selectors/recordSelectors';
import { selectToday } from '../../redux/slices/clockSlice';
import { addClosedDate } from '../../redux/thunks/workplaceThunks';
import { useExclusiveAction } from '../useExclusiveAction';

/** The form of a new closed date. It starts with the date picker open. */
export function useClosedDateForm(onAdded) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const closedDates = useSelector(selectClosedDates);
  const [isPicking, setIsPicking] = useState(true);

  const form = useFormik({
    initialValues: { date: today, label: '' },
    validationSchema: createClosedDateSchema(closedDates),
    async onSubmit({ date, label }) {
      await dispatch(addClosedDate({ date, label: label.trim() || null }));
      await onAdded();
    },
  });
  const [submitDate] = useExclusiveAction(() => form.submitForm());

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  function pickDate(pickedDate) {
    setIsPicking(false);
    form.setFieldTouched('date', true, false);
    form.setFieldValue('date', toLocalDate(pickedDate));
  }

  const closePicker = () => setIsPicking(false);

  return { form, isPicking, togglePicker, closePicker, pickDate, submitDate };
}
