import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { isStaff, ROLES } from '@kettlehour/rules/roles';
import { useDraftEdits } from '../stores/coaching';
import { discardWrite, isStaffWrite, useOutbox } from '../stores/outbox';

// These list what may stay, so a subject that is added later is erased until it is named here.
const OWN_SUBJECTS = [
  SUBJECTS.calendar,
  SUBJECTS.calendarLink,
  SUBJECTS.me,
  SUBJECTS.notificationPrefs,
  SUBJECTS.progress,
  SUBJECTS.pushPermission,
  SUBJECTS.streak,
  SUBJECTS.timerSessions,
  SUBJECTS.weekly,
];
const MEMBER_SUBJECTS = [
  ...OWN_SUBJECTS,
  SUBJECTS.boxInfo,
  SUBJECTS.class,
  SUBJECTS.closures,
  SUBJECTS.feed,
  SUBJECTS.leaderboard,
  SUBJECTS.month,
  SUBJECTS.reviews,
  SUBJECTS.schedule,
];

const boxOfClass = (queryClient, sessionId) => queryClient.getQueryData(queryKeys.class(sessionId))?.boxId;

/** A read stays only if its subject may, or if it is plainly about another box. */
const eraseReads = (queryClient, boxId, boxes) => {
  const otherIds = boxes.map(({ id }) => id).filter((id) => id !== boxId);
  const subjects = otherIds.length < boxes.length ? MEMBER_SUBJECTS : OWN_SUBJECTS;
  const isElsewhere = (part) => otherIds.includes(boxOfClass(queryClient, part) ?? part);
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !subjects.includes(queryKey[0]) && !queryKey.some(isElsewhere),
  });
};

const eraseStaffWork = (queryClient, boxes) => {
  const staffIds = boxes.filter(({ role }) => isStaff(role)).map(({ id }) => id);
  const isLost = ({ boxId, session, sessionId }) => {
    const id = boxId ?? session?.boxId ?? boxOfClass(queryClient, sessionId);
    return id ? !staffIds.includes(id) : staffIds.length === 0;
  };
  const edits = Object.entries(useDraftEdits.getState().edits);
  const keptEdits = edits.filter(([, draft]) => !isLost(draft));
  if (keptEdits.length < edits.length) useDraftEdits.setState({ edits: Object.fromEntries(keptEdits) });

  const writes = useOutbox.getState().entries.filter((entry) => isStaffWrite(entry) && isLost(entry.data));
  for (const { id } of writes) discardWrite(id);
  return edits.length - keptEdits.length + writes.filter(({ state }) => state !== 'sent').length;
};

/**
 * Erases, from memory and the device, what someone who now has these `boxes` may no longer see. Call it before they are
 * cached. Gives the boxes `lost` or with a lesser role, as they were, and how many `unsent` changes went.
 */
export const eraseLostAccess = (queryClient, boxes) => {
  const rankIn = (boxId) => ROLES.indexOf(boxes.find(({ id }) => id === boxId)?.role);
  const before = queryClient.getQueryData(queryKeys.me())?.boxes ?? [];
  const lost = before.filter(({ id, role }) => rankIn(id) < ROLES.indexOf(role));
  // Also with nothing lost: a role can go while its holder is signed out, and the outbox outlives the cache.
  const unsent = eraseStaffWork(queryClient, boxes);
  for (const { id } of lost) eraseReads(queryClient, id, boxes);
  return { lost, unsent };
};
