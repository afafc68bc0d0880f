import { byId } from '@kettlehour/rules/booking/decide';
import { requireNotOver } from '@kettlehour/rules/closures';
import { SUBJECTS } from '@kettlehour/rules/events';
import { awayInput, stopWeeklyInput, weeklyInput } from '@kettlehour/rules/inputs/weekly';
import { requireOwnWeekly, requireRecurring, startWeekly } from '@kettlehour/rules/weekly/start';
import { bookedBy, bookedWithin, weeklyView } from '@kettlehour/rules/weekly/views';
import { bookWeeks, releaseWeeks } from '@kettlehour/rules/weekly/weeks';
import { member } from '../access.js';
import { runChange } from '../bookingSteps.js';
import { bookingsWithSlots, byStart, saveWeekly, weeklyOf, weeklyWhere } from '../weeklyUpkeep.js';
import { closuresOf } from './closures.js';

const recurringClasses = ({ world, box, now }) =>
  world.classes.filter(({ boxId, seriesId, start }) => boxId === box.id && seriesId && start > now).sort(byStart);

/** The server's jobs, which here go through every weekly booking, due or not. */
export const bookWeeklyClasses = (world) => {
  for (const box of world.boxes) {
    const weeklies = weeklyWhere(world, ({ boxId, stoppedBy }) => boxId === box.id && !stoppedBy);
    if (weeklies.length === 0) continue;
    const call = { world, box, user: { id: null }, now: world.now() };
    const loaded = {
      classes: recurringClasses(call),
      history: world.bookings,
      away: world.awayRanges,
      told: weeklies,
      closures: closuresOf(call),
    };
    const { answer } = runChange(call, (state) => bookWeeks(state, weeklies, loaded));
    saveWeekly(world, answer.kept, answer.ended);
    for (const user of answer.changedUserIds) world.changed({ user }, SUBJECTS.weekly);
  }
};

const openBookings = ({ world, user, now }) =>
  bookingsWithSlots(world, user.id, 'booked', 'waitlisted').filter(({ start }) => start > now);

const showMine = (call) => {
  const { world, user, now } = call;
  const viewOf = (weekly) =>
    weeklyView({ ...weekly, timeZone: byId(world.boxes, weekly.boxId).timeZone }, openBookings(call), now);
  return {
    items: weeklyWhere(world, ({ userId, stoppedBy }) => userId === user.id && !stoppedBy)
      .sort((a, b) => a.weekday - b.weekday)
      .map(viewOf),
    away: world.awayRanges.filter(({ userId }) => userId === user.id),
  };
};

const cancelWeeks = (call, booked) =>
  runChange(call, (state) => releaseWeeks(state, { bookingIds: booked.map(({ bookingId }) => bookingId) }));

const announce = ({ world, user }) => world.changed({ user: user.id }, SUBJECTS.weekly);

const start = (call) => {
  const { world, box, user, params, body, now } = call;
  const asker = { boxId: box.id, userId: user.id };
  const session = byId(world.classes, params.id);
  requireRecurring(session);
  const loaded = { upcoming: recurringClasses(call), edits: world.seriesEdits, mine: weeklyOf(world, asker) };
  const { started, replaced } = startWeekly({ ...asker, ...body, session }, loaded, { now, newId: world.newId });
  saveWeekly(world, started, replaced);
  bookWeeklyClasses(world);
  announce(call);
  return { id: started[0].id, ...showMine(call) };
};

const stop = (call) => {
  const { world, box, user, params, query } = call;
  const weekly = requireOwnWeekly(weeklyOf(world, { boxId: box.id, userId: user.id }), params.id);
  saveWeekly(world, [], [weekly]);
  if (query.booked === 'cancel') cancelWeeks(call, bookedBy(weekly, openBookings(call)));
  announce(call);
};

const addAwayRange = (call) => {
  const { world, user, body, now } = call;
  const boxes = world.members.filter(({ userId }) => userId === user.id).map(({ boxId }) => byId(world.boxes, boxId));
  requireNotOver(body, { now, timeZone: boxes[0]?.timeZone ?? 'UTC' });
  const { items, away } = showMine(call);
  const same = away.find(({ from, to }) => from === body.from && to === body.to);
  const range = same ?? { id: world.newId(), userId: user.id, ...body };
  if (!same) world.awayRanges.push(range);
  for (const box of boxes) {
    const inBox = items.filter(({ boxId }) => boxId === box.id);
    cancelWeeks({ ...call, box }, bookedWithin(inBox, range));
  }
  announce(call);
  return { ...range, cancelled: bookedWithin(items, range).length };
};

const removeAwayRange = (call) => {
  const { world, user, params } = call;
  world.awayRanges = world.awayRanges.filter(({ id, userId }) => id !== params.id || userId !== user.id);
  announce(call);
};

export default {
  'GET /weekly-bookings': { handle: showMine },
  'POST /classes/:id/weekly-booking': { access: member('classes', 'class'), body: weeklyInput, handle: start },
  'DELETE /weekly-bookings/:id': {
    access: member('weeklyBookings', 'weekly booking'),
    query: stopWeeklyInput,
    handle: stop,
  },
  'POST /me/away': { body: awayInput, handle: addAwayRange },
  'DELETE /me/away/:id': { handle: removeAwayRange },
};
