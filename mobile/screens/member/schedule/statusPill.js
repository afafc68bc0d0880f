import i18n from '../../../src/i18n';
import { bookingLook } from '../../common/classes/bookingLook';

/** The StatusPill props that say where I stand with a class; undefined while it can be booked. */
export const statusPillOf = (session, offers, now, formats) => {
  if (offers.book) return undefined;
  if (offers.opensOn) return { title: i18n.t('schedule.opens', { day: formats.dayMonth(offers.opensOn) }) };
  return (
    bookingLook(session, now) ?? { title: i18n.t(offers.isOver ? 'schedule.states.past' : 'schedule.states.started') }
  );
};
