import { byName, groupBy } from '../../lists.js';

/** Without the unit, so that a file is known again whichever one is given for it. */
const figuresOf = ({ scoreSec, rounds, reps, calories, meters, sets }) =>
  sets?.map((set) => [set.reps, set.load, set.failed]) ?? [scoreSec, rounds, reps, calories, meters];

const contentOf = ({ date, title, score, scoreText, rx, note }) =>
  JSON.stringify([date, title, score ? figuresOf(score) : scoreText, rx, note]).toLowerCase();

/**
 * Gives each entry the `key` by which a later import knows it: the `digest` of what it holds, and of how many like it
 * came before it in its file. Keys are stored, so a change here makes old files new.
 */
export const addKeys = (entries, digest) => {
  const counts = new Map();
  for (const entry of entries) {
    const content = digest(contentOf(entry));
    const before = counts.get(content) ?? 0;
    counts.set(content, before + 1);
    entry.key = before === 0 ? content : digest(content + before);
  }
  return entries;
};

/** The entries that are `fresh` to a log that has the `knownKeys`, and the `answer` that tells of them. */
export const planImport = ({ app, entries, skipped, restTimers }, knownKeys, movements) => {
  const known = new Set(knownKeys);
  const fresh = entries.filter(({ key }) => !known.has(key));
  const byMovement = groupBy(fresh, ({ movementId }) => movementId);
  const answer = {
    app,
    added: fresh.length,
    alreadyThere: entries.length - fresh.length,
    skipped,
    restTimers,
    from: fresh[0]?.date ?? null,
    to: fresh[fresh.length - 1]?.date ?? null,
    movements: movements
      .flatMap(({ id, name }) => (byMovement.has(id) ? { id, name, added: byMovement.get(id).length } : []))
      .sort((one, other) => other.added - one.added || byName(one, other)),
  };
  return { fresh, answer };
};
