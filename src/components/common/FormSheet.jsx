import { useConfirmation } from '../../hooks/useConfirmation';
import { DISCARD_QUESTION } from '../../hooks/useDiscardGuard';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

/** A `Sheet` that asks before it is dismissed while `hasUnsavedEdits` is true. */
export function FormSheet({ sheet, hasUnsavedEdits, children, ...sheetProps }) {
  const confirmation = useConfirmation();

  async function dismissSheet() {
    if (!hasUnsavedEdits || (await confirmation.askQuestion(DISCARD_QUESTION))) sheet.close();
  }

  // The question is nested, because iOS presents a modal only from the topmost one.
  return (
    <Sheet sheet={sheet} onDismiss={dismissSheet} {...sheetProps}>
      {children}
      <ConfirmSheet confirmation={confirmation} />
    </Sheet>
  );
}
