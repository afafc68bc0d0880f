import { isMembershipRefusal } from '@kettlehour/rules/memberships';
import { isStaff } from '@kettlehour/rules/roles';
import { dateIn } from '@kettlehour/rules/time';
import { useMe } from '../../../src/hooks/me';
import { useMarkRead } from '../../../src/hooks/notifications';
import { useOpenAt } from '../../../src/hooks/place';

// A destination is [screen, params, mode]. A tab needs the mode that has it.
const theClass = ({ data, count }) => (count > 1 ? ['Upcoming'] : ['ClassDetail', { sessionId: data.sessionId }]);
const thatDay = ({ data }, box) => ['Schedule', { date: dateIn(data.start, box.timeZone) }, 'member'];
const firstDay = ({ data }) => ['Schedule', { date: data.from }, 'member'];
const memberships = () => ['Memberships'];
const calendar = () => ['Calendar', undefined, 'member'];
const itsCause = ({ data }) => (isMembershipRefusal(data.code) ? memberships() : calendar());
const community = (tab) => () => ['Community', { tab }, 'member'];
const forAdmin = (screen) => (_notice, box) => box.role === 'admin' && [screen, undefined, 'coach'];
const myClasses = (_notice, box) => isStaff(box.role) && ['CoachClasses', undefined, 'coach'];
const theBoard = ({ data }) => ['Leaderboard', { sessionId: data.sessionId }];

const SUBJECTS = {
  waitlist_promoted: { icon: 'account-arrow-up-outline', tone: 'positive', opens: theClass },
  class_reminder: { icon: 'alarm', tone: 'highlight', opens: theClass },
  class_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', opens: thatDay },
  class_moved: { icon: 'calendar-clock-outline', tone: 'waiting', opens: theClass },
  class_type_changed: { icon: 'swap-horizontal', tone: 'waiting', opens: theClass },
  class_coach_changed: { icon: 'whistle-outline', tone: 'highlight', opens: theClass },
  booking_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', opens: thatDay },
  weekly_refused: { icon: 'repeat', tone: 'waiting', opens: itsCause },
  weekly_waitlisted: { icon: 'repeat', tone: 'waiting', opens: theClass },
  weekly_booked: { icon: 'repeat', tone: 'positive', opens: theClass },
  weekly_ending: { icon: 'repeat-off', tone: 'waiting', opens: calendar },
  weekly_stopped: { icon: 'repeat-off', tone: 'danger', opens: calendar },
  weekly_lapsed: { icon: 'repeat-off', tone: 'waiting', opens: calendar },
  weekly_resumed: { icon: 'repeat', tone: 'positive', opens: calendar },
  coaching_assigned: { icon: 'whistle-outline', tone: 'highlight', opens: myClasses },
  coaching_unassigned: { icon: 'whistle-outline', tone: 'inkSoft', opens: myClasses },
  coaching_changed: { icon: 'calendar-clock-outline', tone: 'waiting', opens: myClasses },
  coaching_cancelled: { icon: 'calendar-remove-outline', tone: 'danger', opens: myClasses },
  classes_reassigned: { icon: 'whistle-outline', tone: 'waiting', opens: myClasses },
  announcement: { icon: 'bullhorn-outline', tone: 'highlight', opens: () => ['Inbox'] },
  closure: { icon: 'door-closed', tone: 'danger', opens: firstDay },
  reopened: { icon: 'door-open', tone: 'positive', opens: firstDay },
  membership_requested: { icon: 'card-account-details-outline', opens: forAdmin('AdminRequests') },
  membership_activated: { icon: 'card-account-details-outline', tone: 'positive', opens: memberships },
  membership_declined: { icon: 'card-account-details-outline', tone: 'danger', opens: memberships },
  membership_adjusted: { icon: 'card-account-details-outline', tone: 'highlight', opens: memberships },
  membership_cut: { icon: 'card-account-details-outline', tone: 'waiting', opens: memberships },
  membership_ended: { icon: 'card-account-details-outline', tone: 'danger', opens: memberships },
  membership_paused: { icon: 'pause', tone: 'highlight', opens: memberships },
  membership_resumed: { icon: 'play-outline', tone: 'positive', opens: memberships },
  renewal_undone: { icon: 'undo', tone: 'waiting', opens: memberships },
  trial_ending: { icon: 'clock-alert-outline', tone: 'waiting', opens: memberships },
  unused_drop_in: { icon: 'ticket-outline', tone: 'highlight', opens: memberships },
  renewal: { icon: 'autorenew', tone: 'waiting', opens: memberships },
  records_merged: { icon: 'call-merge', tone: 'positive', opens: memberships },
  box_handed_over: { icon: 'shield-crown-outline', opens: forAdmin('AdminHome') },
  removed_from_box: { icon: 'account-remove-outline', tone: 'danger' },
  box_closed: { icon: 'door-closed-lock', tone: 'inkSoft' },
  flagged: { icon: 'flag-outline', tone: 'danger', opens: forAdmin('AdminFlags') },
  photo_removed: { icon: 'image-off-outline', tone: 'danger', opens: () => ['Profile'] },
  card_removed: { icon: 'card-remove-outline', tone: 'danger' },
  review_removed: { icon: 'star-off-outline', tone: 'danger', opens: theClass },
  cheer: { icon: 'hand-clap', opens: community('feed') },
  podium: { icon: 'podium', opens: theBoard },
  champion: { icon: 'crown-outline', opens: community('month') },
};

/** A server that is newer than the app may send a kind that is not listed. */
export const subjectOf = ({ kind }) => SUBJECTS[kind] ?? { icon: 'bell-outline' };

/** Marks a notification read and opens what it is about, in its own box. */
export const useOpenNotification = () => {
  const { boxes } = useMe();
  const { readOne } = useMarkRead();
  const openAt = useOpenAt();
  return (notice) => {
    // A reminder that the phone fired by itself has no inbox row to mark.
    if (notice.read === false) readOne(notice.id);
    const box = boxes.find(({ id }) => id === notice.boxId);
    const [screen, params, mode] = (box && subjectOf(notice).opens?.(notice, box)) || [];
    if (screen) openAt({ boxId: box.id, ...(mode && { mode }) }, screen, params);
  };
};
