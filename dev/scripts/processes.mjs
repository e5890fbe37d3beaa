// The processes of a local stack, shared by `npm run dev` and the end-to-end tests.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const serverDirectory = path.resolve(import.meta.dirname, '../../server');
const binDirectory = path.join(serverDirectory, '.venv/bin');

function buildServerEnv(env) {
  return { DJANGO_SETTINGS_MODULE: 'dev.settings', ...env, PATH: `${binDirectory}${path.delimiter}${env.PATH}` };
}

/** Creates and migrates the database and loads the demo account. On failure it exits with the command's status. */
export function prepareDatabase({ env, shouldReset = false }) {
  if (!existsSync(path.join(binDirectory, 'uvicorn'))) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  const { status } = spawnSync('python', ['manage.py', 'prepare_database', ...(shouldReset ? ['--reset'] : [])], {
    cwd: serverDirectory,
    env: buildServerEnv(env),
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function getServerCommands({ env, host, port, shouldReload = false }) {
  const worker = 'celery -A config --quiet worker --pool threads --concurrency 4 --without-mingle --without-gossip';
  const reloadOptions = shouldReload ? '--reload --reload-dir oriste --reload-dir config --reload-dir dev' : '';
  // Without the long keep-alive, a test's request can meet an idle connection just as uvicorn closes it.
  const timeoutOptions = '--timeout-keep-alive 3600 --timeout-graceful-shutdown 2';
  const uvicornOptions = `--host ${host} --port ${port} --log-level warning ${timeoutOptions}`;
  return Object.entries({
    server: `uvicorn config.asgi:application ${uvicornOptions} ${reloadOptions}`,
    worker: `${worker} --queues default --hostname default@%h`,
    summaries: `${worker} --queues summaries --hostname summaries@%h`,
    scheduler: 'celery -A config --quiet beat',
  }).map(([name, command]) => ({ name, command, cwd: serverDirectory, env: buildServerEnv(env) }));
}

/** Runs `commands` with prefixed output. When one exits, or on Ctrl-C, all of them stop and so does this process. */
export function runUntilStopped(commands) {
  concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

export async function waitForUrl(url) {
  const isReady = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await sleep(250);
  }
}
