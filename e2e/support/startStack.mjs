// Runs the server and a production-mode browser build of the dev entry, on a database and ports of their own.
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { getServerCommands, prepareDatabase, runUntilStopped } from '../../dev/scripts/processes.mjs';

const [apiUrl, appUrl] = process.argv.slice(2).map((url) => new URL(url));
const appDirectory = path.resolve('.cache/e2e/app');
const mediaDirectory = path.resolve('.cache/e2e/media');

function replacePath(url, pathname) {
  return Object.assign(new URL(url), { pathname }).href;
}

const env = {
  ...process.env,
  DATABASE_URL: replacePath(process.env.DATABASE_URL ?? 'postgresql:///', '/oriste_e2e'),
  REDIS_URL: replacePath(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379', '/15'),
  PUBLIC_URL: apiUrl.origin,
  MEDIA_ROOT: mediaDirectory,
};

rmSync(mediaDirectory, { recursive: true, force: true });
prepareDatabase({ env, shouldReset: true });
execFileSync('expo', ['export', '--platform', 'web', '--output-dir', appDirectory, 'dev'], {
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl.origin },
  stdio: 'inherit',
});
runUntilStopped([
  ...getServerCommands({ env, host: '127.0.0.1', port: apiUrl.port }),
  { name: 'app', command: `sirv "${appDirectory}" --single --quiet --etag --host localhost --port ${appUrl.port}` },
]);
