import { endAllMemberships } from '../database/queries/memberships.js';

export default {
  memberLeft: (tx, leaver) => endAllMemberships(tx, leaver, tx.now),
};
