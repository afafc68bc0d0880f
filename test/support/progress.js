import { randomUUID } from 'node:crypto';

export const SLED_PUSH = { name: 'Sled Push', category: 'conditioning', kinds: ['max_weight', 'time'] };
export const LIFT = { kind: '1rm', value: 100, unit: 'kg', date: '2027-03-01' };
export const WAIST = { kind: 'other', label: 'Waist', value: 80, unit: 'cm', date: '2027-03-01' };

export const findMovement = async (person, name = 'Back Squat') =>
  (await person.get('/movements')).items.find((movement) => movement.name === name);

export const addMovement = (person, fields) => person.put(`/movements/${randomUUID()}`, { ...SLED_PUSH, ...fields });

/** A Back Squat 1RM unless `fields` say otherwise. An entry's own fields, with its id, edit it. */
export const logEntry = async (person, { id = randomUUID(), movementId, ...fields } = {}) =>
  person.put(`/pr-entries/${id}`, { ...LIFT, movementId: movementId ?? (await findMovement(person)).id, ...fields });

export const logReading = (person, { id = randomUUID(), ...fields } = {}) =>
  person.put(`/body-metrics/${id}`, { ...WAIST, ...fields });
