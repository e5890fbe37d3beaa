import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import smpp from 'smpp';

export const SMPP_PORT = 2775;
export const SMPP_CREDENTIALS = { systemId: 'oriste', password: 'test' };

const DATA_CODING_UCS2 = 8;
const ESM_CLASS_RECEIPT = 0x04;
const ESM_CLASS_HAS_HEADER = 0x40;
const CONCATENATED_SEGMENT_LENGTH = 67;

/** `REJECTED` refuses the submission itself; the others are states of a delivery receipt. */
type Outcome = 'DELIVRD' | 'UNDELIV' | 'REJECTED';

interface Segment {
  from: string;
  to: string;
  text: string;
}

export type SmsCarrier = Awaited<ReturnType<typeof startSmsCarrier>>;

/** The mobile network: an SMPP server that records what Kannel submits and sends the clients' texts. */
export async function startSmsCarrier() {
  const segments: Segment[] = [];
  const outcomesByNumber = new Map<string, Outcome>();
  let session;

  function acceptSegment(pdu): void {
    const to = `+${pdu.destination_addr}`;
    const outcome = outcomesByNumber.get(to) ?? 'DELIVRD';
    if (outcome === 'REJECTED') return session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));

    const id = randomUUID();
    segments.push({ from: `+${pdu.source_addr}`, to, text: pdu.short_message.message });
    session.send(pdu.response({ message_id: id }));
    if (!pdu.registered_delivery) return;
    session.deliver_sm({
      source_addr: pdu.destination_addr,
      destination_addr: pdu.source_addr,
      esm_class: ESM_CLASS_RECEIPT,
      short_message: `id:${id} sub:001 dlvrd:001 submit date:2701011000 done date:2701011000 stat:${outcome} err:000 text:`,
    });
  }

  const server = smpp.createServer((newSession) => {
    // Kannel is killed at the end of the run, which resets the connection.
    newSession.on('error', () => newSession.destroy());
    newSession.on('enquire_link', (pdu) => newSession.send(pdu.response()));
    newSession.on('submit_sm', acceptSegment);
    newSession.on('bind_transceiver', (pdu) => {
      expect({ systemId: pdu.system_id, password: pdu.password }).toEqual(SMPP_CREDENTIALS);
      newSession.send(pdu.response());
      session = newSession;
    });
  });
  await once(server.listen(SMPP_PORT, '127.0.0.1'), 'listening');

  return {
    getSegments: (to: string) => segments.filter((segment) => segment.to === to),
    setOutcome: (to: string, outcome: Outcome) => void outcomesByNumber.set(to, outcome),
    waitForKannel: () => expect.poll(() => session !== undefined, { message: 'Kannel has bound' }).toBe(true),

    /** Sends `text` as concatenated UCS-2, last segment first, and with numbers that lack their plus sign. */
    sendText({ from, to, text }: Segment): void {
      const parts = text.match(new RegExp(`[^]{1,${CONCATENATED_SEGMENT_LENGTH}}`, 'g')) ?? [];
      const reference = randomInt(256);
      for (const [index, part] of [...parts.entries()].reverse()) {
        const header = Buffer.from([5, 0, 3, reference, parts.length, index + 1]);
        session.deliver_sm({
          source_addr: from.slice(1),
          destination_addr: to.slice(1),
          data_coding: DATA_CODING_UCS2,
          esm_class: ESM_CLASS_HAS_HEADER,
          short_message: Buffer.concat([header, Buffer.from(part, 'utf16le').swap16()]),
        });
      }
    },

    stop: () => void server.close(),
  };
}
