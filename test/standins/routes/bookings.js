import { byId } from '@kettlehour/rules/booking/decide';
import { book, cancel, checkIn, switchClass } from '@kettlehour/rules/booking/member';
import { setAthleteStatus, setStatus, walkIn } from '@kettlehour/rules/booking/staff';
import { cancelInput, statusInput, switchInput, walkInInput } from '@kettlehour/rules/inputs/bookings';
import { member, staff } from '../access.js';
import { runChange } from '../bookingSteps.js';
import { addWithoutAccount } from './people.js';

const onClass = (guard, step, body) => ({
  access: guard('classes', 'class'),
  body,
  handle: (call) =>
    runChange(call, (state) =>
      step(state, { userId: call.params.userId ?? call.user.id, ...call.body, sessionId: call.params.id }),
    ).answer,
});

const onBooking = (guard, step, body) => ({
  access: guard('bookings', 'booking'),
  body,
  handle: (call) =>
    runChange(call, (state) => step(state, { ...call.body, bookingId: call.params.id, role: call.box.role })).answer,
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
