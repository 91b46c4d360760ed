import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { MessagePanel } from '../common/MessagePanel';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const TEXTS_BY_REFUSAL = {
  key: {
    title: 'The sync key no longer works',
    cause: 'It was replaced, or the server’s copy was erased.',
    actionLabel: 'Enter new key',
  },
  token: {
    title: 'This device needs reconnecting',
    cause: 'The server no longer accepts its changes.',
    actionLabel: 'Reconnect with the PIN',
  },
};

/** The Sync screen without a working key. `sync` is the result of `useSyncSettings`. */
export function SyncSetup({ sync }) {
  const { refusal, actions } = sync;
  return (
    <>
      {refusal === null ? (
        <MessagePanel
          icon="cloud-outline"
          title="Sync is off"
          message="Turn it on to watch progress from other devices, and to keep a copy in case this one breaks."
        >
          <Button label="Turn on sync" onPress={actions.turnOn} />
        </MessagePanel>
      ) : (
        <RefusalPanel sync={sync} />
      )}
      <Section title="Already have a sync key?">
        <RowGroup>
          {refusal !== 'key' && (
            <ListRow
              icon="key-outline"
              title="Connect as parent"
              subtitle="Add this device’s records to that workplace"
              onPress={actions.enterKey}
            />
          )}
          <ListRow
            icon="swap-horizontal-outline"
            title="Change to child"
            subtitle="Only view that workplace from this device"
            onPress={actions.joinAsChild}
          />
        </RowGroup>
      </Section>
    </>
  );
}

function RefusalPanel({ sync: { refusal, actions } }) {
  const { title, cause, actionLabel } = TEXTS_BY_REFUSAL[refusal];
  return (
    <MessagePanel
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message={`${cause} Everything is still saved on this device.`}
    >
      <Button label={actionLabel} onPress={actions.reconnectAsParent} />
      <Button label="Turn on with a new key" variant="secondary" onPress={actions.turnOn} />
    </MessagePanel>
  );
}
