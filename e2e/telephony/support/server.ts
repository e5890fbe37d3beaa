import path from 'node:path';

import { getServerCommands } from '../../../dev/scripts/processes.mjs';
import { apiUrl } from '../../support/urls';
import { ASTERISK_ENVIRONMENT } from './asterisk';
import { KANNEL_ENVIRONMENT } from './kannel';
import { runDirectory, startProcess, waitForPort, type RunningProcess } from './processes';
import { PROVIDER_ENVIRONMENT } from './providers';

const REDIS_PORT = 6379;
const apiPort = Number(new URL(apiUrl).port);

export const serverEnvironment = {
  ...process.env,
  ...ASTERISK_ENVIRONMENT,
  ...KANNEL_ENVIRONMENT,
  ...PROVIDER_ENVIRONMENT,
  // Only a Unix socket reaches PostgreSQL from inside the network namespace.
  DATABASE_URL: `postgresql:///${process.env.TELEPHONY_DATABASE_NAME ?? 'oriste_telephony_test'}`,
  REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
  PUBLIC_URL: apiUrl,
  MEDIA_ROOT: path.join(runDirectory, 'media'),
};

export async function startRedis(): Promise<RunningProcess> {
  const redis = startProcess('redis', 'redis-server', ['--port', `${REDIS_PORT}`, '--save', '']);
  await waitForPort(REDIS_PORT);
  return redis;
}

/** Django's web process, its workers and its scheduler. */
export function createServer() {
  let processes: RunningProcess[] = [];
  return {
    async start() {
      processes = getServerCommands({ env: serverEnvironment, host: '127.0.0.1', port: apiPort }).map(
        ({ name, command, cwd, env }) => startProcess(name, 'sh', ['-c', `exec ${command}`], { cwd, env }),
      );
      await waitForPort(apiPort);
    },
    async stop() {
      await Promise.all(processes.map(({ stop }) => stop()));
    },
  };
}
