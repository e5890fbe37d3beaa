// `npm run dev`: prepares the database, then runs the server, its workers and the app's dev entry until Ctrl-C.
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const { engines } = JSON.parse(readFileSync('package.json', 'utf8'));
const minimumNodeVersion = engines.node.replace('>=', '');
if (process.versions.node.localeCompare(minimumNodeVersion, 'en', { numeric: true }) < 0) {
  console.error(`Oriste needs Node ${minimumNodeVersion} or later; this is Node ${process.versions.node}.`);
  process.exit(1);
}
// Imported after the version check, because its dependencies do not load on an older Node.
const { getServerCommands, prepareDatabase, runUntilStopped, waitForUrl } = await import('./processes.mjs');

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    console.error('This machine has no network address that a phone could reach.');
    process.exit(1);
  }
  return address;
}

const isLan = process.argv.includes('--lan');
const host = isLan ? getLanAddress() : 'localhost';
const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const apiUrl = `http://${host}:${apiPort}`;
const appUrl = `http://localhost:${appPort}`;
const env = { PUBLIC_URL: apiUrl, ...process.env };

prepareDatabase({ env });
runUntilStopped([
  ...getServerCommands({ env, host: isLan ? '0.0.0.0' : '127.0.0.1', port: apiPort, shouldReload: true }),
  {
    name: 'app',
    command: `expo start --go ${isLan ? '--lan' : '--localhost'} --port ${appPort} dev`,
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  },
]);

await Promise.all([waitForUrl(`${apiUrl}/health`), waitForUrl(`${appUrl}/status`)]);
console.log(`
  App          ${appUrl}${isLan ? `\n  On a phone   exp://${host}:${appPort} (in Expo Go)` : ''}
  Dev console  ${apiUrl}/dev/
  Demo login   demo@example.com (its sign-in code appears in the dev console)
`);
