import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { affectedBy, closureOn, noticesFor, splitAtToday } from '../src/closures.js';
import { DEFAULT_FORMATS } from '../src/formats.js';
import { noticeText } from '../src/notices/wording.js';
import { addDays, datesFrom, daysBetween } from '../src/time.js';

const day = (offset) => addDays('2027-03-01', offset);
const datesOf = (days) => (days ? datesFrom(days.from, daysBetween(days.from, days.to) + 1) : []);

test('both ends are closed, and a closure within another gives its own days their reason', () => {
  const closures = [
    { from: day(1), to: day(3), reason: 'Floor' },
    { from: day(2), to: day(2), reason: 'Holiday' },
  ];
  assert.deepEqual(
    datesFrom(day(0), 5).map((date) => closureOn(closures, date)?.reason),
    [undefined, 'Floor', 'Holiday', 'Floor', undefined],
  );
});

test('a reason keeps its own last mark', () => {
  const bodyOf = (reason) =>
    noticeText({ kind: 'closure', data: { from: day(0), to: day(0), reason, bookings: 1 } }, DEFAULT_FORMATS).body;
  assert.equal(bodyOf('Easter'), 'Easter. Your booking is cancelled, at no cost.');
  assert.equal(bodyOf('Snow!'), 'Snow! Your booking is cancelled, at no cost.');
});

test('reopening shares out the days of a closure at today, and loses none', () => {
  const property = fc.property(fc.nat(9), fc.nat(9), fc.nat(20), (first, length, today) => {
    const closure = { from: day(first), to: day(first + length) };
    const { past, reopened } = splitAtToday(closure, { now: `${day(today - 1)}T20:00:00Z`, timeZone: 'Asia/Tokyo' });
    assert.deepEqual([...datesOf(past), ...datesOf(reopened)], datesOf(closure));
    assert.ok(
      datesOf(past).every((date) => date < day(today)) && datesOf(reopened).every((date) => date >= day(today)),
    );
  });
  fc.assert(property, { seed: 17 });
});

test('whoever loses classes, as an athlete, a coach or both, gets one notice that counts them', () => {
  const people = fc.array(fc.constantFrom('ada', 'ann', 'bo', 'cole', null), { maxLength: 20 });
  const property = fc.property(people, people, (athletes, coaches) => {
    const [bookings, classes] = [athletes.map((userId) => ({ userId })), coaches.map((coachId) => ({ coachId }))];
    const notices = noticesFor(affectedBy({ classes, bookings, actorId: 'ada' }), {});
    for (const id of ['ada', 'ann', 'bo', 'cole']) {
      const lost = [athletes, id === 'ada' ? [] : coaches].map((list) => list.filter((each) => each === id).length);
      const told = notices
        .filter(({ userIds }) => userIds.includes(id))
        .map(({ data }) => [data.bookings, data.coached]);
      assert.deepEqual(told, lost.some(Boolean) ? [lost] : []);
    }
    assert.ok(notices.every(({ userIds }) => !userIds.includes(null)));
  });
  fc.assert(property, { seed: 17 });
});
