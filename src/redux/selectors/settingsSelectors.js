import { createSelector } from '@reduxjs/toolkit';
import { createItemLabel } from '../../domain/qrLabels';
import { selectItem, selectItems, selectLocations } from './recordSelectors';

/** `(state, folder)` → the folder's items, in use or on hold. */
export const selectFolderItems = createSelector(
  [selectItems, (_state, folder) => folder],
  (items, folder) => items.filter((item) => item.folder === folder),
);

/** `(state, itemId)` → the item's label, or `null` if it is deleted or not a QR item. */
export const selectItemLabel = createSelector(
  [selectItem, selectItems, selectLocations],
  (item, items, locations) =>
    item?.kind === 'qr' && !item.deleted ? createItemLabel(item, items, locations) : null,
);
