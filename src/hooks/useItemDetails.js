import { CONFIRMATION_METHOD_LABELS } from '../domain/labels';
import { joinDetails } from '../domain/text';
import { useTimeFormat } from './useTimeFormat';

/** Returns an item's detail line, such as "Kitchen · Scanned 08:02". */
export function useItemDetails({ location, status, confirmationMethod, at }) {
  const { formatTime } = useTimeFormat();
  if (status === 'unconfirmed') return joinDetails(location);
  const methodLabel = CONFIRMATION_METHOD_LABELS[confirmationMethod];
  return joinDetails(location, methodLabel ? `${methodLabel} ${formatTime(at)}` : formatTime(at));
}
