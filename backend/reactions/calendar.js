import { keepTrainingDays } from '../database/queries/calendar.js';
import { deleteLink } from '../database/queries/calendarLinks.js';

const peopleOf = (changes) => ({ user: changes.flatMap(({ userId }) => userId ?? []) });

export default {
  bookingsChanged: (tx, { changes }) => {
    const attendance = changes.filter(({ from, to }) => [from, to].includes('checked_in'));
    // Whoever asked is told too, since their other phones hold the same calendar and reminders.
    tx.changed(peopleOf(changes), 'calendar');
    tx.changed(peopleOf(attendance), 'streak');
  },
  resultChanged: (tx, { userId }) => tx.changed({ user: userId }, 'calendar'),
  boxClosing: (tx, { boxId }) => keepTrainingDays(tx, boxId),
  // Whoever held the account before must not go on reading where its owner trains.
  passwordReset: (tx, { userId }) => deleteLink(tx, userId),
};
