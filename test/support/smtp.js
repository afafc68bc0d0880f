import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback, which can go down and come back on the same port. It refuses `unknown` addresses. */
export const startSmtpServer = async () => {
  const messages = [];
  const arrivals = new EventEmitter();
  const unknown = new Set();
  let server;

  const onRcptTo = ({ address }, _session, done) => done(unknown.has(address) && new Error(`<${address}> is unknown`));

  const onData = async (stream, _session, done) => {
    messages.push(await simpleParser(stream));
    done();
    arrivals.emit('message');
  };

  const listen = async (port) => {
    const options = { authOptional: true, disabledCommands: ['STARTTLS'], disableReverseLookup: true, closeTimeout: 1 };
    server = new SMTPServer({ ...options, onRcptTo, onData });
    // A sender that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  };
  const port = await listen(0);

  return {
    url: `smtp://127.0.0.1:${port}`,
    unknown,
    next: async () => {
      if (messages.length === 0) await once(arrivals, 'message');
      return messages.shift();
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
    restart: () => listen(port),
  };
};
