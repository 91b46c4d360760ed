import { toLocalDate } from '../../src/domain/dates';
import { createComment } from './cafeContent';

/** Returns factories for the records that a working day produces. `day` and `time` are Dates. */
export function createHistoryFactories({ random, locations, staff }) {
  const deviceId = random.createUuid();
  const locationNames = new Map(locations.map(({ id, name }) => [id, name]));

  function createDoneState(item, time) {
    const qrMethod = random.isHit(0.9) ? 'scan' : 'manual';
    return {
      status: 'done',
      comment: random.isHit(0.03) ? createComment(random) : null,
      at: time.toISOString(),
      confirmationMethod: item.kind === 'qr' ? qrMethod : 'tap',
      revisionId: item.revisionId,
    };
  }

  function createSession({ day, folder, itemStates, time }) {
    const date = toLocalDate(day);
    const updatedAt = time.toISOString();
    return {
      type: 'session',
      id: `${date}:${folder}`,
      updatedAt,
      date,
      folder,
      itemStates,
      deviceId,
    };
  }

  function createSignedFields(time, staffMember = random.pickElement(staff)) {
    return {
      id: random.createUuid(),
      updatedAt: time.toISOString(),
      date: toLocalDate(time),
      staffId: staffMember.id,
      staffName: staffMember.name,
    };
  }

  function createCompletionRecord({ folder, items, itemStates, time }) {
    return {
      type: 'completionRecord',
      ...createSignedFields(time),
      folder,
      completedAt: time.toISOString(),
      items: items.map(({ id, title, locationId }) => {
        const { revisionId, ...state } = itemStates[id];
        return { itemId: id, title, location: locationNames.get(locationId), ...state };
      }),
    };
  }

  function createNote({ text, time, staffMember }) {
    const createdAt = time.toISOString();
    return { type: 'handoverNote', ...createSignedFields(time, staffMember), text, createdAt };
  }

  return { createDoneState, createSession, createCompletionRecord, createNote };
}
