import { announceFeed } from '../controllers/feed.js';
import { syncPodiums, syncPodiumsOf } from '../controllers/podiums.js';
import { announceBoard } from '../controllers/results.js';
import { syncCheckInCards, syncPrCards } from '../database/queries/feedCards.js';

const SUBJECTS = ['leaderboard', 'feed', 'month'];

export default {
  resultChanged: (tx, { boxId, sessionId }) => syncPodiums(tx, { boxId, sessionIds: [sessionId] }),

  bookingsChanged: async (tx, { boxId, changes }) => {
    const attendance = changes.filter(({ from, to }) => from === 'checked_in' || to === 'checked_in');
    if (attendance.length === 0) return;
    const sessionIds = [...new Set(attendance.map(({ sessionId }) => sessionId))];
    await Promise.all([syncCheckInCards(tx, sessionIds, tx.now), syncPodiums(tx, { boxId, sessionIds })]);
    for (const sessionId of sessionIds) announceBoard(tx, boxId, sessionId);
    announceFeed(tx, boxId);
  },

  classesChanged: async (tx, { boxId, sessionIds }) => {
    await syncPodiums(tx, { boxId, sessionIds });
    tx.changed({ box: boxId }, ...SUBJECTS);
  },

  prsChanged: async (tx, { userId }) => {
    for (const { boxId } of await syncPrCards(tx, userId)) announceFeed(tx, boxId);
  },

  optInsChanged: async (tx, { boxId, userId }) => {
    await syncPodiumsOf(tx, { boxId, userId });
    tx.changed({ box: boxId }, ...SUBJECTS);
  },

  memberLeft: (tx, { boxId, userId }) => syncPodiumsOf(tx, { boxId, userId, leaverId: userId }),
};
