import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Screen } from '../components/common/Screen';
import { DayDetail } from '../components/dayDetail/DayDetail';
import { formatDayTitle } from '../domain/calendar';
import { selectToday } from '../redux/slices/clockSlice';

export function DayDetailScreen({ route }) {
  const { date } = route.params;
  const today = useSelector(selectToday);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={formatDayTitle(date, today)} isScrollable={false}>
      <DayDetail date={date} bottomInset={bottom} />
    </Screen>
  );
}
