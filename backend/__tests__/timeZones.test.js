import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, instantAt } from '@kettlehour/rules/time';
import { book, createClass } from '../../test/support/classes.js';
import { inboxOf } from '../../test/support/inbox.js';
import { grantPlan, MONTHLY } from '../../test/support/memberships.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

// PostgreSQL may have older rules for the first, reads the second as a fixed offset, and may not know the third.
for (const [timeZone, date] of [
  ['America/Vancouver', '2027-03-02'],
  ['CET', '2027-07-06'],
  ['Asia/Calcutta', '2027-07-13'],
]) {
  test(`${timeZone}: a class just after midnight counts for its own day and hour`, async () => {
    const start = instantAt(date, '00:15', timeZone);
    server.clock.set(instantAt(date, '00:05', timeZone));
    const gym = await server.createGym({ timeZone });
    const { box, admin, member } = gym;
    await grantPlan(gym, member, MONTHLY, { end: addDays(date, 7) });
    const booking = await book(member, await createClass(gym, { start, durationMin: 15 }));
    await member.post(`/bookings/${booking.id}/check-in`);
    server.clock.set(instantAt(date, '00:45', timeZone));

    const [slot] = (await admin.get(`/boxes/${box.id}/analytics`)).slots;
    assert.deepEqual([slot.weekday, slot.hour], [2, 0]);
    assert.equal((await admin.get(`/boxes/${box.id}/visitors`)).items[0].lastVisit, date);
    assert.equal((await admin.get(`/boxes/${box.id}/athletes/${member.id}`)).lastVisit, date);
    assert.deepEqual((await member.get(`/streak?timeZone=${timeZone}`)).days, [date]);
    assert.equal((await admin.get(`/boxes/${box.id}/members`)).items.length, 3);
    await server.runJob('renewalReminders');
    assert.equal((await inboxOf(member, 'renewal')).length, 1);

    await admin.post(`/boxes/${box.id}/close`, { name: box.name });
    assert.deepEqual((await member.get(`/streak?timeZone=${timeZone}`)).days, [date]);
  });
}
