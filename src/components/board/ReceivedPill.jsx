import { useSelector } from 'react-redux';
import { formatShortDate, toLocalDate } from '../../domain/dates';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { selectToday } from '../../redux/slices/clockSlice';
import { Pill } from '../common/Pill';

/** The time of the last pull, or its date when that was before today. */
export function ReceivedPill({ sync: { connection, lastReceivedAt } }) {
  const today = useSelector(selectToday);
  const { formatTime } = useTimeFormat();
  if (lastReceivedAt === null) return null;

  const date = toLocalDate(lastReceivedAt);
  return (
    <Pill
      icon="time-outline"
      tone={connection === 'online' ? 'neutral' : 'warning'}
      label={`Received ${date === today ? formatTime(lastReceivedAt) : formatShortDate(date)}`}
    />
  );
}
