import { Button } from '../components/common/Button';
import { MessagePanel } from '../components/common/MessagePanel';
import { Screen } from '../components/common/Screen';
import { PinPrompt } from '../components/pin/PinPrompt';
import { BusyPanel } from '../components/sync/BusyPanel';
import { DiscardCopySheet } from '../components/sync/DiscardCopySheet';
import { JoinReview } from '../components/sync/JoinReview';
import { SyncKeyForm } from '../components/sync/SyncKeyForm';
import { useJoinWorkspace } from '../hooks/sync/useJoinWorkspace';

export function JoinWorkspaceScreen() {
  const join = useJoinWorkspace();
  const { role, step, keyForm } = join;

  const footersByStep = {
    key: <Button label="Continue" isBusy={keyForm.isSubmitting} onPress={keyForm.submitForm} />,
    review: <Button label="Continue as parent" onPress={join.acceptReview} />,
  };

  return (
    <Screen title={`Connect as ${role}`} footer={footersByStep[step]}>
      {step === 'checking' && <KeyCheck error={join.checkError} onRetry={join.retryCheck} />}
      {step === 'key' && <SyncKeyForm form={keyForm} />}
      {step === 'review' && <JoinReview {...join.workspace} />}
      {step === 'pin' && (
        <PinPrompt
          title="Enter the workplace’s PIN"
          message={join.isCheckingPin ? 'Checking…' : 'It becomes this device’s PIN too.'}
          error={join.pinError}
          onSubmit={join.submitPin}
        />
      )}
      <DiscardCopySheet discardCopy={join.discardCopy} />
    </Screen>
  );
}

function KeyCheck({ error, onRetry }) {
  if (!error) return <BusyPanel />;
  return (
    <MessagePanel
      icon="cloud-offline-outline"
      tone="error"
      title="Could not connect"
      message={error}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </MessagePanel>
  );
}
