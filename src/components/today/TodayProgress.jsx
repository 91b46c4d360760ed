import { useSelector } from 'react-redux';
import {
  selectCurrentRegistration,
  selectProgress,
} from '../../redux/selectors/checklistSelectors';
import { ProgressCard } from '../checklist/ProgressCard';

export function TodayProgress({ folder }) {
  const progress = useSelector((state) => selectProgress(state, folder));
  const registration = useSelector((state) => selectCurrentRegistration(state, folder));
  if (progress.totalCount === 0) return null;
  return <ProgressCard folder={folder} progress={progress} registration={registration} />;
}
