import { hashSecret } from '../backend/secrets.js';
import { loadModules } from './loadModules.js';
import { BOXES } from './seeds/gym/boxes.js';

const subjects = await loadModules(new URL('seeds/', import.meta.url));

const BOX_IDS = BOXES.map(({ id }) => id);

export const demoLogins = subjects.flatMap((subject) => subject.logins ?? []);

const seed = async (tx) => {
  const hashes = {};
  const parts = {
    tx,
    now: tx.now,
    demo: {},
    passwordHashOf: (password) => (hashes[password] ??= hashSecret(password)),
  };
  for (const subject of subjects) {
    await subject.seed?.(parts);
    await tx.run`ANALYZE`;
  }
};

/** Seeds a new demo database, and brings any demo up to today. It happens whole or not at all. */
export const refreshDemo = (write) =>
  write(async (tx) => {
    // This table is also what marks a database as a demo.
    await tx.run`CREATE TABLE IF NOT EXISTS demo_runs (at timestamptz NOT NULL)`;
    await tx.run`LOCK demo_runs`;
    const { since } = await tx.one`SELECT max(at) AS since FROM demo_runs`;
    if (!since) await seed(tx);
    const parts = { tx, now: tx.now, since, demo: {} };
    for (const subject of subjects) await subject.topUp?.(parts);
    await tx.run`INSERT INTO demo_runs VALUES (${tx.now})`;
    await tx.run`ANALYZE`;
  }, BOX_IDS);
