/** Set both variables to test a stack that is already running, such as the one of `npm run dev`. */
export const isExternalStack = process.env.E2E_APP_URL !== undefined;
export const appUrl = process.env.E2E_APP_URL ?? 'http://localhost:8091';
export const apiUrl = process.env.E2E_API_URL ?? 'http://localhost:8090';
