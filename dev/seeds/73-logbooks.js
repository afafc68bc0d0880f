import { logResults } from '../../backend/services/logbook.js';

export const topUp = async ({ tx }) => {
  const unlogged = await tx.all`
    SELECT DISTINCT session_id FROM results r WHERE NOT EXISTS (SELECT FROM logbook_entries WHERE origin_id = r.id)`;
  await logResults(tx, { sessionIds: unlogged.map(({ sessionId }) => sessionId) });
};
