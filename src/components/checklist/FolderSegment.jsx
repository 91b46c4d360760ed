import { FOLDER_ICONS } from '../../constants/layout';
import { FOLDER_LABELS } from '../../domain/labels';
import { FOLDERS } from '../../domain/sessions';
import { SegmentedControl } from '../common/SegmentedControl';

const OPTIONS = FOLDERS.map((value) => ({
  value,
  label: FOLDER_LABELS[value],
  icon: FOLDER_ICONS[value],
}));

export function FolderSegment({ folder, onChange, style }) {
  return (
    <SegmentedControl
      label="Folder"
      options={OPTIONS}
      value={folder}
      onChange={onChange}
      style={style}
    />
  );
}
