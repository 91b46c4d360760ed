import { MessagePanel } from '../common/MessagePanel';

function getPanelProps({ date, today, closedDay }) {
  if (closedDay) {
    return {
      icon: 'bed-outline',
      title: 'Closed day',
      message: closedDay.label ?? 'No opening or closing is expected.',
    };
  }
  if (date > today) {
    return {
      icon: 'hourglass-outline',
      title: 'Still to come',
      message: 'Checks and notes appear here on the day.',
    };
  }
  if (date === today) {
    return {
      icon: 'sunny-outline',
      title: 'Nothing yet today',
      message: 'Checks and notes appear here as they are made.',
    };
  }
  return {
    icon: 'calendar-clear-outline',
    title: 'Nothing recorded',
    message: 'No checks or notes for this day.',
  };
}

/** Says why `date` has no records. */
export function EmptyDayPanel({ date, today, closedDay }) {
  return <MessagePanel tone="neutral" {...getPanelProps({ date, today, closedDay })} />;
}
