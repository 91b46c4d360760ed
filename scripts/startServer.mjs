import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

const execFileAsync = promisify(execFile);

/**
 * Creates the database if it is missing, migrates it and starts the sync server under gunicorn.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {string} [options.host] IPv4 address to listen on.
 * @param {number} [options.port] 0 selects a free port.
 * @param {Record<string, string>} [options.env] Server settings, listed in docs/server.md.
 * @returns {Promise<{url: string, stop: () => Promise<void>, exited: Promise<unknown>}>}
 *   Resolves once /health answers.
 */
export async function startServer({ databaseUrl, host = '127.0.0.1', port = 0, env = {} }) {
  const python = await findPython();
  const freePort = await findFreePort(host, port);
  const processOptions = createProcessOptions(databaseUrl, env);
  await runDatabaseAction(python, 'create', processOptions);
  await execFileAsync(
    python,
    ['-m', 'flask', '--app', 'flipsign_server', 'db', 'upgrade'],
    processOptions,
  );

  const server = spawn(
    python,
    ['-m', 'gunicorn', '--bind', `${host}:${freePort}`, '--log-level', 'warning'],
    { ...processOptions, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const exited = once(server, 'exit');
  // On SIGINT gunicorn exits without waiting for idle keep-alive connections.
  const interruptServer = () => server.kill('SIGINT');
  process.once('exit', interruptServer);
  async function stop() {
    process.off('exit', interruptServer);
    interruptServer();
    await exited;
  }

  const url = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${freePort}`;
  try {
    await waitUntilHealthy(url, server);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop, exited };
}

/** Drops the database that `databaseUrl` names, if it exists, and closes its connections. */
export async function dropDatabase(databaseUrl) {
  await runDatabaseAction(await findPython(), 'drop', createProcessOptions(databaseUrl));
}

function createProcessOptions(databaseUrl, env = {}) {
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env, DATABASE_URL: databaseUrl } };
}

/** Returns the interpreter of the server's Poetry environment, after checking its packages. */
async function findPython() {
  const script = 'import sys, flipsign_server, gunicorn, psycopg; print(sys.executable)';
  try {
    const { stdout } = await execFileAsync('poetry', ['run', 'python', '-c', script], {
      cwd: SERVER_DIRECTORY,
    });
    return stdout.trim();
  } catch (error) {
    const message =
      error.code === 'ENOENT'
        ? 'Poetry is not on PATH. Install Poetry 2, then run "poetry -C server install".'
        : `The server's packages did not load. Run "poetry -C server install".\n\n${error.stderr}`;
    throw new Error(message, { cause: error });
  }
}

async function runDatabaseAction(python, action, processOptions) {
  try {
    await execFileAsync(python, ['-m', 'dev_tools.databases', action], processOptions);
  } catch (error) {
    throw new Error(
      `Could not ${action} the database. Start PostgreSQL, or set DATABASE_URL to a running ` +
        `server and a role that can create databases.\n\n${error.stderr}`,
      { cause: error },
    );
  }
}

/** Binding first ensures that the health check cannot reach another process on the same port. */
async function findFreePort(host, port) {
  const listener = createServer().listen(port, host);
  try {
    await once(listener, 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on ${host}:${port} (${error.code}). Free that port or choose another.`,
      { cause: error },
    );
  }
  const freePort = listener.address().port;
  await once(listener.close(), 'close');
  return freePort;
}

async function waitUntilHealthy(url, server) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!(await isHealthy(url, signal))) {
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error('The server exited during startup. Its output is above.');
    }
    if (signal.aborted) {
      throw new Error(`${url}/health did not return 200 within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
}

function isHealthy(url, signal) {
  return fetch(`${url}/health`, { method: 'HEAD', signal }).then(
    (response) => response.ok,
    () => false,
  );
}
