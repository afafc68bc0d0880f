import { ruleRefusal } from './refusal.js';

const quota = (most, words, code = 'quota_reached') => ({ most, code, message: words(most.toLocaleString('en')) });

const ownLog = (most, things) =>
  quota(most, (n) => `You can keep ${n} ${things}. Delete one to add another`, 'log_full');

/** Whatever one account or box can add to and is read whole. Each is far above real use. */
export const QUOTAS = {
  boxes: quota(100, (n) => `You can belong to ${n} boxes. Leave one to add another`),
  members: quota(20_000, (n) => `This box has ${n} people, which is the most it can have. Ask its admin to make room`),
  dailyClasses: quota(500, (n) => `A box can have ${n} classes on one day`),
  weeklyClasses: quota(3500, (n) => `A box can repeat ${n} classes a week. End a series to add another`),
  upcomingClasses: quota(40_000, (n) => `A box can have ${n} upcoming classes. Delete some to add more`),
  upcomingBookings: quota(300, (n) => `One person can have ${n} upcoming bookings in a box`),
  closures: quota(500, (n) => `A box can have ${n} closures in the past year and ahead. Reopen one to add another`),
  weeklyBookings: quota(50, (n) => `You can have ${n} weekly classes in a box. Stop one to add another`),
  awayRanges: quota(50, (n) => `You can plan ${n} times away. Take one back to add another`),
  waitlist: quota(1000, (n) => `The waitlist is full, with ${n} people`),
  plans: quota(500, (n) => `A box can have ${n} plans. Edit or delete one instead`),
  requests: quota(20, (n) => `You have ${n} requests waiting. Withdraw one to send another`),
  memberships: quota(5000, (n) => `One person can have ${n} memberships in a box. Extend one instead`),
  pauses: quota(50, (n) => `A membership can have ${n} pauses. Change its last day instead`),
  notes: quota(500, (n) => `An athlete can have ${n} notes. Delete one to add another`),
  flags: quota(50, (n) => `You have ${n} reports waiting for this box's admins. Ask them to look at those first`),
  blockedPeople: quota(500, (n) => `You can block ${n} people. Unblock one in Settings to block another`),
  timerSessions: ownLog(20_000, 'timer sessions'),
  savedTimers: ownLog(100, 'timers'),
  movements: ownLog(300, 'movements of your own'),
  logbookEntries: quota(50_000, (n) => `You can keep ${n} entries. Delete some to add more`, 'log_full'),
  logbookImports: quota(200, (n) => `You can keep ${n} imports. Undo one to add another`, 'log_full'),
  bodyMetrics: ownLog(10_000, 'body readings'),
};

/** Refuses a change that would bring the count to `total`. */
export const checkQuota = (name, total) => {
  const { most, code, message } = QUOTAS[name];
  if (total > most) throw ruleRefusal(code, message);
};
