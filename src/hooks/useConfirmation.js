import { useCallback } from 'react';
import { useSheet } from './useSheet';

/**
 * Holds the state of one `ConfirmSheet`.
 * `askQuestion({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to the user's answer
 * after the sheet has closed.
 */
export function useConfirmation() {
  const sheet = useSheet();
  const { open } = sheet;

  const askQuestion = useCallback(
    (question) => new Promise((resolve) => open({ ...question, resolve })),
    [open],
  );

  async function submitAnswer(isConfirmed) {
    const { resolve } = sheet.value;
    await sheet.close();
    resolve(isConfirmed);
  }

  return { sheet, askQuestion, submitAnswer };
}
