import { buildItems } from '../../test-utils/factories';
import { advanceTime, startApp } from '../../test-utils/renderApp';
import { addChild, createWorkspace } from '../../test-utils/syncDevices';

test('polls every 30 seconds', async () => {
  const workspace = await createWorkspace(buildItems(2));
  await startApp((await addChild(workspace)).services);
  workspace.server.requests.length = 0;

  await advanceTime(90_000);

  expect(workspace.server.requests.map(({ route }) => route)).toEqual(
    Array(3).fill('GET /sync/pull'),
  );
});
