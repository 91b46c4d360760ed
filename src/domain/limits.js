/** Maximum text lengths, in code points. */
export const MAX_LENGTH = {
  itemTitle: 60,
  qrValue: 200,
  comment: 200,
  locationName: 40,
  staffName: 40,
  closedDateLabel: 40,
  noteText: 500,
};

/** Enforced by the item editor only: sync and restore can exceed it. */
export const MAX_ITEMS_PER_FOLDER = 200;

export const PIN_LENGTH = 4;
