import { startsWithin } from '@kettlehour/rules/classTimes';
import { boardFor } from '@kettlehour/rules/leaderboard';
import {
  findClassWorkout,
  listScoredClasses,
  listStandings,
  listStandingsByClass,
} from '../database/queries/leaderboards.js';

export const showLeaderboard = async ({ db, user, params }) => {
  const [scored, results] = await Promise.all([findClassWorkout(db, params.id), listStandings(db, params.id)]);
  return boardFor(user.id, scored ? results : [], scored?.workout);
};

export const showBoards = async ({ db, box, user, query }) => {
  const classes = await listScoredClasses(db, box.id, startsWithin(query.date, query.date, box.timeZone));
  const standings = await listStandingsByClass(
    db,
    classes.map(({ id }) => id),
  );
  const summaryOf = (session) => {
    const { items, mine } = boardFor(user.id, standings.get(session.id), session.workout);
    return { ...session, resultCount: items.length, leaders: items.filter(({ place }) => place), mine };
  };
  return { items: classes.map(summaryOf) };
};
