import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { describeBackupFailure } from '../../domain/backupFailures';
import { showToast } from '../../services/toast';
import { useServices } from '../useServices';

/**
 * Holds the progress and the failure of one long task, and keeps the screen open while it runs.
 * `progress` is `{ stageNames, stageName, fraction }`, or `null` when no task is running.
 */
export function useBackupTask(stageNames) {
  const { haptics } = useServices();
  const isRunningRef = useRef(false);
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);

  usePreventRemove(progress !== null, () =>
    showToast({ tone: 'accent', title: 'Wait until this has finished' }),
  );

  function reportFailure(error, defaultCode) {
    const description = describeBackupFailure(error, defaultCode);
    setFailure(description);
    haptics.playError();
    AccessibilityInfo.announceForAccessibility(`${description.title}. ${description.message}`);
  }

  /** Awaits `task(onProgress)`. `defaultCode` describes a failure that is not a `BackupError`. */
  async function runTask(task, defaultCode) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const updateProgress = (stageName, fraction) =>
      setProgress({ stageNames, stageName, fraction });
    Keyboard.dismiss();
    setFailure(null);
    updateProgress(stageNames[0], 0);
    try {
      await task(updateProgress);
    } catch (error) {
      reportFailure(error, defaultCode);
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { progress, failure, runTask, reportFailure, clearFailure: () => setFailure(null) };
}
