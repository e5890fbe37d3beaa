import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { apiUrl } from '../../support/urls';
import { projectDirectory, runDirectory, startProcess, waitForPort, type RunningProcess } from './processes';
import { SMPP_CREDENTIALS, SMPP_PORT } from './smsCarrier';

const SMSBOX_PORT = 13001;
const SENDSMS_PORT = 13013;
const CALLBACK_ADDRESS = `127.0.0.1:${new URL(apiUrl).port}`;

export const KANNEL_ENVIRONMENT = {
  KANNEL_URL: `http://127.0.0.1:${SENDSMS_PORT}/cgi-bin/sendsms`,
  KANNEL_USERNAME: 'oriste',
  KANNEL_PASSWORD: 'test-send-password',
  KANNEL_CALLBACK_URL: `http://${CALLBACK_ADDRESS}`,
  KANNEL_CALLBACK_SECRET: 'test-callback-secret',
};

const configurationValues: Record<string, string> = {
  ...KANNEL_ENVIRONMENT,
  CALLBACK_ADDRESS,
  KANNEL_ADMIN_PASSWORD: 'test-admin-password',
  SMPP_HOST: '127.0.0.1',
  SMPP_PORT: `${SMPP_PORT}`,
  SMPP_SYSTEM_ID: SMPP_CREDENTIALS.systemId,
  SMPP_PASSWORD: SMPP_CREDENTIALS.password,
};

/** Starts bearerbox and smsbox on deploy/kannel/kannel.conf. */
export async function startKannel(): Promise<RunningProcess[]> {
  const cwd = path.join(runDirectory, 'kannel');
  for (const name of ['store', 'dlr']) mkdirSync(path.join(cwd, name), { recursive: true });
  const template = readFileSync(path.join(projectDirectory, 'deploy/kannel/kannel.conf'), 'utf8');
  writeFileSync(
    path.join(cwd, 'kannel.conf'),
    template.replace(/\$\{(\w+)\}/g, (_, name: string) => configurationValues[name]!),
  );

  const startBox = (name: string) => startProcess(name, `/usr/sbin/${name}`, ['-v', '2', 'kannel.conf'], { cwd });
  const bearerbox = startBox('bearerbox');
  await waitForPort(SMSBOX_PORT);
  const smsbox = startBox('smsbox');
  await waitForPort(SENDSMS_PORT);
  return [smsbox, bearerbox];
}
