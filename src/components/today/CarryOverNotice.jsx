import { useDispatch } from 'react-redux';
import { formatLongDate } from '../../domain/dates';
import { useConfirmation } from '../../hooks/useConfirmation';
import { startTodaySession } from '../../redux/thunks/checklistThunks';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';

/** Shown while yesterday's session is current. Ending the carry-over cannot be undone, so it asks. */
export function CarryOverNotice({ folder, sessionDate }) {
  const dispatch = useDispatch();
  const confirmation = useConfirmation();

  async function endCarryOver() {
    const isConfirmed = await confirmation.askQuestion({
      title: 'Leave yesterday’s list?',
      message: 'Its checks stay in the Calendar, but it can no longer be registered.',
      confirmLabel: 'Leave it unregistered',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(startTodaySession(folder));
  }

  return (
    <>
      <Notice
        icon="time"
        title="Still on yesterday’s list"
        message={`These checks count for ${formatLongDate(sessionDate)}.`}
        action={{ label: 'Start today’s list', onPress: endCarryOver }}
      />
      <ConfirmSheet confirmation={confirmation} />
    </>
  );
}
