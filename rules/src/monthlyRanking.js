import { addMonths, dateIn, monthOf } from './time.js';

/** What each of a month's tallies is worth. */
export const POINTS = { checkIns: 2, podiums: 3, prs: 5 };

const NOTHING = { checkIns: 0, podiums: 0, prs: 0 };

export const pointsOf = ({ checkIns, podiums, prs }) =>
  checkIns * POINTS.checkIns + podiums * POINTS.podiums + prs * POINTS.prs;

/** Those who take part and have points, best first. Tallies come in order of joining the box, which settles ties. */
export const rankMonth = (tallies) =>
  tallies
    .map((tally) => ({ points: pointsOf(tally), ...tally }))
    .filter(({ takesPart, points }) => takesPart && points > 0)
    .sort((one, other) => other.points - one.points || other.checkIns - one.checkIns || other.prs - one.prs);

/** What one viewer sees: everyone's points, and how their own add up. */
export const monthFor = (viewerId, tallies) => {
  const items = rankMonth(tallies).map(({ userId, athlete, points }, index) => ({
    rank: index + 1,
    userId,
    athlete,
    points,
  }));
  const isMine = ({ userId }) => userId === viewerId;
  const { checkIns, podiums, prs } = tallies.find(isMine) ?? NOTHING;
  const mine = { checkIns, podiums, prs };
  return { items, mine: { ...mine, points: pointsOf(mine), rank: items.find(isMine)?.rank ?? null } };
};

/** The months that are over in a box's zone and not closed yet, oldest first. */
export const monthsToClose = ({ timeZone, createdAt, lastClosed }, now) => {
  const current = monthOf(dateIn(now, timeZone));
  const first = lastClosed ? addMonths(lastClosed, 1) : monthOf(dateIn(createdAt, timeZone));
  const months = [];
  for (let month = first; month < current; month = addMonths(month, 1)) months.push(month);
  return months;
};
