import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer, type Server } from 'node:tls';

/** Terminates TLS with a self-signed certificate, as the reverse proxy does in front of Asterisk's WebSocket. */
export async function startTlsProxy(port: number, upstreamPort: number): Promise<Server> {
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1 -keyout -';
  const pem = execFileSync('openssl', options.split(' '), { stdio: 'pipe' });
  const server = createServer({ key: pem, cert: pem }, (socket) => {
    pipeline(socket, connect(upstreamPort, '127.0.0.1'), socket, () => socket.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
