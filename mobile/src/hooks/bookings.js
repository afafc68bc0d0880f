import { isContested } from '@kettlehour/rules/classOffers';
import { hasStarted } from '@kettlehour/rules/classTimes';
import { isMembershipRefusal } from '@kettlehour/rules/memberships';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isUnanswered } from '../api/failures';
import { useFormats } from '../i18n/formats';
import { useWords } from '../i18n/words';
import { MY_BOOKING_SUBJECTS, patchClass } from '../services/liveUpdates';
import { watchBookingAction } from '../services/lostReplies';
import { toast } from '../stores/messages';
import { useOpenAt } from './place';
import { useConfirm } from './questions';
import { reportFailure, useOnline, useWrite } from './server';

/** What a member does with one class. `buttonFor(action)` gives the props of that action's button. */
export const useBookingActions = (session, timeZone) => {
  const t = useWords();
  const formats = useFormats();
  const queryClient = useQueryClient();
  const online = useOnline();
  const openAt = useOpenAt();
  const confirm = useConfirm(session.myBooking?.id, session.myBooking?.status, session.start);
  // By class, since a card moves on to another day's class.
  const [underWay, setUnderWay] = useState({});
  const pending = underWay[session.id] ?? null;
  const setPending = (action) => setUnderWay((all) => ({ ...all, [session.id]: action }));
  const { send } = useWrite((api, call) => call(api.bookings), { refreshes: MY_BOOKING_SUBJECTS });
  const time = formats.timeIn(session.start, timeZone);

  const showBooking = (sessionId, myBooking) =>
    patchClass(queryClient, sessionId, (shown) => ({ ...shown, myBooking }));

  const wayOut = ({ code }) => {
    if (code === 'class_full') return { title: t('schedule.joinWaitlist'), onPress: book };
    const seePlans = () => openAt({ boxId: session.boxId }, 'Memberships');
    return isMembershipRefusal(code) && { title: t('schedule.seePlans'), onPress: seePlans };
  };

  const attempt = async (action, call, onDone) => {
    setPending(action);
    const unlessLanded = watchBookingAction(queryClient, session.id, action);
    try {
      const booking = await send(call);
      showBooking(session.id, booking.status === 'cancelled' ? null : booking);
      onDone(booking);
    } catch (error) {
      const report = () => reportFailure(error, () => attempt(action, call, onDone));
      if (wayOut(error)) toast.failure(error.message, wayOut(error));
      else if (isUnanswered(error)) unlessLanded(report);
      else report();
    }
    setPending(null);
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
      () => {
        showBooking(old.id, null);
        toast.success(t('schedule.told.switched', { from: formats.timeIn(old.start, timeZone), to: time }));
      },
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
