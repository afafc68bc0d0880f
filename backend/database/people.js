import { identifier, sql } from './sql.js';

export const photoUrl = (alias) => sql`('/api/photos/' || ${identifier(alias)}.photo_id)`;

/** `{ id, name, photoUrl }` for an alias of `users`, or null where an outer join found nobody. */
export const person = (alias) => {
  const user = identifier(alias);
  return sql`CASE WHEN ${user}.id IS NOT NULL
    THEN json_build_object('id', ${user}.id, 'name', ${user}.name, 'photoUrl', ${photoUrl(alias)}) END`;
};

export const personWith = (userId) => sql`(SELECT ${person('u')} FROM users u WHERE u.id = ${userId})`;

export const hasAccount = (userId) => sql`(SELECT email IS NOT NULL FROM users WHERE id = ${userId})`;

/** Whom the viewer has blocked, and who has blocked them. A statement reads this once, not for each row. */
export const idsHiddenFrom = (viewerId) => sql`ARRAY(
  SELECT blocked_id FROM blocked_people WHERE user_id = ${viewerId}
  UNION ALL SELECT user_id FROM blocked_people WHERE blocked_id = ${viewerId})`;

export const isHiddenFrom = (viewerId, userId) => sql`((${userId} = ANY(${idsHiddenFrom(viewerId)})) IS TRUE)`;
