import { randomUUID } from 'node:crypto';
import { seedInstallation } from '../../dev/seedInstallation';
import { openStore } from '../../src/redux/openStore';
import { selectItem } from '../../src/redux/selectors/recordSelectors';
import { updateItem } from '../../src/redux/thunks/itemThunks';
import { createTestServices } from '../../test-utils/createTestServices';
import { buildQrItem, TEST_PIN } from '../../test-utils/factories';

const item = buildQrItem();

async function applyChanges(changes) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const services = await createTestServices();
  await seedInstallation(services, { role: 'parent', pin: TEST_PIN, records: [item] });
  const store = await openStore(services);
  await store.dispatch(updateItem(item.id, changes));
  return selectItem(store.getState(), item.id);
}

test.each([
  { title: 'Freezer' },
  { kind: 'tap', qrValue: null },
  { qrValue: 'KIT-02' },
  { folder: 'closing' },
  { active: false },
])('replaces revisionId for %j', async (changes) => {
  expect((await applyChanges(changes)).revisionId).not.toBe(item.revisionId);
});

test.each([
  ['locationId', randomUUID()],
  ['order', 7],
  ['deleted', true],
  ['title', item.title],
])('keeps revisionId when %s is set without changing what is checked', async (field, value) => {
  expect((await applyChanges({ [field]: value })).revisionId).toBe(item.revisionId);
});
