import { cpSync, existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { apiUrl } from '../../support/urls';
import { NOTICE_PATH } from './audio';
import { startTlsProxy } from './tlsProxy';
import { projectDirectory, runDirectory, startProcess, type RunningProcess } from './processes';

const WEBSOCKET_PORT = 8088;
const TLS_PROXY_PORT = 8443;
export const ASTERISK_SIP_PORT = 5060;
export const CARRIER_SIP_PORT = 5070;
export const ASTERISK_ENVIRONMENT = {
  ASTERISK_WEBSOCKET_URL: `wss://127.0.0.1:${TLS_PROXY_PORT}/ws`,
  ASTERISK_CALLBACK_SECRET: 'telephony-test-secret',
};

// A chroot may have no /etc/hosts.
const serverUrl = apiUrl.replace('localhost', '127.0.0.1');
const deployDirectory = path.join(projectDirectory, 'deploy/asterisk');
const configDirectory = path.join(runDirectory, 'asterisk-config');
const stateDirectory = path.join(runDirectory, 'asterisk-state');
export const installedNoticePath = path.join(configDirectory, 'notice.wav');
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
};

function writeConfiguration(): void {
  cpSync(path.join(deployDirectory, 'etc'), configDirectory, { recursive: true });
  cpSync(NOTICE_PATH, installedNoticePath);
  for (const directory of [path.join(configDirectory, 'site'), stateDirectory, spoolDirectory]) {
    mkdirSync(directory, { recursive: true });
  }
  for (const [name, content] of Object.entries(SITE_FILES)) {
    writeFileSync(path.join(configDirectory, name), content);
  }
}

export async function startAsterisk(): Promise<{ stop(): Promise<void> }> {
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
  const proxy = await startTlsProxy(TLS_PROXY_PORT, WEBSOCKET_PORT);
  return {
    async stop() {
      proxy.close();
      await asterisk.stop();
    },
  };
}

export function startUploader(): RunningProcess {
  const python = path.join(projectDirectory, 'server/.venv/bin/python');
  return startProcess('uploader', python, [path.join(deployDirectory, 'uploader.py')], {
    env: { ...ASTERISK_ENVIRONMENT, SERVER_URL: serverUrl, SPOOL_DIRECTORY: spoolDirectory },
  });
}
