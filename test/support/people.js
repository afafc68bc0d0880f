import { randomUUID } from 'node:crypto';
import { findMyBox, insertBox, insertMember } from '../../backend/database/queries/boxes.js';
import { insertUser } from '../../backend/database/queries/users.js';
import { digest, hashSecret, newJoinCode, newToken } from '../../backend/secrets.js';
import { createClient } from './client.js';

export const PASSWORD = 'chalk and barbells';
const passwordHash = await hashSecret(PASSWORD);

/** A token that outlasts any move of the clock. */
export const lastingToken = async (db, userId) => {
  const token = newToken();
  await db.run`
    WITH login AS (INSERT INTO logins (user_id, expires_at) VALUES (${userId}, '2300-01-01') RETURNING *)
    INSERT INTO login_tokens (token_hash, refresh_hash, login_id, generation, token_expires_at)
    SELECT ${digest(token)}, ${digest(newToken())}, id, 0, expires_at FROM login`;
  return token;
};

/** People and boxes written straight to the database, which spares each one a password hash. */
export const peopleHelpers = ({ db, clock, url }) => {
  const signUp = async (name = 'Sam Okafor', email = `${randomUUID()}@example.com`) => {
    const user = await insertUser(db, { name, email, passwordHash, emailProved: true, createdAt: clock.now() });
    const token = await lastingToken(db, user.id);
    return { ...user, password: PASSWORD, token, ...createClient(url, token) };
  };

  const join = (box, person, fields) =>
    insertMember(db, { boxId: box.id, userId: person.id, joinedAt: clock.now(), ...fields });

  const createBox = async (admin, fields) => {
    const defaults = { name: 'Forge Fitness', timeZone: 'UTC', joinCode: newJoinCode(), createdAt: clock.now() };
    const box = await insertBox(db, { ...defaults, ...fields });
    await join(box, admin, { role: 'admin' });
    return findMyBox(db, admin.id, box.id);
  };

  const addMember = async (box, { name, ...fields } = {}) => {
    const person = await signUp(name);
    await join(box, person, fields);
    return person;
  };

  const setRole = (box, person, role) =>
    db.run`UPDATE box_members SET role = ${role} WHERE box_id = ${box.id} AND user_id = ${person.id}`;

  const createGym = async (fields) => {
    const admin = await signUp('Ada Lindqvist');
    const box = await createBox(admin, fields);
    const [coach, member] = await Promise.all([
      addMember(box, { name: 'Cole Rivera', role: 'coach' }),
      addMember(box, { name: 'Mia Tanaka' }),
    ]);
    return { box, admin, coach, member };
  };

  return { signUp, join, createBox, addMember, setRole, createGym };
};
