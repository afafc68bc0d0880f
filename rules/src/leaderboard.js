import { withBandsOf } from './divisions.js';
import { bandOf, compareScores, gapOf, isVoid } from './scores.js';

// Results come in order of entry, each with `userId`, `division` and `isPublic`. The stable sort settles ties.

const PODIUM_SIZE = 3;

/** The top three of the public board. */
export const podiumOf = (results) =>
  results
    .filter((result) => result.isPublic && !isVoid(result))
    .sort(compareScores)
    .slice(0, PODIUM_SIZE);

/** The public results and the viewer's own. One whose `athlete` is null is hidden from this viewer by a block. */
export const visibleTo = (viewerId, results) =>
  results.filter(({ isPublic, userId, athlete }) => (isPublic && athlete !== null) || userId === viewerId);

/** What one viewer sees. `place` is a row's step on the podium, which is the same for everyone. */
export const boardFor = (viewerId, results, workout, { hasPodium = true } = {}) => {
  const ranked = [...results].sort(compareScores);
  const podium = hasPodium ? podiumOf(ranked) : [];
  // A spread with keys after it is several times slower, which shows on a long board.
  const items = visibleTo(viewerId, ranked).map((result, index) =>
    Object.assign({}, result, {
      rank: index + 1,
      place: podium.indexOf(result) + 1 || null,
      band: bandOf(result, withBandsOf(workout, result.division)),
    }),
  );
  const mine = items.find(({ userId }) => userId === viewerId);
  return { items, mine: mine ? { ...mine, gap: gapOf(mine, withBandsOf(workout, mine.division)) } : null };
};

/** A note is never on a row, so the viewer's own goes beside theirs. */
export const withMyNote = ({ items, mine }, note) => ({ items, mine: mine && { ...mine, note } });

/** The same board in brief. */
export const summaryFor = (viewerId, results, workout) => {
  const { items, mine } = boardFor(viewerId, results, workout);
  return { resultCount: items.length, leaders: items.filter(({ place }) => place), mine };
};
