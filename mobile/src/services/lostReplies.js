import { SUBJECTS } from '@kettlehour/rules/events';
import { toast, useMessages } from '../stores/messages';

const CLASS_SUBJECTS = [SUBJECTS.schedule, SUBJECTS.calendar, SUBJECTS.class];

/** What each booking action leaves as my status in the class. */
const STATUSES_AFTER = {
  book: ['booked', 'waitlisted'],
  switch: ['booked'],
  cancel: [undefined],
  checkIn: ['checked_in'],
};

/**
 * A write whose reply is lost may still have worked, which `isShownBy` sees in the rows of the next read of `subjects`.
 * Call this as it starts. It gives `unlessLanded(tellFailure)`, which keeps a failure up only until then.
 */
export const watchWrite = (queryClient, subjects, isShownBy) => {
  const cache = queryClient.getQueryCache();
  const showsOutcome = ({ state }) => isShownBy([state.data ?? []].flat());
  const reads = cache.getAll().filter((query) => subjects.includes(query.queryKey[0]) && !showsOutcome(query));

  return (tellFailure) => {
    if (reads.some(showsOutcome)) return;
    tellFailure();
    const shown = useMessages.getState().toast;
    const stop = cache.subscribe(() => {
      if (useMessages.getState().toast !== shown) stop();
      else if (reads.some(showsOutcome)) toast.hide();
    });
  };
};

export const watchBookingAction = (queryClient, sessionId, action) =>
  watchWrite(queryClient, CLASS_SUBJECTS, (classes) =>
    STATUSES_AFTER[action].includes(classes.find(({ id }) => id === sessionId)?.myBooking?.status),
  );
