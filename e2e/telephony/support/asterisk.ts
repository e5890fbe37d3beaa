import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { apiUrl } from '../../support/urls';
import { NOTICE_PATH } from './audio';
import { projectDirectory, runDirectory, startProcess, type RunningProcess } from './processes';

export const ASTERISK_SIP_PORT = 5060;
export const CARRIER_SIP_PORT = 5070;
export const ASTERISK_ENVIRONMENT = {
  ASTERISK_WEBSOCKET_URL: 'ws://127.0.0.1:8088/ws',
  ASTERISK_CALLBACK_SECRET: 'telephony-test-secret',
};

// A chroot may have no /etc/hosts.
const serverUrl = apiUrl.replace('localhost', '127.0.0.1');
const deployDirectory = path.join(projectDirectory, 'deploy/asterisk');
const configDirectory = path.join(runDirectory, 'asterisk-config');
const stateDirectory = path.join(runDirectory, 'asterisk-state');
export const spoolDirectory = path.join(runDirectory, 'spool');

/** What an operator adds to the files in deploy/asterisk/etc. */
const SITE_FILES = {
  'asterisk.conf': `
[directories]
astetcdir => ${configDirectory}
${['astvarlibdir', 'astdbdir', 'astkeydir', 'astspooldir', 'astrundir', 'astlogdir'].map((name) => `${name} => ${stateDirectory}`).join('\n')}
`,
  'site/globals.conf': `
SERVER_URL = ${serverUrl}
CALLBACK_SECRET = ${ASTERISK_ENVIRONMENT.ASTERISK_CALLBACK_SECRET}
SPOOL_DIRECTORY = ${spoolDirectory}
NOTICE_FILE = ${configDirectory}/notice
`,
  'site/carrier.conf': `
[carrier-transport]
type = transport
protocol = udp
bind = 127.0.0.1:${ASTERISK_SIP_PORT}

[carrier](carrier-defaults)
transport = carrier-transport
aors = carrier
; SIPp sends the audio, and the test receives it on another port.
rtp_symmetric = no

[carrier]
type = aor
contact = sip:127.0.0.1:${CARRIER_SIP_PORT}

; On loopback, only the port tells the carrier from a phone.
[carrier]
type = identify
endpoint = carrier
match = 127.0.0.1:${CARRIER_SIP_PORT}
`,
  'site/rtp.conf': `
[ice_host_candidates]
10.99.0.1 => 127.0.0.1
`,
};

function writeConfiguration(): void {
  cpSync(path.join(deployDirectory, 'etc'), configDirectory, { recursive: true });
  cpSync(NOTICE_PATH, path.join(configDirectory, 'notice.wav'));
  for (const directory of [path.join(configDirectory, 'site'), stateDirectory, spoolDirectory]) {
    mkdirSync(directory, { recursive: true });
  }
  for (const [name, content] of Object.entries(SITE_FILES)) {
    writeFileSync(path.join(configDirectory, name), content);
  }
}

export async function startAsterisk(): Promise<RunningProcess> {
  writeConfiguration();
  const logPath = path.join(runDirectory, 'asterisk.log');
  const logOffset = existsSync(logPath) ? readFileSync(logPath, 'utf8').length : 0;
  rmSync(path.join(stateDirectory, 'asterisk.ctl'), { force: true });
  const args = ['-f', '-n', '-vvv', '-C', path.join(configDirectory, 'asterisk.conf')];
  const root = process.env.ASTERISK_ROOT;
  const asterisk = root
    ? startProcess('asterisk', 'chroot', [root, 'asterisk', ...args])
    : startProcess('asterisk', 'asterisk', args);
  await expect.poll(() => readFileSync(logPath, 'utf8').slice(logOffset)).toContain('Asterisk Ready');
  return asterisk;
}

export function startUploader(): RunningProcess {
  const python = path.join(projectDirectory, 'server/.venv/bin/python');
  return startProcess('uploader', python, [path.join(deployDirectory, 'uploader.py')], {
    env: { ...ASTERISK_ENVIRONMENT, SERVER_URL: serverUrl, SPOOL_DIRECTORY: spoolDirectory },
  });
}
