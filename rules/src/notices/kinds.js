export const TOGGLES = ['classReminder', 'waitlist', 'renewal', 'community', 'announcements'];

/**
 * A kind with no `toggle` is always told. `mail` is 'always', 'noDevice' where a phone can say it instead, or 'ifAsked'
 * by the sender. Mail is `urgent` when it changes whether or when to come, and then passes the rest.
 */
export const NOTICE_KINDS = {
  waitlist_promoted: { toggle: 'waitlist', mail: 'always', urgent: true },
  class_reminder: { toggle: 'classReminder', mail: 'noDevice' },
  class_cancelled: { mail: 'always', urgent: true },
  class_moved: { mail: 'always', urgent: true },
  class_type_changed: { mail: 'always' },
  class_coach_changed: {},
  booking_cancelled: { mail: 'always', urgent: true },
  coaching_assigned: { mail: 'always', urgent: true },
  coaching_unassigned: { mail: 'always', urgent: true },
  coaching_changed: { mail: 'always', urgent: true },
  coaching_cancelled: { mail: 'always', urgent: true },
  classes_reassigned: {},
  announcement: { toggle: 'announcements', mail: 'ifAsked' },
  closure: { mail: 'always', urgent: true },
  reopened: { mail: 'always', urgent: true },
  membership_requested: {},
  membership_activated: {},
  membership_declined: {},
  membership_adjusted: {},
  membership_cut: { mail: 'always' },
  membership_ended: { mail: 'always' },
  membership_paused: { mail: 'always' },
  membership_resumed: { mail: 'always' },
  renewal_undone: {},
  unused_drop_in: { toggle: 'renewal' },
  renewal: { toggle: 'renewal', mail: 'always' },
  trial_ending: { toggle: 'renewal', mail: 'always' },
  box_handed_over: {},
  removed_from_box: { mail: 'always', urgent: true },
  box_closed: { mail: 'always', urgent: true },
  cheer: { toggle: 'community' },
  podium: { toggle: 'community' },
  champion: { toggle: 'community' },
};
