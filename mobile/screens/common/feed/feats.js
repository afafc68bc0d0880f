import { formatMonthName } from '@kettlehour/rules/formats';
import { POINTS } from '@kettlehour/rules/monthlyRanking';
import i18n from '../../../src/i18n';
import { classAtTime } from '../../../src/utils/classText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { CATEGORY_LOOKS, describePr } from '../../../src/utils/progressText';
import { formatPlace, formatRx, formatScore, medalTone } from '../../../src/utils/scoreText';

export const championTitle = (month) => i18n.t('community.month.champion', { month: formatMonthName(month) });

/** "18 check-ins · 6 podiums · 2 PRs" */
const formatTally = (tally) =>
  Object.keys(POINTS)
    .filter((part) => tally[part] > 0)
    .map((part) => i18n.t(`community.month.tally.${part}`, { count: tally[part] }))
    .join(' · ');

/** By kind, what a card shows of its payload, and the screen that it `opens`. */
export const FEATS = {
  pr: ({ movement, ...pr }, { user }, athlete) => {
    const { value, margin } = describePr(pr, athlete.id === user.id ? pr.unit : user.weightUnit);
    const title = i18n.t(`community.feed.pr.${pr.kind}`, { name: movement.name });
    return { ...CATEGORY_LOOKS[movement.category], title, detail: margin, figure: value };
  },
  podium: ({ sessionId, type, start, place, workoutTitle, score }, { box, user, formats }) => ({
    icon: 'trophy',
    tone: medalTone(place),
    title: i18n.t('community.feed.placeIn', { place: formatPlace(place), title: workoutTitle }),
    detail: joinWithDots(classAtTime({ type, start }, box.timeZone, formats), formatRx(score)),
    figure: formatScore(score, user.weightUnit),
    opens: ['Leaderboard', { sessionId }],
  }),
  champion: (champion) => ({
    icon: 'crown',
    tone: 'brand',
    title: championTitle(champion.month),
    detail: formatTally(champion),
    figure: i18n.t('community.month.points', { count: champion.points }),
    opens: ['HallOfFame'],
  }),
};
