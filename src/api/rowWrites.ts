import type { Client } from 'openapi-fetch';

import type { Api, ApiReply } from './client';

export interface RowWrite {
  operation: 'create' | 'update' | 'delete';
  collection: string;
  rowId: string;
  fields: Record<string, unknown>;
}

interface WriteOperation {
  requestBody: { content: { 'application/json': object } };
  responses: { 200: { content: { 'application/json': unknown } } };
}

/** The shape that the routes of all outbox collections share. `useOutbox` types the fields per collection. */
type CollectionPaths = Record<
  `/${string}`,
  { post: WriteOperation; patch: WriteOperation; delete: Omit<WriteOperation, 'requestBody'> }
>;

function getCollectionPath(collection: string): `/${string}` {
  return `/${collection.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

/** Sends one write, or several creates of one collection as a single batch. */
export function sendRowWrites(api: Api, writes: [RowWrite, ...RowWrite[]]): Promise<ApiReply<unknown>> {
  const client = api as unknown as Client<CollectionPaths>;
  const [{ operation, collection, rowId, fields }] = writes;
  const path = getCollectionPath(collection);
  if (writes.length > 1) {
    const rows = writes.map((write) => ({ ...write.fields, id: write.rowId }));
    return client.POST(`${path}/batch`, { body: { rows } });
  }
  switch (operation) {
    case 'create':
      return client.POST(path, { body: { ...fields, id: rowId } });
    case 'update':
      return client.PATCH(`${path}/${rowId}`, { body: fields });
    case 'delete':
      return client.DELETE(`${path}/${rowId}`);
  }
}
