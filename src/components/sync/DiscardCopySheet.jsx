import { formatCount } from '../../domain/text';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

/** Shows the question of `discardCopy`, the result of `useDiscardCopy`. */
export function DiscardCopySheet({ discardCopy: { sheet, submitAnswer, openBackup } }) {
  if (!sheet.value) return null;
  const { title, confirmLabel, localOnlyCount, isSyncOn } = sheet.value;
  return (
    <Sheet
      sheet={sheet}
      title={title}
      message="The checklists and history on this device will be removed. Other devices keep theirs."
      onDismiss={() => submitAnswer(false)}
    >
      {localOnlyCount > 0 && (
        <>
          <Notice
            tone="warning"
            title={`${formatCount(localOnlyCount, 'record')} may exist only on this device`}
            message={
              isSyncOn
                ? 'They never reached the server.'
                : 'Without a working sync key, Flipsign cannot tell whether another device has them.'
            }
          />
          <Button
            label="Make a backup first"
            icon="shield-checkmark-outline"
            onPress={openBackup}
          />
        </>
      )}
      <Button label={confirmLabel} variant="destructive" onPress={() => submitAnswer(true)} />
      <Button label="Cancel" variant="secondary" onPress={() => submitAnswer(false)} />
    </Sheet>
  );
}
