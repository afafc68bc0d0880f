export const TOGGLES = ['classReminder', 'waitlist', 'renewal', 'community'];

/** A kind with no `toggle` is always told. `mail` is 'always', or 'noDevice' where a phone can say it instead. */
export const NOTICE_KINDS = {
  waitlist_promoted: { toggle: 'waitlist', mail: 'always' },
  class_reminder: { toggle: 'classReminder', mail: 'noDevice' },
  class_cancelled: { mail: 'always' },
  class_moved: { mail: 'always' },
  class_coach_changed: {},
  booking_cancelled: { mail: 'always' },
  classes_reassigned: {},
  membership_requested: {},
  membership_activated: {},
  membership_declined: {},
  membership_adjusted: {},
  membership_cut: { mail: 'always' },
  membership_ended: { mail: 'always' },
  unused_drop_in: { toggle: 'renewal' },
  renewal: { toggle: 'renewal', mail: 'always' },
  box_handed_over: {},
  removed_from_box: { mail: 'always' },
  box_closed: { mail: 'always' },
  cheer: { toggle: 'community' },
  podium: { toggle: 'community' },
  champion: { toggle: 'community' },
};
