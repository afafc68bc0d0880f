import { runChange, stateOf } from '../../../test/standins/bookingSteps.js';
import { createWorld } from '../../../test/standins/world.js';
import { at } from '../../../test/support/classes.js';
import { decide } from '../../src/booking/decide.js';
import { book } from '../../src/booking/member.js';
import { withWaitPositions } from '../../src/booking/views.js';

/** One box in memory, on which steps of the booking rules run. People go by their names. */
export const createDesk = (boxFields) => {
  const world = createWorld();
  const box = { id: 'box', name: 'Forge', timeZone: 'UTC', bookingWindowDays: null, ...boxFields };
  world.boxes.push(box);
  const add = (table, row) => world[table][world[table].push({ id: world.newId(), boxId: box.id, ...row }) - 1];

  const desk = {
    world,
    now: at('05:00'),
    addClass: (start, fields) =>
      add('classes', { type: 'WOD', start, durationMin: 60, capacity: 16, version: 0, ...fields }),
    addMembership: (userId, fields) => {
      if (!world.users.some(({ id }) => id === userId)) {
        add('users', { id: userId, name: userId });
        add('members', { userId, role: 'member' });
      }
      return add('memberships', {
        userId,
        status: 'active',
        start: '2027-01-01',
        end: null,
        classesLeft: null,
        ...fields,
      });
    },
    run: (actorId, step, input) =>
      runChange({ world, box, user: { id: actorId }, now: desk.now }, (state) => step(state, input)),
    preview: (step, input) =>
      decide(stateOf({ world, box, user: {}, now: desk.now }), (state) => step(state, input)).answer,
    book: (userId, session) => desk.run(userId, book, { sessionId: session.id, userId }).answer,
    withWaitPositions: (session) =>
      withWaitPositions(
        session,
        world.bookings.filter(({ sessionId }) => sessionId === session.id),
        desk.now,
      ).map(({ userId, status, waitPos }) => [userId, status, waitPos].filter(Boolean).join(' ')),
  };
  return desk;
};
