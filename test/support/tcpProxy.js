import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A way to the server at `target` that a test can break. `url` is the same address through the proxy. */
export const startTcpProxy = async (target) => {
  const { hostname, port: targetPort } = new URL(target);
  const links = new Set();

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (near) => {
    const far = connect({ host: hostname, port: targetPort || 5432, noDelay: true });
    const link = { near, far, isSilent: false };
    links.add(link);
    const forward = (from, to) =>
      from
        .on('data', (bytes) => link.isSilent || to.write(bytes))
        .on('end', () => link.isSilent || to.end())
        .on('error', () => link.isSilent || to.destroy());
    forward(near, far);
    forward(far, near);
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    /** Open connections stay open and carry nothing more, not even their end. New ones work. */
    silence: () => links.forEach((link) => (link.isSilent = true)),
    /** Drops every connection and refuses new ones. */
    stop: () => {
      server.close();
      for (const { near, far } of links) [near, far].forEach((socket) => socket.destroy());
      links.clear();
    },
    restart: () => listen(port),
  };
};
