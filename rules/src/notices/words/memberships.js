import { spanPhrase, wordPhrase } from '../../phrases.js';
import { REMIND_AT_DAYS } from '../../renewals.js';
import { classCountText } from '../../words.js';
import { sentences } from './phrases.js';

const describeBalance = (classesLeft) => `${classesLeft === 0 ? 'no classes' : classCountText(classesLeft)} left`;

const describeRenewal = ({ planName, end, daysLeft, classesLeft }, { formats }) => {
  if (daysLeft != null && daysLeft <= REMIND_AT_DAYS) return `${planName} ends on ${formats.shortDay(end)}.`;
  return `${planName} has ${describeBalance(classesLeft)}.`;
};

const describeActivation = ({ planName, start, end }, { formats }) =>
  `${planName} is valid from ${formats.dayMonth(start)}${end ? ` to ${formats.date(end)}` : ''}.`;

const describeAdjustment = ({ classesLeft, renewalStart, note, ...period }, { formats }) =>
  sentences(
    describeActivation(period, { formats }),
    classesLeft != null && `It has ${describeBalance(classesLeft)}.`,
    renewalStart && `Your renewal now starts on ${formats.dayMonth(renewalStart)}.`,
    note && `Reason: ${note}`,
  );

const describePause =
  (state) =>
  ({ planName, pause, end, renewalStart, note }, { formats }) =>
    sentences(
      `${planName} is ${state} ${wordPhrase(spanPhrase(pause), formats)}.`,
      end && `It now ends on ${formats.date(end)}.`,
      renewalStart && `Your renewal now starts on ${formats.dayMonth(renewalStart)}.`,
      note && `Reason: ${note}`,
    );

export const MEMBERSHIP_WORDS = {
  membership_requested: {
    title: () => 'Membership request',
    body: ({ planName }, { personName }) => `${personName} asked for ${planName}.`,
  },
  membership_activated: { title: () => 'Membership activated', body: describeActivation },
  membership_declined: {
    title: () => 'Request declined',
    body: ({ planName }) => `Your request for ${planName} was declined. The front desk can tell you more.`,
  },
  membership_adjusted: { title: () => 'Membership changed', body: describeAdjustment },
  membership_cut: {
    title: () => 'Membership reduced',
    body: describeAdjustment,
    next: 'The front desk can tell you more.',
  },
  membership_ended: {
    title: () => 'Membership ended',
    body: ({ planName }) => `The box has ended your ${planName}.`,
    next: 'The front desk can tell you more.',
  },
  renewal_undone: {
    title: () => 'Renewal undone',
    body: ({ planName }) => `The renewal of your ${planName} was taken back. The front desk can tell you more.`,
  },
  membership_paused: {
    title: () => 'Membership paused',
    body: describePause('paused'),
    next: 'If you are back sooner, the front desk can end the pause.',
  },
  membership_resumed: {
    title: () => 'Pause ended',
    body: describePause('no longer paused'),
    next: 'Open the schedule in the app to book your classes.',
  },
  unused_drop_in: { title: ({ planName }) => planName, body: ({ classesLeft }) => `${describeBalance(classesLeft)}.` },
  renewal: {
    title: () => 'Time to renew',
    body: describeRenewal,
    next: 'Re-enroll under Memberships in the app, then pay at the front desk.',
  },
  trial_ending: {
    title: () => 'Time to choose a plan',
    body: describeRenewal,
    next: 'Request a plan under Memberships in the app, then pay at the front desk.',
  },
};
