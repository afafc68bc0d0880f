import { deleteLink } from '../database/queries/calendarLinks.js';

export default {
  bookingsChanged: (tx, { changes }) => {
    const attendance = changes.filter(({ userId, from, to }) => userId && [from, to].includes('checked_in'));
    if (attendance.length > 0) tx.changed({ user: attendance.map(({ userId }) => userId) }, 'streak');
  },
  resultChanged: (tx, { userId }) => tx.changed({ user: userId }, 'calendar'),
  // Whoever held the account before must not go on reading where its owner trains.
  passwordReset: (tx, { userId }) => deleteLink(tx, userId),
};
