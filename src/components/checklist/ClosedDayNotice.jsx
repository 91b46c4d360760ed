import { useSelector } from 'react-redux';
import { selectClosedDay } from '../../redux/selectors/recordSelectors';
import { Notice } from '../common/Notice';

/** Renders nothing when the workplace is open on `date`. */
export function ClosedDayNotice({ date }) {
  const closedDay = useSelector((state) => selectClosedDay(state, date));
  if (!closedDay) return null;
  return <Notice tone="neutral" icon="bed-outline" title="Closed day" message={closedDay.label} />;
}
