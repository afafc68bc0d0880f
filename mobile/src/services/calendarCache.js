import { queryKeys } from '@kettlehour/rules/queryKeys';
import { dateIn, epochMs, monthOf } from '@kettlehour/rules/time';

const byStart = (one, other) => epochMs(one.start) - epochMs(other.start);

/** Puts a class that I have just booked into the saved calendar, so it is there even if the signal drops now. */
export const addToCalendar = (queryClient, session) => {
  const box = queryClient.getQueryData(queryKeys.me()).boxes.find(({ id }) => id === session.boxId);
  if (!box) return;
  for (const queryKey of [
    queryKeys.calendarMonth(monthOf(dateIn(session.start, box.timeZone))),
    queryKeys.upcoming(),
  ]) {
    queryClient.setQueryData(
      queryKey,
      (saved) => saved && [...saved.filter(({ id }) => id !== session.id), session].sort(byStart),
    );
  }
};
