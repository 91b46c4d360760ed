import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { MessagePanel } from '../components/common/MessagePanel';
import { ScrollPage } from '../components/common/ScrollPage';

/** Replaces the whole app after a failed start or a render error. */
export function FailureScreen({ title, message, error, onRetry }) {
  return (
    <ScrollPage>
      <MessagePanel icon="warning-outline" tone="error" title={title} message={message}>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </MessagePanel>
      <AppText variant="caption" tone="tertiary" isCentered selectable>
        Details: {error.message}
      </AppText>
    </ScrollPage>
  );
}
