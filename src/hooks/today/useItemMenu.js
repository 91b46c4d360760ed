import { useFormik } from 'formik';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { commentFormSchema } from '../../domain/sessions';
import { selectItemState } from '../../redux/selectors/checklistSelectors';
import { selectItem } from '../../redux/selectors/recordSelectors';
import { clearItemStatus, flagItem, saveItemComment } from '../../redux/thunks/checklistThunks';

/** `sheet.value` is the item's id. Every way of closing the menu saves the comment. */
export function useItemMenu(sheet) {
  const dispatch = useDispatch();
  const item = useSelector((state) => selectItem(state, sheet.value));
  const itemState = useSelector((state) => selectItemState(state, item));
  // The buttons keep their labels while the sheet closes.
  const [isFlagged] = useState(itemState.status === 'attention');
  const form = useFormik({
    initialValues: { comment: itemState.comment ?? '' },
    validationSchema: commentFormSchema,
  });

  async function closeWith(saveChange) {
    if ((await form.validateForm()).comment) return;
    saveChange(form.values.comment.trim() || null);
    sheet.close();
  }

  function saveChangedComment(comment) {
    if (comment !== itemState.comment) dispatch(saveItemComment(item, comment));
  }

  return {
    title: item.title,
    isFlagged,
    comment: form.values.comment,
    error: form.errors.comment,
    changeComment: form.handleChange('comment'),
    saveComment: () => closeWith(saveChangedComment),
    markAttention: () => closeWith((comment) => dispatch(flagItem(item, comment))),
    markUnconfirmed: () =>
      closeWith((comment) => {
        saveChangedComment(comment);
        dispatch(clearItemStatus(item));
      }),
  };
}
