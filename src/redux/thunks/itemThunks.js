import { needsNewRevision } from '../../domain/itemEditing';
import { getNextOrder, moveRecord } from '../../domain/ordering';
import { selectItem } from '../selectors/recordSelectors';
import { selectFolderItems } from '../selectors/settingsSelectors';
import { saveRecords } from './recordThunks';

/** Adds an item in use at the end of its folder, and resolves to its id. */
export const addItem =
  (fields) =>
  async (dispatch, getState, { crypto }) => {
    const item = {
      type: 'item',
      id: crypto.createUuid(),
      ...fields,
      active: true,
      order: getNextOrder(selectFolderItems(getState(), fields.folder)),
      deleted: false,
      revisionId: crypto.createUuid(),
    };
    await dispatch(saveRecords([item]));
    return item.id;
  };

/** Applies `changes` to the item as it is now. An item that changes folder goes to its end. */
export const updateItem =
  (id, changes) =>
  (dispatch, getState, { crypto }) => {
    const item = selectItem(getState(), id);
    const editedItem = { ...item, ...changes };
    if (needsNewRevision(item, editedItem)) editedItem.revisionId = crypto.createUuid();
    if (editedItem.folder !== item.folder) {
      editedItem.order = getNextOrder(selectFolderItems(getState(), editedItem.folder));
    }
    return dispatch(saveRecords([editedItem]));
  };

export const moveItem = (id, toIndex) => async (dispatch, getState) => {
  const { folder } = selectItem(getState(), id);
  const movedItems = moveRecord(selectFolderItems(getState(), folder), id, toIndex);
  if (movedItems.length > 0) await dispatch(saveRecords(movedItems));
};
