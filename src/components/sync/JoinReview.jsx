import { formatCount } from '../../domain/text';
import { MessagePanel } from '../common/MessagePanel';
import { Notice } from '../common/Notice';

/** What a device should know before it becomes a parent of an existing workspace. */
export function JoinReview({ hasOtherParent, mergedCount }) {
  return (
    <>
      {mergedCount > 0 && (
        <Notice
          icon="git-merge-outline"
          title={`${formatCount(mergedCount, 'record')} will be shared`}
          message="This device’s items, staff and history will be added to the workplace with this key. Go back if it is a different workplace."
        />
      )}
      {hasOtherParent && (
        <MessagePanel
          icon="alert-circle-outline"
          tone="warning"
          title="This workplace already has a parent"
          message="Use only one for input: when two change the same list, the later change replaces the earlier one. Continue if this device is taking over."
        />
      )}
    </>
  );
}
