import { byId } from '@kettlehour/rules/booking/decide';
import { SUBJECTS } from '@kettlehour/rules/events';
import { changesAbsence, reviewAbsences } from '@kettlehour/rules/weekly/absences';
import { afterSeriesEdit, lastPeriod, seriesEditOf } from '@kettlehour/rules/weekly/periods';

export const byStart = (a, b) => a.start.localeCompare(b.start);

export const weeklyWhere = (world, matches) =>
  world.weeklyBookings
    .filter(matches)
    .map((weekly) => ({ ...weekly, series: byId(world.series, lastPeriod(weekly).seriesId) }));

export const weeklyOf = (world, { boxId, userId }) =>
  weeklyWhere(world, (weekly) => weekly.boxId === boxId && weekly.userId === userId);

export const saveWeekly = (world, saved, deleted = []) => {
  const rows = new Map([...world.weeklyBookings, ...saved].map((weekly) => [weekly.id, weekly]));
  world.weeklyBookings = [...rows.values()].filter(({ id }) => !byId(deleted, id));
};

export const bookingsWithSlots = (world, userId, ...statuses) =>
  world.bookings
    .filter((booking) => booking.userId === userId && statuses.includes(booking.status))
    .map((booking) => ({ ...byId(world.classes, booking.sessionId), ...booking }))
    .sort(byStart);

export const followAbsences = (world, { boxId, changes }) => {
  for (const { userId, bookingId } of changes.filter(changesAbsence)) {
    const seats = bookingsWithSlots(world, userId, 'booked', 'checked_in', 'absent');
    const here = seats.filter((seat) => seat.boxId === boxId);
    const { changed } = reviewAbsences(weeklyOf(world, { boxId, userId }), here, bookingId);
    saveWeekly(world, changed);
  }
};

export const followSeries = (world, plan) => {
  const edit = seriesEditOf(plan);
  if (!edit.seriesId) return;
  world.seriesEdits.push(edit);
  world.weeklyBookings = world.weeklyBookings.map((weekly) => afterSeriesEdit(weekly, edit));
  for (const { userId } of world.weeklyBookings) world.changed({ user: userId }, SUBJECTS.weekly);
};
