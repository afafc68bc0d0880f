import { mock } from 'node:test';
import pg from 'pg';

/** The text of each prepared statement that this process sends while `work` runs. */
export const statementsOf = async (work) => {
  const query = mock.method(pg.Client.prototype, 'query').mock;
  await work().finally(() => query.restore());
  return query.calls.flatMap(({ arguments: [statement] }) => statement.text ?? []);
};
