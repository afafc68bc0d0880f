import { hasEnded } from '@kettlehour/rules/classTimes';
import i18n from '../../../src/i18n';

const LOOKS = {
  booked: { tone: 'highlight', icon: 'check' },
  waitlisted: { tone: 'waiting' },
  checked_in: { tone: 'positive', icon: 'check' },
  attended: { tone: 'positive', icon: 'check' },
  missed: { tone: 'danger' },
};

const ONCE_OVER = { booked: 'missed', checked_in: 'attended', absent: 'missed' };

/** The StatusPill props for my booking in a class; undefined when I have none. */
export const bookingLook = (session, now) => {
  const { status, waitPos } = session.myBooking ?? {};
  const state = status === 'absent' || hasEnded(session, now) ? ONCE_OVER[status] : status;
  return LOOKS[state] && { ...LOOKS[state], title: i18n.t(`schedule.states.${state}`, { place: waitPos }) };
};
