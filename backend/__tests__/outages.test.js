import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { DAY_MS } from '@kettlehour/rules/time';
import { book, bookAll, createClass, gymWith } from '../../test/support/classes.js';
import { spawnServer } from '../../test/support/process.js';
import { startTestServer } from '../../test/support/server.js';
import { connectSocket } from '../../test/support/socket.js';
import { startTcpProxy } from '../../test/support/tcpProxy.js';
import { until } from '../../test/support/until.js';
import { systemClock } from '../clock.js';
import { createPool } from '../database/pool.js';
import { createWriter } from '../database/transactions.js';
import { createLog } from '../log.js';

/** `steady` arranges and inspects, and runs no jobs. `victim` is a production process behind `proxy`. */
const arrange = async (context) => {
  const steady = await startTestServer({ clock: systemClock });
  const proxy = await startTcpProxy(steady.databaseUrl);
  const victim = await spawnServer(proxy.url);
  context.after(() => victim.stop('SIGKILL').then(proxy.stop).then(steady.stop));
  return { steady, proxy, victim };
};

// The admin coaches it, so only athletes get mail.
const comingClass = ({ box, admin }) => createClass({ box, admin }, { start: new Date(Date.now() + 2 * DAY_MS) });
const statusOf = async (client, path) => (await client.send('GET', path)).status;
const untilMailed = ({ db }) =>
  until(async () => (await db.run`SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%'`) === 0);

// Most of their time is spent waiting, so they wait together.
describe('outages', { concurrency: true, timeout: 180_000 }, () => {
  test("the database restarts while a cancelled class's mail goes out, and all 12 are told once", async (context) => {
    const { steady, proxy, victim } = await arrange(context);
    const [gym, ...athletes] = await gymWith(steady, ...'ABCDEFGHIJKL');
    const session = await comingClass(gym);
    await bookAll(athletes, session);
    assert.deepEqual(await victim.as().get('/health/jobs'), { ok: true });

    const release = victim.smtp.hold();
    await gym.admin.delete(`/classes/${session.id}`);
    await until(() => victim.smtp.messages.length === 3);
    proxy.stop();
    release();
    await victim.untilLogged(/Failed to complete jobs/);
    assert.equal(await statusOf(victim.as(), '/health/jobs'), 500);

    await proxy.restart();
    await untilMailed(steady);
    assert.deepEqual(victim.smtp.messages.map(({ to }) => to.text).sort(), athletes.map(({ email }) => email).sort());
    await until(async () => (await statusOf(victim.as(), '/health/jobs')) === 200);
    assert.equal(await victim.stop(), 0);
  });

  test('a job that fails while the database is away runs again when it is back', async (context) => {
    const { steady, proxy, victim } = await arrange(context);
    const { email } = await steady.signUp();
    const release = victim.smtp.hold();
    await steady.stranger.post('/auth/request-code', { email });
    await victim.smtp.next();
    proxy.stop();
    await victim.smtp.stop();
    await victim.untilLogged(/Failed to fail jobs/);
    release();

    await Promise.all([victim.smtp.restart(), proxy.restart()]);
    assert.equal((await victim.smtp.next()).to.text, email);
  });

  test("the jobs' check fails once the only runner is dead, and the next process takes over its job", async (context) => {
    const { steady, victim } = await arrange(context);
    const { email } = await steady.signUp();
    victim.smtp.hold();
    await steady.stranger.post('/auth/request-code', { email });
    await victim.smtp.next();
    await victim.stop('SIGKILL');
    await steady.db.run`UPDATE job_runners SET seen_at = seen_at - interval '30 seconds'`;
    await steady.db.run`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '30 seconds'`;
    await assert.rejects(steady.stranger.get('/health/jobs'), { status: 503, code: 'jobs_stopped' });
    assert.deepEqual(await steady.stranger.get('/health'), { ok: true });

    const next = await spawnServer(steady.databaseUrl);
    const { to } = await next.smtp.next().finally(next.stop);
    assert.equal(to.text, email);
  });

  test('connections that go silent are replaced: requests, live events and jobs come back', async (context) => {
    const { steady, proxy, victim } = await arrange(context);
    const [gym, athlete] = await gymWith(steady, 'Ann');
    const session = await comingClass(gym);
    const socket = await victim.connect(gym.member);
    await socket.ask('box:join', gym.box.id);

    proxy.silence();
    await until(async () => (await statusOf(victim.as(), '/health')) === 200);
    await victim.untilLogged(/went silent/);
    await socket.next('changed', ({ subject, boxId }) => subject === 'schedule' && !boxId);
    await book(athlete, session);
    await socket.next('availability', ({ spotsLeft }) => spotsLeft === session.capacity - 1);
    await steady.stranger.post('/auth/request-code', { email: athlete.email });
    assert.equal((await victim.smtp.next()).to.text, athlete.email);
    assert.equal(await victim.stop(), 0);
  });

  test("writes whose connections go silent fail, and neither keep their box's lock nor stay in line for it", async (context) => {
    const steady = await startTestServer();
    const proxy = await startTcpProxy(steady.databaseUrl);
    const pool = createPool({ databaseUrl: proxy.url }, createLog('silent'));
    context.after(() => pool.end().then(proxy.stop).then(steady.stop));
    const gym = await steady.createGym();
    // This timeout would free the lock too, but only after 20 seconds for each of them.
    pool.on('acquire', (client) => client.query('SET idle_in_transaction_session_timeout = 0'));
    const countWaiting = () => steady.db.run`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`;
    const cutOff = async (tx) => {
      await tx.run`UPDATE boxes SET name = 'Half done'`;
      await until(countWaiting);
      proxy.silence();
    };
    const write = createWriter({ pool, clock: systemClock });
    await Promise.all([1, 2].map(() => assert.rejects(write(cutOff, [gym.box.id]), /went silent/)));
    await createClass(gym);
    assert.equal((await gym.admin.get('/me')).boxes[0].name, gym.box.name);
  });

  test('a long statement, and a write that waits for its lock, are not taken for silence', async (context) => {
    const server = await startTestServer();
    context.after(server.stop);
    const { box } = await server.createGym();
    const sleepInLock = (seconds) => server.write((tx) => tx.run`SELECT pg_sleep(${seconds})`, [box.id]);
    const long = sleepInLock(17);
    await until(
      () => server.db.run`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`,
    );
    assert.deepEqual(await Promise.all([long, sleepInLock(0)]), [1, 1]);
  });

  test('a stop signal ends the process cleanly though a phone has lost its signal', async (context) => {
    const { steady, victim } = await arrange(context);
    const air = await startTcpProxy(victim.url);
    context.after(air.stop);
    await connectSocket(air.url, (await steady.signUp()).token);
    air.silence();
    assert.equal(await victim.stop(), 0);
  });
});

test('a connection starts with only what PgBouncer takes, and gets its settings afterwards', async (context) => {
  const listener = createServer().listen(0, '127.0.0.1');
  const [server] = await Promise.all([startTestServer(), once(listener, 'listening')]);
  context.after(() => server.stop().then(() => listener.close()));
  const databaseUrl = `postgres://someone@127.0.0.1:${listener.address().port}/gym`;
  const refused = assert.rejects(createPool({ databaseUrl }, createLog('silent')).connect());
  const [socket] = await once(listener, 'connection');
  const [startup] = await once(socket, 'data');
  socket.destroy();
  await refused;

  const parts = startup.subarray(8).toString().split('\0');
  const names = parts.filter((part, index) => part && index % 2 === 0);
  assert.deepEqual(names.sort(), ['application_name', 'client_encoding', 'database', 'user']);
  const { plans, zone } = await server.db.one`
    SELECT current_setting('plan_cache_mode') AS plans, current_setting('TimeZone') AS zone`;
  assert.deepEqual([plans, zone], ['force_generic_plan', 'UTC']);
});
