import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, MONDAY } from '../../test/support/classes.js';
import { bookEach, cancel, switchClass } from '../src/booking/member.js';
import { walkIn } from '../src/booking/staff.js';
import { datesFrom } from '../src/time.js';
import { createDesk } from './support/desk.js';

test('a member with 300 upcoming bookings can switch, and adds one only after giving one up', () => {
  const desk = createDesk();
  desk.addMembership('Ann');
  const [first, second] = datesFrom(MONDAY, 300).map((date) => desk.book('Ann', desk.addClass(at('18:00', date))));
  const [early, noon] = [desk.addClass(at('07:00')), desk.addClass(at('12:00'))];
  const refusal = { code: 'quota_reached', message: 'One person can have 300 upcoming bookings in a box' };

  assert.throws(() => desk.book('Ann', early), refusal);
  assert.throws(() => desk.run('Cole', walkIn, { sessionId: early.id, userId: 'Ann', status: 'booked' }), refusal);
  assert.equal(desk.run('Ann', switchClass, { bookingId: first.id, sessionId: noon.id }).answer.status, 'booked');
  desk.run('Ann', cancel, { bookingId: second.id });
  assert.equal(desk.book('Ann', early).status, 'booked');
});

test('a waitlist ends at place 1,000', () => {
  const desk = createDesk();
  const userIds = Array.from({ length: 1002 }, (_, index) => desk.addMembership(`Member ${index}`).userId);
  const { id: sessionId } = desk.addClass(at('18:00'), { capacity: 1 });
  const seats = userIds.map((userId) => ({ sessionId, userId }));
  const { answer, bookings } = desk.run(null, bookEach, seats);
  assert.deepEqual([answer[1000].waitPos, answer[1001].code, bookings.length], [1000, 'quota_reached', 1001]);
});
