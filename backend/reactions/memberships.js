import { endAllHeld } from '../database/queries/memberships.js';

export default {
  memberLeft: (tx, leaver) => endAllHeld(tx, leaver, tx.now),
};
