import { sql } from './sql.js';

export const CLOSED_BOXES = sql`SELECT id FROM boxes WHERE closed`;

/** For a query that no box guard stands before. False for a row with no box. */
export const isClosed = (boxId) => sql`coalesce(${boxId} = ANY(ARRAY(${CLOSED_BOXES})), false)`;

export const openBoxIdsOf = (userId) =>
  sql`ARRAY(SELECT box_id FROM box_members WHERE user_id = ${userId} AND NOT ${isClosed(sql`box_id`)})`;
