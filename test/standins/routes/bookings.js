import { byId } from '@kettlehour/rules/booking/decide';
import { withEffects, withoutEffects } from '@kettlehour/rules/booking/effects';
import { book, cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setAthleteStatus, setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { cancelInput, statusInput, switchInput, walkInInput } from '@kettlehour/rules/inputs/bookings';
import { member, staff } from '../access.js';
import { runChange } from '../bookingSteps.js';
import { detailOf } from './classes.js';
import { addWithoutAccount } from './people.js';

const answerOf = (guard, call, outcome, details) =>
  guard === member && outcome.answer.userId === call.user.id
    ? withEffects(outcome, outcome.answer, details)
    : outcome.answer;

const onClass = (guard, step, body) => ({
  access: guard('classes', 'class'),
  body,
  replayed: withoutEffects,
  handle: (call) => {
    const seat = { userId: call.params.userId ?? call.user.id, ...call.body, sessionId: call.params.id };
    const outcome = runChange(call, (state) => step(state, seat));
    return answerOf(guard, call, outcome);
  },
});

const onBooking = (guard, step, body) => ({
  access: guard('bookings', 'booking'),
  body,
  replayed: withoutEffects,
  handle: (call) => {
    const input = { ...call.body, bookingId: call.params.id, role: call.box.role };
    const outcome = runChange(call, (state) => step(state, input));
    const details = outcome.sessions.map(({ id }) => detailOf(call, id));
    return answerOf(guard, call, outcome, details);
  },
});

const walkIns = onClass(staff, walkIn, walkInInput);

const addWalkIn = (call) => {
  const { userId: id, guestName: name } = call.body;
  if (name && !byId(call.world.users, id)) addWithoutAccount(call, { id, name, guest: true });
  return walkIns.handle(call);
};

export default {
  'POST /classes/:id/bookings': onClass(member, book),
  'POST /classes/:id/walk-ins': { ...walkIns, handle: addWalkIn },
  'PUT /classes/:id/roster/:userId': { ...onClass(staff, setAthleteStatus, statusInput), keyed: true },
  'POST /bookings/:id/cancel': onBooking(member, cancel, cancelInput),
  'POST /bookings/:id/switch': onBooking(member, switchClass, switchInput),
  'POST /bookings/:id/check-in': onBooking(member, checkIn),
  'PUT /bookings/:id/status': { ...onBooking(staff, setStatus, statusInput), keyed: true },
};
