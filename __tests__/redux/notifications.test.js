import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { seedInstallation } from '../../dev/seedInstallation';
import {
  confirmTapItem,
  flagItem,
  registerCompletion,
} from '../../src/redux/thunks/checklistThunks';
import { createTestServices } from '../../test-utils/createTestServices';
import { buildDevice, buildItem, buildStaff, TEST_PIN } from '../../test-utils/factories';
import '../../test-utils/renderApp';
import { openDevice } from '../../test-utils/syncDevices';

const item = buildItem();
const children = [buildDevice(), buildDevice()];

const createNotifications = (message) => children.map(({ id }) => ({ deviceId: id, message }));

async function openParent() {
  const notifier = createFakeNotifier();
  const services = await createTestServices({ notifier });
  const records = [item, ...children, buildDevice({ role: 'parent' })];
  await seedInstallation(services, { role: 'parent', pin: TEST_PIN, records });
  return { ...(await openDevice(services)), notifier };
}

test('notifies each child of an item that needs attention', async () => {
  const { dispatch, notifier } = await openParent();

  await dispatch(flagItem(item, null));

  expect(notifier.notifications).toEqual(createNotifications('Needs attention: Unlock the door'));
});

test('notifies each child of a registration, and not of the check before it', async () => {
  const { dispatch, notifier } = await openParent();

  await dispatch(confirmTapItem(item));
  await dispatch(registerCompletion({ folder: 'opening', staffMember: buildStaff() }));

  expect(notifier.notifications).toEqual(createNotifications('Opening registered by A. Staff'));
});
