import { classEnd } from '@kettlehour/rules/classTimes';
import { SUBJECTS } from '@kettlehour/rules/events';
import { podiumOf } from '@kettlehour/rules/leaderboard';
import { dateIn, DAY_MS, epochMs, MINUTE_MS, monthOf } from '@kettlehour/rules/time';
import {
  correctPodiumNotices,
  listClassTimes,
  lockPodiumCards,
  replacePodiumCards,
} from '../database/queries/feedCards.js';
import { listClassesScoredBy, listBoardEntriesByClass } from '../database/queries/leaderboards.js';
import { announceFeed } from './events.js';
import { sendNotice } from './notices.js';
import { syncRecords } from './records.js';

// Results trickle in after a class, and the first to log one has not won yet.
const SETTLING_MS = 15 * MINUTE_MS;

const iso = (ms) => new Date(ms).toISOString();

// The cards show from the end of the class. A millisecond between them puts the winner on top.
const cardsOf = (session, results) =>
  podiumOf(results).map(({ userId }, index) => ({
    sessionId: session.id,
    userId,
    place: index + 1,
    at: iso(classEnd(session) - index),
    month: monthOf(dateIn(session.start, session.timeZone)),
  }));

/** Whether the feed shows a card of this time. It errs early, since a change may commit a little after its `now`. */
export const isRevealed = (at, now) => epochMs(at) <= epochMs(now) + MINUTE_MS;

const enqueuePodiumJobs = async (tx, session) => {
  const { id: sessionId, boxId } = session;
  const [end, now] = [classEnd(session), epochMs(tx.now)];
  if (end > now) await tx.enqueue('revealPodium', { boxId }, { runAt: iso(end), key: `reveal:${sessionId}` });
  if (end < now - DAY_MS) return;
  const runAt = iso(Math.max(end, now) + SETTLING_MS);
  await tx.enqueue('congratulatePodium', { sessionId }, { runAt, key: `congratulate:${sessionId}` });
};

const noticeKey = (sessionId) => `podium:${sessionId}`;

const correctNotices = async (tx, sessionIds, cards) => {
  const places = cards.map(({ sessionId, userId, place }) => ({ key: noticeKey(sessionId), userId, place }));
  for (const { userId } of await correctPodiumNotices(tx, sessionIds.map(noticeKey), places)) {
    tx.changed({ user: userId }, SUBJECTS.inbox);
  }
};

/**
 * Brings the podium cards, points, notices and box records of these classes in line with their boards, and gives those
 * cards. Needs the box's lock.
 */
export const syncPodiums = async (tx, { boxId, sessionIds, leaverId }) => {
  const [classes, entries] = await Promise.all([
    listClassTimes(tx, sessionIds),
    listBoardEntriesByClass(tx, sessionIds),
    syncRecords(tx, { sessionIds, leaverId }),
  ]);
  const staying = ({ id }) => entries.get(id).filter(({ userId }) => userId !== leaverId);
  const cards = classes.flatMap((session) => cardsOf(session, staying(session)));
  const changed = new Set((await replacePodiumCards(tx, boxId, sessionIds, cards)).map(({ sessionId }) => sessionId));
  if (changed.size === 0) return cards;
  const changedClasses = classes.filter(({ id }) => changed.has(id));
  for (const session of changedClasses) await enqueuePodiumJobs(tx, session);
  await correctNotices(tx, [...changed], cards);
  // The points count at once, while the cards wait for the end of the class.
  if (changedClasses.some((session) => isRevealed(classEnd(session), tx.now))) announceFeed(tx, boxId);
  else tx.changed({ box: boxId }, SUBJECTS.month);
  return cards;
};

/** After an athlete came onto the box's boards or went off them. */
export const syncPodiumsOf = async (tx, { boxId, userId, leaverId }) =>
  syncPodiums(tx, { boxId, leaverId, sessionIds: await listClassesScoredBy(tx, boxId, userId) });

export const congratulatePodium = async (tx, sessionId) => {
  const [[session], cards] = await Promise.all([listClassTimes(tx, [sessionId]), lockPodiumCards(tx, sessionId)]);
  for (const { userId, place } of cards) {
    const { boxId, type, start } = session;
    const data = { sessionId, type, start, rank: place };
    await sendNotice(tx, { userIds: [userId], boxId, kind: 'podium', key: noticeKey(sessionId), data });
  }
};
