import { formatMonth } from '@kettlehour/rules/formats';
import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { SCORE_TYPES } from '@kettlehour/rules/scoreTypes';
import i18n from '../../../src/i18n';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { nameOf } from '../../../src/utils/personText';
import { formatPlace, formatRx, formatRank, medalTone } from '../../../src/utils/scoreText';

const NOTE_LENGTH = 90;
const UNFINISHED_END = /( ·|,)[^·,]{0,24}$| \S*$/;

const t = (key, values) => i18n.t(`share.card.${key}`, values);

const noteOf = (description) => {
  const note = description.trim().replace(/(:?)\s*\n\s*/g, (_, colon) => (colon ? ': ' : ' · '));
  return note.length > NOTE_LENGTH ? `${note.slice(0, NOTE_LENGTH).replace(UNFINISHED_END, '')}…` : note;
};

const classHeading = ({ boxName, workout, date }, formats) => ({
  boxName,
  title: workout.title,
  when: formats.date(date),
});

const podiumCard = (subject, formats) => {
  const places = subject.podium.map(({ athlete, score, rx, place }) => ({
    athlete,
    score,
    name: nameOf(athlete),
    place,
    medal: medalTone(place),
    // Without it, a faster scaled score below an Rx one would look like a mistake.
    division: subject.podium.every((row) => row.rx) ? null : formatRx({ rx }),
  }));
  const summary = places.map(({ place, name, score }) => `${formatPlace(place)} ${name} ${score}`).join(', ');
  return { ...classHeading(subject, formats), places, summary };
};

const withFeat = (heading, { athlete, figure, figureLabel, facts, ...rest }) => ({
  ...heading,
  feat: { athlete, name: nameOf(athlete), figure, figureLabel, facts, ...rest },
  summary: [nameOf(athlete), `${figureLabel} ${figure}`, ...facts.map(({ phrase }) => phrase)].join(', '),
});

const fact = (key, value, phrase = value) => ({ label: t(`labels.${key}`), value: String(value), phrase });

const resultCard = (subject, formats) => {
  const { workout } = subject;
  const { athlete, score, rx, band, place, outOf } = subject.result;
  return withFeat(classHeading(subject, formats), {
    athlete,
    figure: score,
    figureLabel: SCORE_TYPES[workout.scoreType].title,
    facts: [
      fact('division', formatRx({ rx })),
      band && fact('band', band),
      outOf > 1 && fact('place', formatRank(place, outOf)),
    ].filter(Boolean),
    note: noteOf(joinWithDots(workout.sets && formatPlannedSets(workout.sets), workout.description)),
  });
};

const championCard = ({ boxName, month, champion }) =>
  withFeat(
    { boxName, title: t('champion'), when: formatMonth(month) },
    {
      athlete: champion.athlete,
      figure: String(champion.points),
      figureLabel: t('labels.points'),
      facts: ['checkIns', 'podiums', 'prs']
        .filter((key) => champion[key] > 0)
        .map((key) => fact(key, champion[key], i18n.t(`community.month.tally.${key}`, { count: champion[key] }))),
      crowned: true,
    },
  );

const CARDS = { podium: podiumCard, result: resultCard, champion: championCard };

/** The styles that a subject has data for. */
export const stylesOf = ({ podium, result, champion }) =>
  [podium?.length > 0 && 'podium', result && 'result', champion?.athlete && 'champion'].filter(Boolean);

/** A card's words: a heading and a spoken summary, with either a podium's `places` or one athlete's `feat`. */
export const cardContent = (style, subject, formats) => CARDS[style](subject, formats);
