import { findBoxAccess } from '../database/queries/access.js';
import { settleBookings } from '../services/bookings.js';

const settle = async (tx, { boxId, userId }) => {
  // The member may have left meanwhile, or the box closed.
  if (await findBoxAccess(tx, userId, { table: 'boxes', id: boxId })) await settleBookings(tx, { boxId, userId });
};

export default {
  settlePasses: { run: ({ payload, write }) => write((tx) => settle(tx, payload), [payload.boxId]) },
};
