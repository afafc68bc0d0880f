import { isContested } from '@kettlehour/rules/classOffers';
import { hasStarted } from '@kettlehour/rules/classTimes';
import { isMembershipRefusal } from '@kettlehour/rules/memberships';
import { dateIn } from '@kettlehour/rules/time';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isUnanswered } from '../api/failures';
import { useFormats } from '../i18n/formats';
import { useWords } from '../i18n/words';
import { awaitBookingAnswer } from '../services/bookingAnswers';
import { watchBookingAction } from '../services/lostReplies';
import { useServices } from '../services/ServicesContext';
import { toast } from '../stores/messages';
import { useOpenAt } from './place';
import { useConfirm } from './questions';
import { reportFailure, useOnline } from './server';

/** What a member does with one class. `buttonFor(action)` gives the props of that action's button. */
export const useBookingActions = (session, timeZone) => {
  const t = useWords();
  const formats = useFormats();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const online = useOnline();
  const openAt = useOpenAt();
  const confirm = useConfirm(session.myBooking?.id, session.myBooking?.status, session.start);
  // By class, since a card moves on to another day's class.
  const [underWay, setUnderWay] = useState({});
  const pending = underWay[session.id] ?? null;
  const setPending = (action) => setUnderWay((all) => ({ ...all, [session.id]: action }));
  const time = formats.timeIn(session.start, timeZone);

  const wayOut = ({ code }) => {
    if (code === 'class_full') return { title: t('schedule.joinWaitlist'), onPress: book };
    const seePlans = () => openAt({ boxId: session.boxId }, 'Memberships');
    return isMembershipRefusal(code) && { title: t('schedule.seePlans'), onPress: seePlans };
  };

  const attempt = async (action, call, onDone, leftId) => {
    setPending(action);
    const unlessLanded = watchBookingAction(queryClient, session.id, action);
    const answer = awaitBookingAnswer(queryClient, session.boxId, dateIn(session.start, timeZone));
    try {
      const booking = await call(api.bookings);
      // The cache tells its readers in a later task. The toast and the button go with them, so all is drawn at once.
      notifyManager.batch(() => {
        answer.show(booking, leftId);
        notifyManager.schedule(() => {
          onDone(booking);
          setPending(null);
        });
      });
    } catch (error) {
      answer.fail();
      setPending(null);
      const report = () => reportFailure(error, () => attempt(action, call, onDone, leftId));
      if (wayOut(error)) toast.failure(error.message, wayOut(error));
      else if (isUnanswered(error)) unlessLanded(report);
      else report();
    }
  };

  const book = () =>
    attempt(
      'book',
      (bookings) => bookings.book(session.id),
      ({ waitPos }) =>
        waitPos
          ? toast.info(t('schedule.told.waitlisted', { time, place: waitPos }))
          : toast.success(t('schedule.told.booked', { time })),
    );

  const switchFrom = (old) =>
    attempt(
      'switch',
      (bookings) => bookings.switchTo(old.myBooking.id, session.id, old.myBooking.status),
      () => toast.success(t('schedule.told.switched', { from: formats.timeIn(old.start, timeZone), to: time })),
      old.id,
    );

  const cancel = async () => {
    const words = `schedule.giveUp.${session.myBooking.status}`;
    const question = {
      title: t(`${words}.title`),
      message: t(`${words}.message`),
      yes: t(`${words}.action`),
      no: t('schedule.giveUp.keep'),
    };
    if (isContested(session) && !hasStarted(session, Date.now()) && !(await confirm(question))) return;
    await attempt(
      'cancel',
      (bookings) => bookings.cancel(session.myBooking.id, session.myBooking.status),
      () => toast.success(t(`${words}.told`, { time })),
    );
  };

  const checkIn = () =>
    attempt(
      'checkIn',
      (bookings) => bookings.checkIn(session.myBooking.id),
      () => toast.success(t('schedule.told.checkedIn')),
    );

  const buttonFor = (action) => ({ busy: pending === action, disabled: !online || pending !== null });

  return { book, switchFrom, cancel, checkIn, buttonFor };
};
