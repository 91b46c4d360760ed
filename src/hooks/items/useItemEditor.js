import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  createEmptyValues,
  createItemSchema,
  getChangedFields,
  needsNewRevision,
  toItemFields,
  toItemValues,
} from '../../domain/itemEditing';
import { isQrMatch } from '../../domain/qrMatching';
import { selectItemState } from '../../redux/selectors/checklistSelectors';
import { selectItem, selectItems } from '../../redux/selectors/recordSelectors';
import { addItem, updateItem } from '../../redux/thunks/itemThunks';
import { showToast } from '../../services/toast';
import { useConfirmation } from '../useConfirmation';
import { useDiscardGuard } from '../useDiscardGuard';
import { useExclusiveAction } from '../useExclusiveAction';

/** Edits the item with `itemId`, or a new item in `folder`. */
export function useItemEditor({ itemId: initialItemId, folder }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [itemId, setItemId] = useState(initialItemId);
  const item = useSelector((state) => selectItem(state, itemId));
  const items = useSelector(selectItems);
  const isChecked = useSelector(
    (state) => Boolean(item) && selectItemState(state, item).status !== 'unconfirmed',
  );
  const scrollRef = useRef(null);
  const shouldRevealQrValueRef = useRef(false);
  const titleInputRef = useRef(null);
  const qrValueInputRef = useRef(null);
  const hasLeftRef = useRef(false);
  const deletion = useConfirmation();

  // Edits are compared with the item as it was opened, whatever sync does to it meanwhile.
  const [initialValues] = useState(() =>
    item ? toItemValues(item) : createEmptyValues({ folder }),
  );
  const form = useFormik({
    initialValues,
    validationSchema: createItemSchema(items, itemId),
    onSubmit: storeValues,
  });
  const changes = getChangedFields(form.initialValues, form.values);
  const hasChanges = Object.keys(changes).length > 0;
  const guard = useDiscardGuard(hasChanges);

  /** Resolves to the item's id. An edit of an item that sync deleted meanwhile restores it. */
  async function storeValues(values) {
    if (!item) return dispatch(addItem(toItemFields(values)));
    if (hasChanges) await dispatch(updateItem(itemId, { ...changes, deleted: false }));
    return itemId;
  }

  const [saveThen] = useExclusiveAction(async (onSaved) => {
    // The screen still takes taps while it slides away.
    if (hasLeftRef.current) return;
    const savedItemId = await form.submitForm();
    if (savedItemId) {
      onSaved(savedItemId);
    } else {
      const errors = await form.validateForm();
      (errors.title || errors.folder ? titleInputRef : qrValueInputRef).current?.focus();
    }
  });

  function changeKind(kind) {
    shouldRevealQrValueRef.current = kind !== form.values.kind;
    form.setFieldValue('kind', kind);
  }

  /** On a phone, the QR string appears below the visible part of the form. */
  function revealQrValue() {
    if (shouldRevealQrValueRef.current) scrollRef.current.scrollToEnd();
    shouldRevealQrValueRef.current = false;
  }

  function leaveScreen() {
    hasLeftRef.current = true;
    guard.leaveScreen();
  }

  function startNextItem() {
    showToast({ tone: 'success', title: `Added “${form.values.title.trim()}”` });
    form.resetForm({ values: createEmptyValues(form.values) });
    titleInputRef.current?.focus();
  }

  function openLabel(savedItemId) {
    Keyboard.dismiss();
    setItemId(savedItemId);
    form.resetForm({ values: form.values });
    navigation.navigate('QrLabel', { itemId: savedItemId });
  }

  async function deleteItem() {
    const isConfirmed = await deletion.askQuestion({
      title: 'Delete this item?',
      message: `“${item.title}” leaves the checklist, and past records keep it. To pause it for a season, put it on hold instead.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(updateItem(itemId, { deleted: true }));
    leaveScreen();
  }

  return {
    form,
    item,
    guard,
    deletion,
    scrollRef,
    titleInputRef,
    qrValueInputRef,
    isSaved: Boolean(item) && !hasChanges,
    willResetCheck: isChecked && needsNewRevision(item, { ...item, ...changes }),
    willInvalidateLabels:
      item?.kind === 'qr' && Boolean(changes.qrValue) && !isQrMatch(changes.qrValue, item.qrValue),
    changeKind,
    revealQrValue,
    saveAndLeave: () => saveThen(leaveScreen),
    saveAndAddAnother: () => saveThen(startNextItem),
    saveAndShowLabel: () => saveThen(openLabel),
    deleteItem,
  };
}
