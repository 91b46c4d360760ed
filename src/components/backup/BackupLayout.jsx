import { useEffect, useRef } from 'react';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Columns, useColumnsMaxWidth } from '../common/Columns';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';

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
      maxWidth={useColumnsMaxWidth()}
      footer={!isWide && action}
    >
      <Columns>
        <>
          {failure && <Notice tone="error" title={failure.title} message={failure.message} />}
          {children}
          {isWide && action}
        </>
        {explanation}
      </Columns>
    </Screen>
  );
}
