import { toInstant, toLocalDate } from '../../domain/dates';
import { commitRecord } from './recordThunks';

/** Attaches a handover note to today. Rejects if the note cannot be written. */
export const addNote =
  ({ staffMember, text }) =>
  (dispatch, _getState, { crypto }) => {
    const now = Date.now();
    return dispatch(
      commitRecord({
        type: 'handoverNote',
        id: crypto.createUuid(),
        date: toLocalDate(now),
        staffId: staffMember.id,
        staffName: staffMember.name,
        text,
        createdAt: toInstant(now),
      }),
    );
  };
