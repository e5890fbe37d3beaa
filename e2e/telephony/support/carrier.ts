import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { ASTERISK_SIP_PORT, CARRIER_SIP_PORT } from './asterisk';
import { decodeAudio } from './audio';
import { runDirectory, startProcess, type RunningProcess } from './processes';
import { CLIENT_RTP_PORT, TONE_PAYLOAD_TYPE } from './sippScenarios';

const RTP_HEADER_LENGTH = 12;
const NON_CARRIER_SIP_PORT = 5080;

const scenarioPath = path.join(runDirectory, 'scenario.xml');
const messageLogPath = path.join(runDirectory, 'sipp-messages.log');

export type Carrier = Awaited<ReturnType<typeof startCarrier>>;

/** The telephone network: SIPp signals and speaks for the client, and a UDP socket listens. One call at a time. */
export async function startCarrier() {
  const payloads: Buffer[] = [];
  // The packets of one RFC 4733 tone share their RTP timestamp.
  const tonesByTimestamp = new Map<number, string>();
  const socket = createSocket('udp4').on('message', (packet) => {
    const payload = packet.subarray(RTP_HEADER_LENGTH);
    const isTone = (packet.readUInt8(1) & 0x7f) === TONE_PAYLOAD_TYPE;
    if (isTone) tonesByTimestamp.set(packet.readUInt32BE(4), '0123456789*#'.charAt(payload.readUInt8(0)));
    else payloads.push(payload);
  });
  await once(socket.bind(CLIENT_RTP_PORT, '127.0.0.1'), 'listening');
  let sipp: RunningProcess | undefined;

  function startScenario(steps: string[], port: number, args: string[]): void {
    writeFileSync(scenarioPath, `<?xml version="1.0"?>\n<scenario name="test">\n${steps.join('\n')}\n</scenario>\n`);
    rmSync(messageLogPath, { force: true });
    const options = `-sf ${scenarioPath} -i 127.0.0.1 -p ${port} -m 1 -nostdin -trace_msg -message_file ${messageLogPath}`;
    sipp = startProcess('sipp', 'sipp', [...options.split(' '), ...args]);
  }

  function startOutboundScenario(steps: string[], port: number, from: string, to: string): void {
    startScenario(steps, port, [`127.0.0.1:${ASTERISK_SIP_PORT}`, '-s', to, '-key', 'from_user', from]);
  }

  function readMessages(): string {
    return existsSync(messageLogPath) ? readFileSync(messageLogPath, 'utf8') : '';
  }

  return {
    startCall: (steps: string[], { from, to }: { from: string; to: string }) =>
      startOutboundScenario(steps, CARRIER_SIP_PORT, from, to),
    startRegistration: (steps: string[], username: string) =>
      startOutboundScenario(steps, NON_CARRIER_SIP_PORT, username, username),
    listenForCall: (steps: string[]) => startScenario(steps, CARRIER_SIP_PORT, []),
    readMessages,
    getHeardAudio: () => decodeAudio(Buffer.concat(payloads), 'al'),
    getHeardTones: () => [...tonesByTimestamp.values()].join(''),
    async expectScenarioToComplete() {
      expect(await sipp?.exitCode, `SIPp's exit code after these messages:\n${readMessages()}`).toBe(0);
    },
    async stop() {
      await sipp?.stop();
      socket.close();
    },
  };
}
