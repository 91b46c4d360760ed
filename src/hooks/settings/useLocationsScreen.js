import { useDispatch, useSelector } from 'react-redux';
import { createLocationSchema } from '../../domain/names';
import { formatCount } from '../../domain/text';
import { selectItems, selectLocations } from '../../redux/selectors/recordSelectors';
import { addLocation, updateRecord } from '../../redux/thunks/workplaceThunks';
import { useConfirmation } from '../useConfirmation';
import { useSheet } from '../useSheet';

/** `sheet.value` is the location being edited. */
export function useLocationsScreen() {
  const dispatch = useDispatch();
  const locations = useSelector(selectLocations);
  const items = useSelector(selectItems);
  const sheet = useSheet();
  const deletion = useConfirmation();

  const countItems = (location) => items.filter((item) => item.locationId === location.id).length;

  // Items keep the id of a deleted location, so restoring it from a backup gives it back to them.
  async function deleteLocation() {
    const location = sheet.value;
    const itemCount = countItems(location);
    const itemsMessage =
      itemCount > 0
        ? `Its ${formatCount(itemCount, 'item')} will stay, without a location.`
        : 'No items use it.';
    await sheet.close();
    const isConfirmed = await deletion.askQuestion({
      title: `Delete “${location.name}”?`,
      message: `${itemsMessage} Past records keep the name.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(updateRecord(location, { deleted: true }));
  }

  return {
    locations,
    sheet,
    deletion,
    countItems,
    newNameSchema: createLocationSchema(locations),
    renameSchema: createLocationSchema(locations, sheet.value?.id),
    addLocation: (name) => dispatch(addLocation(name)),
    renameLocation: (name) => dispatch(updateRecord(sheet.value, { name })),
    deleteLocation,
  };
}
