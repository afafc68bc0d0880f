import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { reservesClass } from '@kettlehour/rules/booking/seats';
import { classEnd } from '@kettlehour/rules/classTimes';
import { isLive, isUnexpired } from '@kettlehour/rules/memberships';
import { countMembers } from '@kettlehour/rules/reports/members';
import { periodsOf } from '@kettlehour/rules/reports/month';
import { addDays, dateIn, epochMs, MINUTE_MS, timeIn, timeZoneNames } from '@kettlehour/rules/time';
import fc from 'fast-check';
import { MONDAY } from '../../test/support/classes.js';
import { createPlan } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';
import { localTime } from '../database/localTime.js';
import { reservesClassSql } from '../database/queries/bookings.js';
import { isLiveSql, isUnexpiredSql } from '../database/queries/memberships.js';
import { findMembersAround } from '../database/queries/reports.js';
import { inserted, sql } from '../database/sql.js';

// Where SQL repeats a rule for speed, the two must agree.

const server = await startTestServer();
after(server.stop);
const { db } = server;

const holdsFor = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: 20270301, numRuns: 500 });

const iso = (ms) => new Date(ms).toISOString();
const quarterHours = (max, min = 0) => fc.noBias(fc.integer({ min, max })).map((count) => count * 15 * MINUTE_MS);
const anyInstant = quarterHours(3 * 365 * 96).map((ms) => epochMs('2026-01-01') + ms);
const anyZone = fc.constantFrom(...timeZoneNames());

test('a live membership', () => {
  const anyMembership = fc.record({
    status: fc.constantFrom('pending', 'active', 'expired'),
    end: fc.constantFrom(null, addDays(MONDAY, -1), MONDAY, addDays(MONDAY, 1)),
    classesLeft: fc.constantFrom(null, 0, 1),
  });
  return holdsFor(anyMembership, async (membership) => {
    const { status, end, classesLeft } = membership;
    const row = await db.one`
      SELECT ${isLiveSql(MONDAY)} AS live, ${isUnexpiredSql(MONDAY)} AS unexpired
      FROM (SELECT ${status}::text AS status, ${end}::date AS end_date, ${classesLeft}::int AS classes_left) m`;
    assert.deepEqual(row, { live: isLive(membership, MONDAY), unexpired: isUnexpired(membership, MONDAY) });
  });
});

test('a booking that reserves a class', () => {
  const anyStatus = fc.constantFrom('booked', 'booked', 'waitlisted', 'checked_in', 'absent', 'cancelled');
  return holdsFor(anyStatus, anyInstant, quarterHours(4, -8), async (status, now, gap) => {
    const booking = { status, start: iso(now + gap), durationMin: 60 };
    const count = await db.run`
      SELECT FROM (VALUES (${status}::text, ${booking.start}::timestamptz, ${iso(classEnd(booking))}::timestamptz))
        b (status, starts_at, ends_at)
      WHERE ${reservesClassSql(iso(now))}`;
    assert.equal(count === 1, reservesClass(booking, iso(now)));
  });
});

test("a steady member of a month's report", async () => {
  const gym = await server.createGym();
  const { id: planId, name, priceMinor, currency } = await createPlan(gym);
  const sold = { boxId: gym.box.id, userId: gym.member.id, planId, name, priceMinor, currency, createdAt: MONDAY };
  const periods = periodsOf('2027-02', '2027-02-20T12:00Z', 'UTC');
  const anyDay = (min, max) => fc.noBias(fc.integer({ min, max })).map((days) => addDays('2027-01-01', days));
  const rarely = (arbitrary, usual = null) => fc.oneof({ arbitrary: fc.constant(usual), weight: 6 }, arbitrary);
  const anyMembership = fc.record({
    days: fc.tuple(anyDay(-60, 35), anyDay(20, 110)).map((days) => days.toSorted()),
    durationDays: rarely(fc.constantFrom(7, 8), 30),
    classCount: rarely(fc.constantFrom(2, 3)),
    oncePerPerson: rarely(fc.constant(true), false),
    endedOn: rarely(anyDay(0, 55)),
    pauses: rarely(fc.constant([{ from: '2027-02-15', to: '2027-02-25' }]), []),
    usedOn: rarely(anyDay(0, 55)),
  });
  const store = async ({ days: [start, end], usedOn, pauses, ...terms }) => {
    const balance = usedOn ? { classCount: 10, classesLeft: 0 } : { classesLeft: terms.classCount };
    const row = { ...sold, ...terms, ...balance, status: terms.endedOn ? 'expired' : 'active' };
    const columns = { ...row, startDate: start, endDate: end, pauses: JSON.stringify(pauses) };
    const { id } = await db.one`INSERT INTO memberships ${inserted(columns)} RETURNING id`;
    const lastUse = { membershipId: id, at: usedOn, reason: 'check_in', change: -1, balance: 0 };
    if (usedOn) await db.run`INSERT INTO membership_ledger ${inserted(lastUse)}`;
    return { ...row, start, end, usedOn, pauses };
  };

  let steadyRuns = 0;
  await holdsFor(fc.array(anyMembership, { minLength: 1, maxLength: 2 }), async (held) => {
    await db.run`DELETE FROM memberships`;
    const all = await Promise.all(held.map(store));
    const { steady, memberships } = await findMembersAround(db, gym.box, periods);
    steadyRuns += steady;
    assert.deepEqual(countMembers(memberships, periods, steady), countMembers(all, periods));
  });
  assert.ok(steadyRuns > 50);
});

test('the wall clock, in every zone that a box can choose', () =>
  holdsFor(anyInstant, anyZone, async (instant, timeZone) => {
    const { local } = await db.one`SELECT to_json(${localTime(sql`${iso(instant)}::timestamptz`, timeZone)}) AS local`;
    assert.equal(local, `${dateIn(instant, timeZone)}T${timeIn(instant, timeZone)}:00`);
  }));
