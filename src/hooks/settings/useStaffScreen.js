import { useDispatch, useSelector } from 'react-redux';
import { createStaffSchema } from '../../domain/names';
import { selectStaff } from '../../redux/selectors/recordSelectors';
import { addStaffMember, updateRecord } from '../../redux/thunks/workplaceThunks';
import { useSheet } from '../useSheet';

/** `sheet.value` is the member being edited. */
export function useStaffScreen() {
  const dispatch = useDispatch();
  const staff = useSelector(selectStaff);
  const sheet = useSheet();

  async function toggleArchived() {
    dispatch(updateRecord(sheet.value, { archived: !sheet.value.archived }));
    await sheet.close();
  }

  return {
    sheet,
    activeStaff: staff.filter((member) => !member.archived),
    archivedStaff: staff.filter((member) => member.archived),
    newNameSchema: createStaffSchema(staff),
    renameSchema: createStaffSchema(staff, sheet.value?.id),
    addMember: (name) => dispatch(addStaffMember(name)),
    renameMember: (name) => dispatch(updateRecord(sheet.value, { name })),
    toggleArchived,
  };
}
