import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { mondayOf, monthOf } from '@kettlehour/rules/time';
import { noteFaceChange, takeOldFaces } from './faces';
import { patchQuery } from './refresh';

const isOnlyAttendance = (session, counts) =>
  session.attendedCount !== counts.attendedCount &&
  session.spotsLeft === counts.spotsLeft &&
  session.waitlistCount === counts.waitlistCount;

/**
 * Writes a class's new counts into the lists that hold it, so that a rush does not make every phone in the box fetch
 * the week again. Gives the keys of those that need a read even so.
 */
export const applyAvailability = (queryClient, { boxId, sessionId, date, ...counts }) => {
  const lists = [
    queryKeys.scheduleWeek(boxId, mondayOf(date)),
    queryKeys.calendarMonth(monthOf(date)),
    queryKeys.upcoming(),
  ];
  const toRead = [];
  for (const queryKey of lists) {
    const { data, dataUpdatedAt: updatedAt, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
    const isSchedule = queryKey[0] === SUBJECTS.schedule;
    const session = data?.find(({ id }) => id === sessionId);
    // An answer on its way may hold the older counts.
    if (fetchStatus === 'fetching' && (isSchedule || session)) toRead.push(queryKey);
    if (!session || session.version >= counts.version) continue;

    // The rest of the list is no newer for the patch, and nor is the rest of the class.
    const { readVersion = session.version } = session;
    const patched = data.map((each) => (each === session ? { ...session, ...counts, readVersion } : each));
    patchQuery(queryClient, queryKey, patched, { updatedAt });
    // My place in the line may have changed.
    if (session.myBooking?.status === 'waitlisted' && !isOnlyAttendance(session, counts)) toRead.push(queryKey);
    if (!isSchedule) continue;
    noteFaceChange(queryClient, session, counts);
    toRead.push(...takeOldFaces(queryClient, boxId, date));
  }
  return toRead;
};
