// Runs the real sync server on a temporary database until the parent process disconnects.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { dropDatabase, startServer } from '../scripts/startServer.mjs';

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://');
databaseUrl.pathname = `/flipsign_sync_${randomUUID().replaceAll('-', '')}`;

const disconnected = once(process, 'disconnect');
const server = await startServer({
  databaseUrl: databaseUrl.href,
  env: { WORKSPACE_CREATIONS_PER_HOUR: '1000' },
});
process.send(server.url);

await disconnected;
await server.stop();
await dropDatabase(databaseUrl.href);
