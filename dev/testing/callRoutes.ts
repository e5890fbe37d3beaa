import { buildCall } from './factories/calls';
import type { RouteHandler } from './inMemoryServer';

export const DIALED_CLIENT_ID = '00000000-0000-4000-8000-0000000000c1';

/** The routes that a call uses, each accepting the request. */
export const callRoutes: Record<string, RouteHandler> = {
  'POST /sip-credentials': () => ({ status: 200, body: { webSocketUrl: 'wss://pbx.test/ws' } }),
  'POST /calls/:id/answer': () => ({ status: 200 }),
  'POST /calls/:id/decline': () => ({ status: 200 }),
  'POST /calls': ({ body, server }) => {
    const call = buildCall({
      ...body,
      clientId: DIALED_CLIENT_ID,
      direction: 'out',
      phase: 'connecting',
      status: null,
    });
    server.putRow('calls', call);
    return { status: 201, body: call };
  },
};
