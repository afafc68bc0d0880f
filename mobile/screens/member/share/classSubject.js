import { dateIn } from '@kettlehour/rules/time';
import i18n from '../../../src/i18n';
import { formatScore } from '../../../src/utils/scoreText';

const lineOf = (row, weightUnit) => ({ athlete: row.athlete, score: formatScore(row, weightUnit), rx: row.rx });

/** What the share composer needs for a class. */
export const classSubject = ({ session, board: { items, mine }, box, user }) => ({
  boxName: box.name,
  date: dateIn(session.start, box.timeZone),
  workout: session.workout,
  podium: items
    .filter(({ place }) => place && session.workoutId === session.mainId)
    .map((row) => ({ ...lineOf(row, user.weightUnit), place: row.place })),
  result: mine && {
    ...lineOf(mine),
    band: mine.band && i18n.t(`common.bands.${mine.band}`),
    place: mine.rank,
    outOf: items.length,
  },
});
