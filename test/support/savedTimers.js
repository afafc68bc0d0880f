import { randomUUID } from 'node:crypto';

export const BIKE_SPRINTS = {
  title: 'Bike sprints',
  description: 'All out on the bike',
  mode: 'intervals',
  config: { leadIn: 10, work: 30, rest: 90, rounds: 6, cap: null },
};

export const saveTimer = (person, timer = BIKE_SPRINTS, id = randomUUID()) => person.put(`/saved-timers/${id}`, timer);
