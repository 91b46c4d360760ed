import { randomUUID } from 'node:crypto';
import { seedInstallation } from '../../dev/seedInstallation';
import { openStore } from '../../src/redux/openStore';
import { confirmQrItem } from '../../src/redux/thunks/checklistThunks';
import { saveRecords } from '../../src/redux/thunks/recordThunks';
import { createTestServices } from '../../test-utils/createTestServices';
import { buildQrItem, TEST_PIN } from '../../test-utils/factories';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

test.each([
  { change: 'given another code', edit: { qrValue: 'KIT-09' }, isConfirmed: false },
  { change: 'put on hold', edit: { active: false }, isConfirmed: false },
  { change: 'deleted', edit: { deleted: true }, isConfirmed: false },
  { change: 'made a tap item', edit: { kind: 'tap', qrValue: null }, isConfirmed: false },
  { change: 'moved to the other folder', edit: { folder: 'closing' }, isConfirmed: false },
  { change: 'renamed', edit: { title: 'Freezer' }, isConfirmed: true },
])(
  'returns $isConfirmed for the original code of an item $change',
  async ({ edit, isConfirmed }) => {
    const item = buildQrItem({ qrValue: 'KIT-01' });
    const services = await createTestServices();
    await seedInstallation(services, { role: 'parent', pin: TEST_PIN, records: [item] });
    const { dispatch } = await openStore(services);
    const scan = {
      itemId: item.id,
      folder: 'opening',
      inputText: 'KIT-01',
      confirmationMethod: 'scan',
    };

    await dispatch(saveRecords([{ ...item, ...edit, revisionId: randomUUID() }]));

    expect(dispatch(confirmQrItem(scan))).toBe(isConfirmed);
  },
);
