import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows the question of `confirmation`, the result of `useConfirmation`. */
export function ConfirmSheet({ confirmation: { sheet, submitAnswer } }) {
  if (!sheet.value) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = sheet.value;
  return (
    <Sheet sheet={sheet} title={title} message={message} onDismiss={() => submitAnswer(false)}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer(false)} />
    </Sheet>
  );
}
