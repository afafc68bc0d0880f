import assert from 'node:assert/strict';
import { it } from 'node:test';
import { at, book, createClass, createSeries, lineUpOf, MONDAY } from '../support/classes.js';
import { MONTHLY, PASS } from '../support/memberships.js';
import { bookWeekly, classesOf, classOn, day, weeklyOf, weeksOf, YEARLY } from '../support/weekly.js';
import { describeContract } from './backends.js';

/** Days of March. */
const evenings = (...dates) => dates.map((date) => `03-${String(date).padStart(2, '0')} 18:00`);

describeContract('Weekly bookings', (backend) => {
  // Weeks pass in these tests, which no usual token outlasts.
  const lasting = async (person) => ({ ...person, ...backend.clientFor(await backend.lastingToken(person)) });
  const addAthlete = async (...details) => lasting(await backend.addAthlete(...details));
  const openGym = async (fields) => {
    const { box, admin } = await backend.openGym(fields);
    return { box, admin: await lasting(admin) };
  };
  const passTimeTo = (instant) => {
    backend.clock.set(instant);
    return backend.runJobs();
  };

  /** A series on Mondays at 18:00, its `first` class, and Ann. */
  const arrange = async ({ box, series, plan = YEARLY } = {}) => {
    const gym = await openGym(box);
    await createSeries(gym, series);
    return { gym, ann: await addAthlete(gym, 'Ann', plan), first: await classOn(gym, MONDAY) };
  };

  const mark = ({ admin }, { myBooking }, status) => admin.put(`/bookings/${myBooking.id}/status`, { status });

  it('books 14 days ahead, then each week at midnight, and a repeat changes nothing', async () => {
    const { gym, ann, first } = await arrange();
    const { id } = await bookWeekly(ann, first);
    const booked = (await classesOf(gym, ann)).map(({ id: sessionId, start, myBooking }) => ({
      bookingId: myBooking.id,
      sessionId,
      start,
      date: start.slice(0, 10),
      status: 'booked',
    }));
    const periods = [{ from: '1970-01-01', seriesId: first.seriesId, time: '18:00' }];
    const item = { id, boxId: gym.box.id, type: 'WOD', weekday: 1, time: '18:00', periods, endsOn: null };
    assert.deepEqual(await bookWeekly(ann, await classOn(gym, day(28))), {
      id,
      items: [{ ...item, booked, refused: [] }],
      away: [],
    });

    await passTimeTo(at('23:59', day(6)));
    assert.deepEqual(await weeksOf(gym, ann), evenings(1, 8, 15));
    await passTimeTo(at('00:00', day(7)));
    assert.deepEqual(await weeksOf(gym, ann), evenings(1, 8, 15, 22));
  });

  it('stays at 06:00 in New York across the clock change', async () => {
    const { gym, ann, first } = await arrange({ box: { timeZone: 'America/New_York' }, series: { times: ['06:00'] } });
    await bookWeekly(ann, first);
    assert.deepEqual(await weeksOf(gym, ann), ['03-01 11:00', '03-08 11:00', '03-15 10:00']);
  });

  it("takes several weekdays, also from another coach's series, and a pass pays for the soonest", async () => {
    const { gym, ann, first } = await arrange({ series: { weekdays: [1, 5] }, plan: { ...PASS, classCount: 4 } });
    await createSeries(gym, { type: 'wod', weekdays: [2] });
    await createSeries(gym, { type: 'Yoga', weekdays: [3] });
    await assert.rejects(bookWeekly(ann, first, [1, 3]), {
      code: 'not_recurring',
      message: 'WOD is not on the schedule on Wednesdays at 18:00',
    });
    await assert.rejects(bookWeekly(ann, await createClass(gym, { start: at('20:00') })), { code: 'not_recurring' });
    assert.deepEqual(await weeklyOf(ann), []);

    const { items } = await bookWeekly(ann, first, [1, 2, 5]);
    assert.deepEqual(await weeksOf(gym, ann), evenings(1, 2, 5, 8));
    assert.deepEqual(
      items.flatMap(({ refused }) => refused.map(({ date, code }) => `${date} ${code}`)),
      [14, 8, 11].map((count) => `${day(count)} membership_reserved`),
    );
  });

  it('gives seats in the order people asked when the window opens, ahead of a tap that beats the job', async () => {
    const { gym, ann, first } = await arrange({ series: { capacity: 1 } });
    await gym.admin.patch(`/boxes/${gym.box.id}`, { bookingWindowDays: 3 });
    const [bo, cy, di] = await Promise.all(['Bo', 'Cy', 'Di'].map((name) => addAthlete(gym, name, YEARLY)));
    await bookWeekly(bo, first);
    await bookWeekly(ann, first);
    assert.deepEqual(await weeksOf(gym, ann), ['03-01 18:00 waitlisted']);

    backend.clock.set(at('00:00', day(4)));
    const next = await classOn(gym, day(7));
    await book(cy, next);
    assert.deepEqual(await lineUpOf(gym, next), ['Bo booked', 'Ann waitlisted 1', 'Cy waitlisted 2']);

    backend.clock.set(at('00:00', day(11)));
    const third = await classOn(gym, day(14));
    const other = await book(cy, await createClass(gym, { start: at('20:00', day(14)) }));
    await assert.rejects(cy.post(`/bookings/${other.id}/switch`, { sessionId: third.id }), { code: 'class_full' });
    await bookWeekly(di, third);
    assert.deepEqual(await lineUpOf(gym, third), ['Bo booked', 'Ann waitlisted 1', 'Di waitlisted 2']);
  });

  it('never books a week again that was cancelled, switched or removed by staff', async () => {
    const { gym, ann, first } = await arrange();
    await ann.post(`/bookings/${(await book(ann, await classOn(gym, day(21)))).id}/cancel`);
    await book(ann, await classOn(gym, day(28)));
    const { id } = await bookWeekly(ann, first);
    const [one, two, three] = await classesOf(gym, ann);
    const later = await createClass(gym, { start: at('20:00', day(7)) });
    await ann.post(`/bookings/${one.myBooking.id}/cancel`);
    await ann.post(`/bookings/${two.myBooking.id}/switch`, { sessionId: later.id });
    await mark(gym, three, 'cancelled');
    await ann.delete(`/weekly-bookings/${id}`);
    await bookWeekly(ann, first);
    await passTimeTo(at('05:00', day(21)));
    assert.deepEqual(await weeksOf(gym, ann), ['03-08 20:00', '03-29 18:00', '04-05 18:00']);
  });

  it('books a week as soon as a renewal or a cancelled overlap allows', async () => {
    const { gym, ann, first } = await arrange({ plan: { ...MONTHLY, durationDays: 10 } });
    const clash = await book(ann, await createClass(gym, { start: at('18:30', day(7)) }));
    const { items } = await bookWeekly(ann, first);
    assert.deepEqual(
      items[0].refused.map(({ message }) => message),
      ['Overlaps your 18:30 class', 'Your membership does not cover classes after 10 Mar'],
    );
    await backend.enrol(gym, ann, MONTHLY);
    await backend.runJobs();
    assert.deepEqual(await weeksOf(gym, ann), ['03-01 18:00', '03-08 18:30', '03-15 18:00']);
    await ann.post(`/bookings/${clash.id}/cancel`);
    await backend.runJobs();
    assert.deepEqual(await weeksOf(gym, ann), evenings(1, 8, 15));
    assert.deepEqual((await weeklyOf(ann))[0].refused, []);
  });

  it('follows a class that was moved alone, and skips a deleted one', async () => {
    const { gym, ann, first } = await arrange();
    await bookWeekly(ann, first);
    const [fourth, fifth, sixth] = await Promise.all([21, 28, 35].map((count) => classOn(gym, day(count))));
    await gym.admin.patch(`/classes/${fourth.id}`, { start: at('10:00', day(13)) });
    await backend.runJobs();
    assert.ok((await weeksOf(gym, ann)).includes('03-14 10:00'));
    await gym.admin.delete(`/classes/${fifth.id}`);
    await gym.admin.patch(`/classes/${sixth.id}`, { start: at('07:00', day(33)) });
    await backend.runJobs();
    await passTimeTo(at('00:00', day(14)));
    await passTimeTo(at('00:00', day(19)));
    assert.deepEqual((await weeksOf(gym, ann)).slice(3), ['03-15 18:00', '04-03 07:00']);
  });

  it('follows a series that moves and splits from a later week, also for someone who asks in between', async () => {
    const { gym, ann, first } = await arrange({ series: { weekdays: [1, 3] } });
    const bo = await addAthlete(gym, 'Bo', YEARLY);
    await bookWeekly(ann, first);
    const move = { scope: 'following', only: 'weekday_time', start: at('19:00', day(28)) };
    await gym.admin.patch(`/classes/${(await classOn(gym, day(28))).id}`, move);
    await bookWeekly(bo, first);
    const fourth = await classOn(gym, day(21));
    await gym.admin.patch(`/classes/${fourth.id}`, { scope: 'following', start: at('17:00', day(21)) });
    await passTimeTo(at('05:00', day(21)));
    for (const person of [ann, bo]) {
      assert.deepEqual(await weeksOf(gym, person), [
        ...evenings(1, 8, 15),
        '03-22 17:00',
        '03-29 19:00',
        '04-05 19:00',
      ]);
    }
  });

  it('ends with the last class of its weekday, or of its series', async () => {
    const { gym, ann, first } = await arrange({ series: { weekdays: [1, 3] } });
    const endsOf = async () => (await weeklyOf(ann)).map(({ weekday, endsOn }) => `${weekday} ${endsOn}`);
    await bookWeekly(ann, first, [1, 3]);
    const fifth = await classOn(gym, day(28));
    await gym.admin.patch(`/classes/${fifth.id}`, { scope: 'following', weekdays: [1, 4] });
    await backend.runJobs();
    assert.deepEqual(await endsOf(), ['1 null', `3 ${day(23)}`]);
    await passTimeTo(at('05:00', day(21)));
    assert.deepEqual((await weeksOf(gym, ann)).slice(-4), [...evenings(22, 24, 29), '04-05 18:00']);
    await passTimeTo(at('18:00', day(23)));
    assert.deepEqual(await endsOf(), ['1 null']);
    await gym.admin.delete(`/classes/${fifth.id}?scope=following`);
    await backend.runJobs();
    assert.deepEqual(await endsOf(), []);
  });

  it("counts its member among those whom an admin's move or end tells, before those weeks are booked", async () => {
    const { gym, ann, first } = await arrange({ series: { weekdays: [1, 3] } });
    await bookWeekly(ann, first);
    const [monday, wednesday] = await Promise.all([28, 30].map((count) => classOn(gym, day(count))));
    const toldOf = async ({ id }, change) =>
      (await gym.admin.post(`/classes/${id}/change-impact`, { scope: 'following', ...change })).people;
    assert.equal(await toldOf(wednesday, { start: at('19:00', day(30)) }), 1);
    assert.equal(await toldOf(wednesday, { weekdays: [3] }), 1);
    assert.equal(await toldOf(monday, { only: 'weekday_time', until: day(40) }), 1);
    assert.equal(await toldOf(wednesday, { only: 'weekday_time', start: at('19:00', day(30)), until: day(40) }), 0);
    assert.equal(await toldOf(monday, { only: 'weekday_time', capacity: 9 }), 0);
  });

  it('keeps its booked classes at Stop unless asked to cancel them, and only its member can stop it', async () => {
    const { gym, ann, first } = await arrange({ series: { capacity: 1 } });
    const bo = await addAthlete(gym, 'Bo', YEARLY);
    const [hers, his] = [await bookWeekly(ann, first), await bookWeekly(bo, first)];
    await assert.rejects(gym.admin.delete(`/weekly-bookings/${hers.id}`), { status: 403 });
    backend.clock.set(at('18:10'));
    await ann.delete(`/weekly-bookings/${hers.id}?booked=cancel`);
    await bo.delete(`/weekly-bookings/${his.id}`);
    await passTimeTo(at('05:00', day(7)));
    assert.deepEqual([await weeksOf(gym, ann), await weeksOf(gym, bo)], [evenings(1), evenings(8, 15)]);
    await bookWeekly(ann, first);
    assert.deepEqual((await weeksOf(gym, ann)).slice(2), ['03-15 18:00 waitlisted', '03-22 18:00']);
  });

  it('cancels and skips the weekly classes of days away in every box, until those are taken back', async () => {
    const { gym, ann, first } = await arrange();
    const second = await openGym();
    await createSeries(second, { weekdays: [2] });
    await backend.enrol(second, ann, YEARLY);
    await bookWeekly(ann, first);
    await bookWeekly(ann, await classOn(second, day(1)));
    await book(ann, await createClass(gym, { start: at('09:00', day(9)) }));

    await assert.rejects(ann.post('/me/away', { from: day(-3), to: day(-1) }), { status: 400 });
    const { cancelled, ...range } = await ann.post('/me/away', { from: day(7), to: day(21) });
    assert.equal(cancelled, 3);
    assert.deepEqual(await ann.post('/me/away', { from: day(7), to: day(21) }), { ...range, cancelled: 0 });
    await passTimeTo(at('05:00', day(14)));
    assert.deepEqual(await weeksOf(gym, ann), ['03-01 18:00', '03-10 09:00', '03-29 18:00']);
    assert.deepEqual(await weeksOf(second, ann), evenings(2, 23));

    await gym.admin.delete(`/me/away/${range.id}`);
    assert.deepEqual((await ann.get('/weekly-bookings')).away, [range]);
    await ann.delete(`/me/away/${range.id}`);
    assert.deepEqual((await weeksOf(gym, ann)).slice(2), evenings(15, 22, 29));
    assert.deepEqual(await weeksOf(second, ann), evenings(2, 16, 23));
  });

  it('stops after three absences in a row, and goes on when one is corrected', async () => {
    const { gym, ann, first } = await arrange();
    const { id } = await bookWeekly(ann, first);
    const [one, two, three] = await classesOf(gym, ann);
    await passTimeTo(at('19:00', day(14)));
    await mark(gym, one, 'absent');
    await mark(gym, three, 'absent');
    assert.equal((await weeklyOf(ann)).length, 1);
    await mark(gym, two, 'absent');
    assert.deepEqual(await weeklyOf(ann), []);
    await passTimeTo(at('05:00', day(21)));
    assert.deepEqual((await weeksOf(gym, ann)).slice(3), evenings(22, 29));

    await mark(gym, two, 'checked_in');
    await backend.runJobs();
    assert.equal((await weeklyOf(ann))[0].id, id);
    assert.equal((await weeksOf(gym, ann)).at(-1), '04-05 18:00');
  });
});
