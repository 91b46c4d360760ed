import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectActiveStaff } from '../../redux/selectors/recordSelectors';
import { selectToday } from '../../redux/slices/clockSlice';
import { longPressHintSeen, selectHasSeenLongPressHint } from '../../redux/slices/preferencesSlice';
import { ClosedDayNotice } from '../checklist/ClosedDayNotice';
import { Notice } from '../common/Notice';
import { CarryOverNotice } from './CarryOverNotice';

export function TodayNotices({ folder, sessionDate, hasItems }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const hasStaff = useSelector(selectActiveStaff).length > 0;
  const hasSeenHint = useSelector(selectHasSeenLongPressHint);
  return (
    <>
      {sessionDate !== today && <CarryOverNotice folder={folder} sessionDate={sessionDate} />}
      <ClosedDayNotice date={sessionDate} />
      {hasItems && !hasStaff && (
        <Notice
          tone="warning"
          title="Nobody can sign off yet"
          message="Registering a finished list needs a staff member."
          action={{ label: 'Add staff', onPress: () => navigation.navigate('Staff') }}
        />
      )}
      {hasItems && hasStaff && !hasSeenHint && (
        <Notice
          icon="hand-left"
          title="Tap to check, hold for more"
          message="Hold an item to flag it or add a comment."
          action={{ label: 'Got it', onPress: () => dispatch(longPressHintSeen()) }}
        />
      )}
    </>
  );
}
