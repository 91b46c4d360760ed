import { IsCoveredByGateContext } from '../../hooks/useAdminAccess';
import { ConfirmSheet } from './ConfirmSheet';

/** The question of `useDiscardGuard`. It also shows over the PIN gate, or Back would do nothing. */
export function DiscardSheet({ guard }) {
  return (
    <IsCoveredByGateContext value={false}>
      <ConfirmSheet confirmation={guard.confirmation} />
    </IsCoveredByGateContext>
  );
}
