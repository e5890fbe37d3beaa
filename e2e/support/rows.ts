import type { Technician } from './fixtures';

/** Returns the first page of the account's `collection`, as the API lists it. */
export async function fetchRows(technician: Technician, collection: string) {
  return (await (await technician.api.get(`/${collection}`)).json()).results;
}
