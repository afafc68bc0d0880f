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
 * A booking action whose reply is lost may still have worked, which the next read shows. Call this as it starts.
 * It gives `unlessLanded(showToast)`, which keeps a failure up only while no read has shown that.
 */
export const watchBookingAction = (queryClient, sessionId, action) => {
  const cache = queryClient.getQueryCache();
  const showsOutcome = ({ state }) => {
    const session = [state.data].flat().find((listed) => listed?.id === sessionId);
    return STATUSES_AFTER[action].includes(session?.myBooking?.status);
  };
  const reads = cache.getAll().filter((query) => CLASS_SUBJECTS.includes(query.queryKey[0]) && !showsOutcome(query));

  return (showToast) => {
    if (reads.some(showsOutcome)) return;
    showToast();
    const shown = useMessages.getState().toast;
    const stop = cache.subscribe(() => {
      if (useMessages.getState().toast !== shown) stop();
      else if (reads.some(showsOutcome)) toast.hide();
    });
  };
};
