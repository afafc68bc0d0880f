import { withdrawReminders } from '../controllers/classReminders.js';
import { deliverNotice } from '../controllers/notices.js';
import { deleteBoxNotifications } from '../database/queries/notifications.js';

export default {
  notice: deliverNotice,
  bookingsChanged: (tx, { changes }) => withdrawReminders(tx, changes),
  memberLeft: async (tx, { boxId, userId }) => {
    if (await deleteBoxNotifications(tx, boxId, userId)) tx.changed({ user: userId }, 'inbox');
  },
};
