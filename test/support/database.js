import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/postgres.js';

/** An empty database of the caller's own. */
export const createTestDatabase = async () => {
  const name = `kettlehour_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: urlOfDatabase(name), drop: () => dropDatabase(name, { force: true }) };
};
