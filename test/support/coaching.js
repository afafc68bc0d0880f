import { randomUUID } from 'node:crypto';
import { at } from './classes.js';

/** A draft entry with this time typed, or with none left if it is null. */
export const typedTime = (athlete, scoreSec, time = '05:00') => ({
  userId: athlete.id,
  values: scoreSec && { scoreSec, rounds: '', reps: '', capped: false, rx: true },
  editedAt: at(time),
});

export const saveDraft = (coach, session, ...entries) =>
  coach.put(`/classes/${session.id}/draft`, { data: { entries } });

/** The times in a coach's draft, in the order of `athletes`. */
export const draftedTimes = async (coach, session, athletes) => {
  const { entries } = (await coach.get(`/classes/${session.id}/draft`)).data;
  return athletes.map(({ id }) => entries.find(({ userId }) => userId === id)?.values?.scoreSec ?? null);
};

export const writeNote = ({ box }, author, athlete, text, id = randomUUID()) =>
  author.put(`/boxes/${box.id}/notes/${id}`, { athleteId: athlete.id, text });

export const readRoster = async ({ admin }, session) => (await admin.get(`/classes/${session.id}/roster`)).items;

export const readAthlete = ({ box, admin }, athlete) => admin.get(`/boxes/${box.id}/athletes/${athlete.id}`);
