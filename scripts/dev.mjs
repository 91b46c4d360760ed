// Starts the sync server and the Expo dev server, and stops both when either exits.
// Arguments go to `expo start`: npm run dev -- --port 8090 --clear
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { startServer } from './startServer.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_EXECUTABLE = fileURLToPath(new URL('../node_modules/.bin/expo', import.meta.url));

const databaseUrl = process.env.DATABASE_URL ?? 'postgresql:///flipsign_dev';
const apiPort = process.env.API_PORT ?? '5050';
const { port: previewPort } = parseArgs({
  options: { port: { type: 'string', short: 'p', default: '8081' } },
  strict: false,
}).values;

/** The preview can be opened through localhost or any address of this machine. */
function listPreviewOrigins() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  return ['localhost', ...addresses].map((host) => `http://${host}:${previewPort}`);
}

function startExpo() {
  const hasDisplay =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
  const shouldOpenBrowser = hasDisplay && process.stdout.isTTY;
  const expoArguments = ['start', 'dev', '--web', '--port', previewPort, ...process.argv.slice(2)];
  return spawn(EXPO_EXECUTABLE, expoArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...(shouldOpenBrowser ? {} : { BROWSER: 'none' }),
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
    },
  });
}

/** Resolves with the exit code for this process, after both child processes have exited. */
async function runDevServers() {
  const signalReceived = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(
      (signal) => new Promise((resolve) => process.on(signal, resolve)),
    ),
  );
  const server = await startServer({
    databaseUrl,
    host: '0.0.0.0',
    port: Number(apiPort),
    env: { CORS_ORIGINS: listPreviewOrigins().join(',') },
  });
  console.log(`Sync server: ${server.url}`);

  const expo = startExpo();
  const expoExited = once(expo, 'exit');
  try {
    return await Promise.race([
      signalReceived.then(() => 0),
      expoExited.then(([exitCode]) => exitCode ?? 1),
      server.exited.then(() => 1),
    ]);
  } finally {
    expo.kill();
    await Promise.allSettled([server.stop(), expoExited]);
  }
}

try {
  process.exitCode = await runDevServers();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
