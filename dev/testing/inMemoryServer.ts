import type { Socket } from '../../src/api/eventSocket';
import type { CollectionName, Row, ServerEvent } from '../../src/api/types';
import type { Network } from '../../src/services/network';
import { createInMemoryDatabase, type InMemoryDatabase } from './inMemoryDatabase';

export interface Reply {
  status: number;
  body?: unknown;
}

/** A request's JSON, with the fields that the default routes read. */
type RequestBody = Record<string, unknown> & { id?: string; clientId?: string; rows?: RequestBody[] };

export interface RouteRequest {
  body: RequestBody;
  params: Record<string, string>;
  query: Record<string, string>;
  server: InMemoryServer;
}

/** Returning undefined passes the request to the next matching route. Throwing simulates a network failure. */
export type RouteHandler = (request: RouteRequest) => Reply | undefined | Promise<Reply | undefined>;

export interface InMemoryServer extends InMemoryDatabase {
  network: Network;
  /** Every request except pulls, oldest first. */
  requests: { method: string; path: string; body: unknown }[];
  /** `pattern` is, for example, `POST /calls/:id/summary/retry`. A later route takes precedence. */
  setRoute(pattern: string, handler: RouteHandler): void;
  publishEvent(event: Pick<ServerEvent, 'type'> & Partial<ServerEvent>): void;
  setOnline(isOnline: boolean): void;
}

export function buildErrorReply(status: number, code: string, field: string | null = null): Reply {
  return { status, body: { type: 'client_error', errors: [{ code, detail: code, attr: field }] } };
}

function parseCollectionName(pathSegment = ''): CollectionName {
  return pathSegment.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()) as CollectionName;
}

function createRow({ body, params, server }: RouteRequest): Reply {
  const existing = server.findRecord(body.id ?? '');
  if (existing) return existing.row ? buildErrorReply(400, 'unique', 'id') : buildErrorReply(404, 'not_found');
  if (body.clientId && !server.findRecord(body.clientId)?.row)
    return buildErrorReply(400, 'does_not_exist', 'clientId');
  const row = { id: crypto.randomUUID(), createdAt: new Date().toISOString(), ...body };
  server.putRow(parseCollectionName(params.collection), row as Row<CollectionName>);
  return { status: 201, body: row };
}

function updateRow(server: InMemoryServer, id: string | undefined, changes: RequestBody): Reply {
  const record = server.findRecord(id ?? '');
  if (!record?.row) return buildErrorReply(404, 'not_found');
  const row = { ...record.row, ...changes };
  server.putRow(record.collection, row as Row<CollectionName>);
  return { status: 200, body: row };
}

const DEFAULT_ROUTES: Record<string, RouteHandler> = {
  'POST /:collection': createRow,
  'POST /:collection/batch': (request) => {
    for (const body of request.body.rows ?? []) createRow({ ...request, body });
    return { status: 204 };
  },
  'GET /:collection/:id': ({ params, server }) => {
    const row = server.findRecord(params.id ?? '')?.row;
    return row ? { status: 200, body: row } : undefined;
  },
  'PATCH /:collection/:id': ({ body, params, server }) => updateRow(server, params.id, body),
  'DELETE /:collection/:id': ({ params, server }) => {
    const record = server.findRecord(params.id ?? '');
    if (record?.row) server.deleteRow(record.collection, record.id);
    return record?.row ? { status: 204 } : undefined;
  },
  'PATCH /account': ({ body, server }) => updateRow(server, server.getRows('accounts')[0]?.id, body),
  'PATCH /devices/current': () => ({ status: 204 }),
  'POST /auth/sign-out': () => ({ status: 204 }),
  'GET /sync': ({ query, server }) => ({ status: 200, body: server.readPage(query.cursor) }),
};

/** The server's routes over rows in memory, with no business rules. */
export function createInMemoryServer(): InMemoryServer {
  const routes: { pattern: RegExp; handler: RouteHandler }[] = [];
  const sockets = new Set<Socket>();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const versionsByIdempotencyKey = new Map<string | null, number>();
  const database = createInMemoryDatabase(() => server.publishEvent({ type: 'sync.changed' }));
  let isOnline = true;

  // Fake timers also replace queueMicrotask, whereas a promise always runs.
  const defer = (callback: () => void) => void Promise.resolve().then(callback);

  function sendEvent(socket: Socket, event: Partial<ServerEvent>): void {
    const data = JSON.stringify({ version: database.getVersion(), recordId: null, clientId: null, ...event });
    defer(() => socket.onmessage?.call(socket as WebSocket, { data } as MessageEvent));
  }

  function createSocket(): Socket {
    const socket: Socket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send() {
        sockets.add(socket);
        sendEvent(socket, { type: 'sync.changed' });
      },
      close: () => void sockets.delete(socket),
    };
    defer(() => (isOnline ? socket.onopen : socket.onclose)?.call(socket as WebSocket, { code: 1006 } as CloseEvent));
    return socket;
  }

  async function dispatchRequest(method: string, url: URL, body: RequestBody): Promise<Reply> {
    for (const { pattern, handler } of routes) {
      const match = pattern.exec(`${method} ${url.pathname}`);
      const query = Object.fromEntries(url.searchParams);
      const reply = match && (await handler({ body, params: { ...match.groups }, query, server }));
      if (reply) return reply;
    }
    return buildErrorReply(404, 'not_found');
  }

  async function fetch(request: Request): Promise<Response> {
    if (!isOnline) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const body: RequestBody = JSON.parse((await request.text()) || 'null');
    if (url.pathname !== '/sync') server.requests.push({ method: request.method, path: url.pathname, body });
    const key = request.headers.get('Idempotency-Key');
    const replayedVersion = versionsByIdempotencyKey.get(key);
    const reply = replayedVersion === undefined ? await dispatchRequest(request.method, url, body) : { status: 204 };
    const version = replayedVersion ?? database.getVersion();
    if (key && reply.status < 300) versionsByIdempotencyKey.set(key, version);
    const text = reply.status === 204 ? null : JSON.stringify(reply.body ?? {});
    return new Response(text, { status: reply.status, headers: { 'X-Sync-Version': String(version) } });
  }

  const server: InMemoryServer = {
    ...database,
    requests: [],
    network: {
      apiUrl: 'http://server.test',
      fetch,
      createSocket,
      onConnectivityChange(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => void connectivityListeners.delete(listener);
      },
    },
    createBackup() {
      const restoreDatabase = database.createBackup();
      const backupKeys = new Set(versionsByIdempotencyKey.keys());
      return () => {
        restoreDatabase();
        for (const key of versionsByIdempotencyKey.keys())
          if (!backupKeys.has(key)) versionsByIdempotencyKey.delete(key);
      };
    },
    setRoute(pattern, handler) {
      routes.unshift({ pattern: new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`), handler });
    },
    publishEvent: (event) => sockets.forEach((socket) => sendEvent(socket, event)),
    setOnline(value) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
  };
  for (const [pattern, handler] of Object.entries(DEFAULT_ROUTES)) server.setRoute(pattern, handler);
  return server;
}
