import { dateIn, epochMs, monthOf } from '@kettlehour/rules/time';

const byStart = (one, other) => epochMs(one.start) - epochMs(other.start);

/** Puts a class that I have just booked into the saved calendar, so it is there even if the signal drops now. */
export const addToCalendar = (queryClient, session) => {
  const box = queryClient.getQueryData(['me']).boxes.find(({ id }) => id === session.boxId);
  if (!box) return;
  for (const list of [monthOf(dateIn(session.start, box.timeZone)), 'upcoming']) {
    queryClient.setQueryData(
      ['calendar', list],
      (saved) => saved && [...saved.filter(({ id }) => id !== session.id), session].sort(byStart),
    );
  }
};
