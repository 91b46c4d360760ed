import { createItemTitle, ITEMS_BY_FOLDER, LOCATION_NAMES, STAFF_NAMES } from './cafeContent';

function listItemTemplates(folder, itemCount, random) {
  return Array.from(
    { length: itemCount },
    (_, index) =>
      ITEMS_BY_FOLDER[folder][index] ?? {
        title: createItemTitle(random),
        location: random.pickElement(LOCATION_NAMES),
      },
  );
}

/** Creates what the administrator edits in Settings, with `itemCount` items in each folder. */
export function createSetupRecords({ random, itemCount, closedDate, updatedAt }) {
  const createRecord = (type, fields) => ({ type, id: random.createUuid(), updatedAt, ...fields });

  const locations = LOCATION_NAMES.map((name, order) =>
    createRecord('location', { name, order, deleted: false }),
  );

  const items = Object.keys(ITEMS_BY_FOLDER).flatMap((folder) =>
    listItemTemplates(folder, itemCount, random).map((template, order) =>
      createRecord('item', {
        folder,
        title: template.title,
        locationId: locations.find(({ name }) => name === template.location).id,
        kind: template.qrValue ? 'qr' : 'tap',
        qrValue: template.qrValue ?? null,
        active: !template.isOnHold,
        order,
        deleted: false,
        revisionId: random.createUuid(),
      }),
    ),
  );

  return {
    locations,
    items,
    staff: STAFF_NAMES.map((name) => createRecord('staff', { name, archived: false })),
    settings: createRecord('settings', { id: 'settings', weeklyClosed: [0] }),
    closedDate: createRecord('closedDate', {
      date: closedDate,
      label: 'Staff training',
      deleted: false,
    }),
  };
}
