import { useSelector } from 'react-redux';
import { FOLDER_ICONS } from '../../constants/layout';
import { DOT_LABELS } from '../../domain/calendar';
import { describeChecklist } from '../../domain/dayChecklists';
import { FOLDER_LABELS } from '../../domain/labels';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { selectUses24HourClock } from '../../redux/slices/clockSlice';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';

const DOT_TONES = { registered: 'success', partial: 'warning', none: 'neutral' };

/** The folder of `checklist`, who registered it or how far it got, and its dot state in words. */
export function FolderSummaryRow({ checklist, onPress }) {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const { folder, dotState } = checklist;
  const description = describeChecklist(checklist, useSelector(selectUses24HourClock));
  return (
    <ListRow
      aria-label={`${FOLDER_LABELS[folder]}, ${DOT_LABELS[dotState]}, ${description}`}
      icon={isNarrow || hasLargeText ? undefined : FOLDER_ICONS[folder]}
      tone={dotState === 'none' ? 'neutral' : 'accent'}
      title={FOLDER_LABELS[folder]}
      subtitle={description}
      trailing={<Pill label={DOT_LABELS[dotState]} tone={DOT_TONES[dotState]} />}
      onPress={onPress}
    />
  );
}
