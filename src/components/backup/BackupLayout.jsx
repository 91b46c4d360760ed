import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';

const TWO_COLUMN_MAX_WIDTH = SIZE.columnMaxWidth + SIZE.sideColumnWidth + SPACE.xl;

/**
 * A screen with a task and its `explanation`, which a tablet shows side by side. `action` is the
 * main button, and `failure` is a `{ title, message }` shown above the task. The screen scrolls
 * to the top to show a failure or the progress.
 */
export function BackupLayout({ title, failure, isRunning, action, explanation, children }) {
  const { isWide } = useWindowLayout();
  const scrollRef = useRef(null);

  useEffect(() => {
    if (failure || isRunning) scrollRef.current.scrollTo({ y: 0 });
  }, [failure, isRunning]);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      maxWidth={isWide ? TWO_COLUMN_MAX_WIDTH : SIZE.columnMaxWidth}
      footer={!isWide && action}
    >
      <View style={[styles.column, isWide && styles.columns]}>
        <View style={[styles.column, isWide && styles.taskColumn]}>
          {failure && <Notice tone="error" title={failure.title} message={failure.message} />}
          {children}
          {isWide && action}
        </View>
        <View style={[styles.column, isWide && styles.explanationColumn]}>{explanation}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.lg },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  taskColumn: { flex: 4 },
  explanationColumn: { flex: 3 },
});
