import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_FORMATS, formatsFor } from '../src/formats.js';
import { bundleNotices } from '../src/notices/bundles.js';
import { NOTICE_KINDS } from '../src/notices/kinds.js';
import { localReminders } from '../src/notices/reminders.js';
import { mailText, noticeText, rewordItem } from '../src/notices/wording.js';
import { addDays } from '../src/time.js';

const AMERICAN = formatsFor({ clock: '12h', dateOrder: 'month_first' });
const WOD = { sessionId: 'a', type: 'WOD', start: '2027-01-31T19:00:00.000Z' };
const inSydney = (kind, data) => ({ kind, data, boxName: 'Harbour', timeZone: 'Australia/Sydney', personName: 'Jon' });
const bodyOf = (kind, data) => noticeText(inSydney(kind, data), DEFAULT_FORMATS).body;

test('every kind has words in either form and one style, and every mailed one a whole letter', () => {
  const plan = {
    planName: 'Pass',
    end: '2027-03-01',
    daysLeft: 3,
    classesLeft: 2,
    pause: { from: '2027-02-10', to: '2027-02-19' },
  };
  const rest = { previousStart: WOD.start, durationMin: 45, reason: 'staff', count: 2, boxName: 'Harbour' };
  const closure = { from: '2027-03-26', to: '2027-03-29', bookings: 2, coached: 1 };
  const weeklyClasses = [{ type: 'WOD', weekday: 7, time: '06:00' }];
  const data = {
    weeklyClasses,
    ...WOD,
    ...plan,
    ...rest,
    ...closure,
    text: 'Bring a rope',
    itemKind: 'pr',
    flagKind: 'photo',
    rank: 2,
    month: '2027-01',
  };
  for (const [kind, { mail }] of Object.entries(NOTICE_KINDS)) {
    const notice = inSydney(kind, data);
    const textsIn = (formats) => [
      ...Object.values(noticeText(notice, formats)),
      ...(mail ? mailText(notice, formats).paragraphs.concat(mailText(notice, formats).figure ?? []) : []),
    ];
    const [usual, american] = [DEFAULT_FORMATS, AMERICAN].map(textsIn);
    for (const text of [...usual, ...american]) {
      assert.doesNotMatch(text, /^$|undefined|null|NaN|Invalid|_|2027-|February|March/, kind);
    }
    for (const text of usual) assert.doesNotMatch(text, /[AP]M|(Feb|Mar) \d\d?\b/, kind);
    for (const text of american) assert.doesNotMatch(text, /:\d\d(?! [AP]M)|\d (Feb|Mar)/, kind);
  }
});

test("days and times are the box's", () => {
  assert.equal(bodyOf('waitlist_promoted', WOD), 'You have a spot in WOD on Mon 1 Feb at 06:00.');
});

test('a phone words an inbox item again, unless it is from an older or a newer server', () => {
  const item = { ...inSydney('class_cancelled', WOD), count: 3, title: 'Sent', body: 'As sent' };
  const { title, body } = rewordItem(item, AMERICAN);
  assert.equal(title, '3 classes cancelled');
  assert.equal(body, 'WOD on Mon, Feb 1 at 6:00 AM will not take place. This also affects 2 classes after it.');
  assert.equal(rewordItem({ ...item, timeZone: undefined }, AMERICAN).body, 'As sent');
  assert.equal(rewordItem({ ...item, kind: 'shoe_lent' }, AMERICAN).body, 'As sent');
});

test('a move says what changed: the time, the day or the length', () => {
  const movedTo = (start) => bodyOf('class_moved', { ...WOD, previousStart: WOD.start, start, durationMin: 45 });
  assert.equal(movedTo('2027-01-31T20:30:00.000Z'), 'WOD on Mon 1 Feb at 06:00 has moved to 07:30.');
  assert.equal(movedTo('2027-02-01T19:00:00.000Z'), 'WOD on Mon 1 Feb at 06:00 has moved to Tue 2 Feb at 06:00.');
  assert.equal(movedTo(WOD.start), 'WOD on Mon 1 Feb at 06:00 now lasts 45 min.');
});

test('a renewal names whichever is running out', () => {
  const renewal = (data) => bodyOf('renewal', { planName: 'Pass', end: '2027-04-30', ...data });
  assert.equal(renewal({ daysLeft: 7, classesLeft: 1 }), 'Pass ends on Fri 30 Apr.');
  assert.equal(renewal({ daysLeft: 8, classesLeft: 1 }), 'Pass has 1 class left.');
  assert.equal(renewal({ end: null, daysLeft: null, classesLeft: 0 }), 'Pass has no classes left.');
});

test('a long bundle lists its first classes and counts the rest', () => {
  const letter = mailText(inSydney('class_cancelled', { ...WOD, others: Array(39).fill(WOD) }), DEFAULT_FORMATS);
  assert.equal(letter.subject, '40 classes cancelled · Harbour');
  assert.equal(letter.paragraphs.at(-2), 'This also affects 28 classes after these.');
});

test('bundling tells each person of the same classes, once for each kind and reason', () => {
  const anyNotice = fc.record({
    userIds: fc.subarray(['ann', 'bo', 'cy'], { minLength: 1 }),
    cause: fc.constantFrom(['class_moved'], ['booking_cancelled', 'overlap'], ['booking_cancelled', 'membership']),
    day: fc.nat(20),
  });
  const told = (notices) =>
    notices
      .flatMap(({ userIds, kind, data }) =>
        [data, ...(data.others ?? [])].flatMap(({ sessionId }) => userIds.map((id) => `${id} ${kind} ${sessionId}`)),
      )
      .sort();
  const property = fc.property(fc.array(anyNotice), (drawn) => {
    const notices = drawn.map(({ userIds, cause: [kind, reason], day }, sessionId) => ({
      userIds,
      kind,
      data: { sessionId, reason, start: addDays('2027-03-01', day) },
    }));
    const bundles = bundleNotices(notices);
    const causes = bundles.flatMap(({ userIds, kind, data }) => userIds.map((id) => `${id} ${kind} ${data.reason}`));
    assert.deepEqual(told(bundles), told(notices));
    assert.equal(new Set(causes).size, causes.length);
    assert.ok(bundles.every(({ data }) => (data.others ?? []).every(({ start }) => start >= data.start)));
  });
  fc.assert(property, { seed: 12 });
});

test('a phone reminds of seats an hour ahead, also across a clock change, and holds no more than it can', () => {
  const box = { id: 'box', timeZone: 'America/New_York' };
  const session = (status) => ({ id: 'a', type: 'WOD', start: '2027-03-14T07:30:00.000Z', box, myBooking: { status } });
  const reminders = localReminders(['waitlisted', 'booked', 'checked_in'].map(session), DEFAULT_FORMATS);
  assert.deepEqual(
    reminders.map(({ title, at }) => [title, new Date(at).toISOString()]),
    [['WOD starts at 03:30', '2027-03-14T06:30:00.000Z']],
  );
  assert.equal(localReminders(Array(90).fill(session('booked')), DEFAULT_FORMATS).length, 40);
});
