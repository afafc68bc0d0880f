import { offersFor } from '@kettlehour/rules/classOffers';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { dateIn, mondayOf } from '@kettlehour/rules/time';

// Events name nobody, so a class's faces fall behind its counts. Only a card that offers a switch shows them.

const MOST_FACES = 3;

const behindByClient = new WeakMap();

const headcountOf = ({ capacity, spotsLeft, waitlistCount }) => capacity - spotsLeft + waitlistCount;

/** Call this as a class on the schedule gets new `counts`. Its faces are those of the first to book. */
export const noteFaceChange = (queryClient, session, counts) => {
  const growth = headcountOf(counts) - headcountOf(session);
  if (growth === 0 || (growth > 0 && session.faces.length === MOST_FACES)) return;
  behindByClient.set(queryClient, (behindByClient.get(queryClient) ?? new Set()).add(session.id));
};

/** The key of the week round `date`, if it now shows faces that have fallen behind. It is given once, for a read. */
export const takeOldFaces = (queryClient, boxId, date) => {
  const queryKey = queryKeys.scheduleWeek(boxId, mondayOf(date));
  const behind = behindByClient.get(queryClient);
  const box = queryClient.getQueryData(queryKeys.me())?.boxes.find(({ id }) => id === boxId);
  const week = queryClient.getQueryData(queryKey);
  if (!behind || !box || !week) return [];

  const dateOf = ({ start }) => dateIn(start, box.timeZone);
  const offersSwitch = (session) => {
    const sameDay = week.filter((other) => other.myBooking && dateOf(other) === dateOf(session));
    return offersFor(session, { sameDay, box, now: Date.now() }).switchFrom.length > 0;
  };
  const shown = week.filter((session) => behind.has(session.id) && offersSwitch(session));
  for (const { id } of shown) behind.delete(id);
  return shown.length > 0 ? [queryKey] : [];
};
