import { formatScore } from '@kettlehour/rules/scores';
import { MONDAY } from './classes.js';
import { logResult } from './community.js';

export const SQUAT = {
  title: 'Back Squat',
  description: 'Rest two minutes between sets',
  format: 'strength',
  scoreType: 'load',
  bands: null,
  capSec: null,
};

const read = ({ box }, person, name, query) => person.get(`/boxes/${box.id}/${name}?${new URLSearchParams(query)}`);

export const setDivision = ({ box }, person, division) => person.patch(`/boxes/${box.id}/me`, { division });

/** `person` walks into a class that has started, and logs `score`. Gives their booking. */
export const train = async ({ admin }, person, session, score) => {
  const booking = await admin.post(`/classes/${session.id}/walk-ins`, { userId: person.id, status: 'checked_in' });
  await logResult(person, session, score);
  return booking;
};

export const readDayBoards = (gym, person, query) => read(gym, person, 'day-boards', { date: MONDAY, ...query });

export const readDayBoard = (gym, person, query) => read(gym, person, 'day-board', { date: MONDAY, ...query });

/** A day's board, as "1 Ann 5:00". */
export const dayLines = async (gym, person, query) =>
  (await readDayBoard(gym, person, query)).items.map((row) => `${row.rank} ${row.athlete.name} ${formatScore(row)}`);

export const readRecords = (gym, query) => read(gym, gym.admin, 'records', query);

/** The box's records, as "Fran Ann 3:20". */
export const recordLines = async (gym, query) =>
  (await readRecords(gym, query)).items.map(
    ({ movement, athlete, score }) => `${movement.name} ${athlete.name} ${formatScore(score)}`,
  );
