import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real mail server on loopback, which can go down and come back on the same port.
 * `refusals` maps a recipient, a sender or a login's name to a reply such as '550 No such user'.
 */
export const startSmtpServer = async () => {
  const messages = [];
  const arrivals = new EventEmitter();
  const refusals = new Map();
  let server;
  let held;

  const refusalOf = (name) => {
    const reply = refusals.get(name);
    return reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
  };
  const onAddress = ({ address }, _session, done) => done(refusalOf(address));
  const onAuth = ({ username }, _session, done) => done(refusalOf(username), { user: username });

  const onData = async (stream, session, done) => {
    const message = await simpleParser(stream).catch(() => null);
    // Its sender was killed halfway.
    if (!message) return;
    messages.push({ ...message, connectionId: session.id });
    arrivals.emit('message');
    await held;
    done();
  };

  const listen = async (port) => {
    const options = { authOptional: true, disabledCommands: ['STARTTLS'], disableReverseLookup: true, closeTimeout: 1 };
    server = new SMTPServer({ ...options, onAuth, onMailFrom: onAddress, onRcptTo: onAddress, onData });
    // A sender that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server.server.address().port;
  };
  const port = await listen(0);

  return {
    url: `smtp://127.0.0.1:${port}`,
    refusals,
    /** What has arrived and `next` has not taken. */
    messages,
    next: async () => {
      if (messages.length === 0) await once(arrivals, 'message');
      return messages.shift();
    },
    /** Messages still arrive, but their senders wait for the answer until the returned function is called. */
    hold: () => {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
    restart: () => listen(port),
  };
};
