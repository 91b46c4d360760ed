import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the real sync server on a temporary database, with the settings in `env`, and resolves to
 * `{ url, stop }`. It runs in a child process because Jest cannot load the ES modules in scripts/.
 */
export async function startTestServer(env) {
  const child = fork(require.resolve('./serveTestServer.mjs'), {
    env: { ...process.env, ...env },
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    exited.then(() => reject(new Error('The sync server did not start. Its output is above.')));
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
