export const FOLDER_LABELS = { opening: 'Opening', closing: 'Closing' };

export const STATUS_LABELS = {
  unconfirmed: 'Unconfirmed',
  done: 'Done',
  attention: 'Needs attention',
};

/** A plain tap has no label. */
export const CONFIRMATION_METHOD_LABELS = { scan: 'Scanned', manual: 'Typed' };
