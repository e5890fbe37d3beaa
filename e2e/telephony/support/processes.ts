import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { expect } from '@playwright/test';

/** Holds this run's configuration, media and logs. Created by run.sh. */
export const runDirectory = process.env.TELEPHONY_DIRECTORY ?? '';
export const projectDirectory = path.resolve(__dirname, '../../..');

export interface RunningProcess {
  exitCode: Promise<number | null>;
  stop(): Promise<void>;
}

/** Starts `command` and appends its output to `<name>.log` in the run directory. */
export function startProcess(
  name: string,
  command: string,
  args: string[],
  options: { env?: NodeJS.ProcessEnv; cwd?: string } = {},
): RunningProcess {
  const logDescriptor = openSync(path.join(runDirectory, `${name}.log`), 'a');
  const child = spawn(command, args, {
    cwd: runDirectory,
    ...options,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  const exitCode = once(child, 'exit').then(([code]) => code);
  return {
    exitCode,
    async stop() {
      child.kill('SIGKILL');
      await exitCode;
    },
  };
}

function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function waitForPort(port: number): Promise<void> {
  await expect.poll(() => isPortOpen(port), { message: `Port ${port} is open`, timeout: 60_000 }).toBe(true);
}
