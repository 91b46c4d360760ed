import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { MessagePanel } from '../components/common/MessagePanel';
import { Page } from '../components/common/Screen';
import { SIZE, SPACE } from '../constants/layout';

/** Replaces the whole app after a failed start or a render error. */
export function FailureScreen({ title, message, error, onRetry }) {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <MessagePanel icon="warning-outline" tone="error" title={title} message={message}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </MessagePanel>
        <AppText variant="caption" tone="tertiary" isCentered selectable>
          Details: {error.message}
        </AppText>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.columnMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
});
