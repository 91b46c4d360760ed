import { useNavigation } from '@react-navigation/native';
import { FOLDER_LABELS } from '../../domain/labels';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ClosedDayNotice } from '../checklist/ClosedDayNotice';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';

/** Says why the Board may be out of date or empty. `board` is the result of `useBoard`. */
export function BoardNotices({ board: { sync, folder, sessionDate, items } }) {
  return (
    <>
      <ConnectionNotice sync={sync} />
      <ClosedDayNotice date={sessionDate} />
      {items.length === 0 && sync.lastReceivedAt === null && (
        <MessagePanel
          icon="cloud-download-outline"
          title="Nothing received yet"
          message="The checklist appears here once the parent device has synced. Pull down to check now."
        />
      )}
      {items.length === 0 && sync.lastReceivedAt !== null && (
        <MessagePanel
          icon="list-outline"
          title={`No ${FOLDER_LABELS[folder].toLowerCase()} items`}
          message="Items added on the parent device appear here."
        />
      )}
    </>
  );
}

function ConnectionNotice({ sync: { connection, lastReceivedAt } }) {
  const navigation = useNavigation();
  const { formatRelativeTime } = useTimeFormat();

  if (connection === 'refused') {
    return (
      <Notice
        tone="error"
        icon="key"
        title="The sync key no longer works"
        message="This board has stopped updating. Ask an administrator for the new key."
        action={{
          label: 'Enter new key',
          onPress: () => navigation.navigate('JoinWorkspace', { role: 'child' }),
        }}
      />
    );
  }
  if (connection !== 'offline') return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="Offline"
      message={
        lastReceivedAt
          ? `Showing what was last received (${formatRelativeTime(lastReceivedAt)}).`
          : 'The board fills in when this device is back online.'
      }
    />
  );
}
