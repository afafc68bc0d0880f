import { dateIn } from '@kettlehour/rules/time';
import i18n from '../../../src/i18n';
import { formatScore } from '../../../src/utils/scoreText';

const lineOf = (row, weightUnit) => ({ athlete: row.athlete, score: formatScore(row, weightUnit), rx: row.rx });

/** What the share composer needs for a class. */
export const classSubject = ({ session, board: { items, mine }, box, user }) => ({
  boxName: box.name,
  date: dateIn(session.start, box.timeZone),
  workout: session.workout,
<<<<<<< HEAD
  podium: items.filter(({ place }) => place && session.workoutId === session.mainId).map(lineOf),
=======
  podium: items.filter(({ place }) => place).map((row) => lineOf(row, user.weightUnit)),
>>>>>>> dee8f4b (Show loads in the viewer's unit, and a result's note to its athlete and the staff)
  result: mine && {
    ...lineOf(mine),
    band: mine.band && i18n.t(`common.bands.${mine.band}`),
    place: mine.rank,
    outOf: items.length,
  },
});
