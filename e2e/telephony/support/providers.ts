// Local HTTP servers that speak the formats of the transcription server, the language model and the push gateway.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { decodeAudio, detectSpeakers, VOICES } from './audio';

const PORT = 8100;
const origin = `http://127.0.0.1:${PORT}`;

export const PROVIDER_ENVIRONMENT = {
  TRANSCRIPTION_URL: `${origin}/v1/audio/transcriptions`,
  TRANSCRIPTION_MODEL: 'test-transcriber',
  LANGUAGE_MODEL_URL: `${origin}/v1/chat/completions`,
  LANGUAGE_MODEL_NAME: 'test-summarizer',
  PUSH_GATEWAY_URL: `${origin}/api/push`,
};

export const SUMMARY = 'Στάζει ο θερμοσίφωνας. Συμφωνήθηκε επίσκεψη αύριο το πρωί.';

interface Push {
  tokens: string[];
  title?: string;
  message?: string;
  data: Record<string, string>;
}

export type Providers = Awaited<ReturnType<typeof startProviders>>;

export async function startProviders() {
  const transcriptionRequests: object[] = [];
  const prompts: string[] = [];
  const pushes: Push[] = [];

  const handlers: Record<string, (request: Response) => Promise<object>> = {
    async '/v1/audio/transcriptions'(request) {
      const { file, ...fields } = Object.fromEntries(await request.formData());
      const wav = Buffer.from(await (file as File).arrayBuffer());
      transcriptionRequests.push({ ...fields, channelCount: wav.readUInt16LE(22), sampleRate: wav.readUInt32LE(24) });
      const speakers = detectSpeakers(decodeAudio(wav, 'wav'));
      return { segments: speakers.map((speaker) => ({ start: 1, end: 4, text: VOICES[speaker].text })) };
    },
    async '/v1/chat/completions'(request) {
      prompts.push((await request.json()).messages.at(-1).content);
      const content = JSON.stringify({ summary: SUMMARY, next_steps: ['Πέρασε αύριο το πρωί'] });
      return { choices: [{ finish_reason: 'stop', message: { content } }] };
    },
    async '/api/push'(request) {
      pushes.push(...(await request.json()).notifications);
      return { counts: 1, logs: [], success: 'ok' };
    },
  };

  const server = createServer(async (request, response) => {
    const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
    const reply = await handlers[request.url ?? '']!(new Response(await buffer(request), { headers }));
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(reply));
  });
  await once(server.listen(PORT, '127.0.0.1'), 'listening');

  return {
    transcriptionRequests,
    prompts,
    getPushes: (token: string) => pushes.filter(({ tokens }) => tokens.includes(token)),
    stop: () => server.close(),
  };
}
