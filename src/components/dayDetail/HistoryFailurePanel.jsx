import { Button } from '../common/Button';
import { MessagePanel } from '../common/MessagePanel';

export function HistoryFailurePanel({ onRetry }) {
  return (
    <MessagePanel
      icon="alert-circle-outline"
      tone="error"
      title="Could not read the history"
      message="Nothing was changed or deleted."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </MessagePanel>
  );
}
