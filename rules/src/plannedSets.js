import { runsOf } from './lists.js';
import { tidyNumber } from './typed.js';

// A workout's sets as a whiteboard has them.

const PERCENT = String.raw`\d+(?:\.\d+|,5(?=[%-]|$))?`;
const PERCENTS = String.raw`${PERCENT}%?(?:(?:-|,(?=[\d.,]+%))${PERCENT}%?)*`;
const GROUP = new RegExp(String.raw`(?:(\d{1,3})x(\d+)|(\d+(?:[-,]\d+(?![\dx]))*))(?:@(${PERCENTS}))?(?:[,;]|$)`, 'g');

// "5x5 @ 135" is no percentage, and "5x5 60" does not end in a set of 60.
const MAY_BE_A_WEIGHT = /@(?!100)\d{3}[^%]*$|x\d+,([3-9]\d|\d{3})$/;

/** "5 sets of 5 (75%), then 3 / 1" as "5x5@75%;3-1". */
const inSymbols = (text) => {
  const words = tidyNumber(text)
    .toLowerCase()
    .replace(/sets?\s*(of|x|×)|[×*]/g, 'x')
    .replace(/(of\s*)?1\s?rm\b/g, (max, _of, at, all) => (/%\s*$/.test(all.slice(0, at)) ? '' : max))
    .replace(/reps?|rm|[()]/g, ' ')
    .replace(/,?\s*(at|@)/g, '@')
    .replace(/,?\s*then/g, ';')
    .replace(/[–—/]/g, '-');
  return (words.includes('@') ? words : words.replace(/(\d),?\s+(?=\d[\d.,-]*\s*%)/g, '$1@'))
    .trim()
    .replace(/\s*([x@,;-])\s*|\s+(%)/g, '$1$2')
    .replace(/\s+/g, ',');
};

const setsOfGroup = ([, count, each, listed, percentText]) => {
  const reps = listed?.split(/[-,]/) ?? Array(Number(count)).fill(each);
  const percents = percentText?.match(new RegExp(PERCENT, 'g')).map((text) => Number(text.replace(',', '.'))) ?? [];
  if (reps.length === 0 || (percents.length > 1 && percents.length !== reps.length)) return undefined;
  return reps.map((text, index) => ({
    reps: Number(text),
    ...(percentText && { percent: percents[index] ?? percents[0] }),
  }));
};

/** From "5x5", "5 × 5 at 75%", "5-3-1 at 75-85-95%" or "3 × 5 at 70%, 2 × 3 at 80%". Undefined for anything else. */
export const readPlannedSets = (text) => {
  const symbols = inSymbols(text);
  const sets = [...symbols.matchAll(GROUP)].flatMap(setsOfGroup);
  const isRead = sets.length > 0 && sets.every(Boolean) && symbols.replace(GROUP, '') === '';
  return isRead && !MAY_BE_A_WEIGHT.test(symbols) ? sets : undefined;
};

const at = (percents) => (percents[0] ? ` at ${percents.join('-')}%` : '');

/** The shortest of those forms that says it all. */
export const formatPlannedSets = (sets) => {
  const runs = runsOf(sets, ({ reps, percent }) => `${reps}/${percent ?? ''}`);
  const percents = sets.map(({ percent }) => percent ?? null);
  const hasOnePercent = new Set(percents).size === 1;
  const isLadder = runs.length > 1 && (hasOnePercent || (runs.length === sets.length && percents.every(Boolean)));
  return isLadder
    ? sets.map(({ reps }) => reps).join('-') + at(hasOnePercent ? [percents[0]] : percents)
    : runs.map((run) => `${run.length} × ${run[0].reps}${at([run[0].percent])}`).join(', ');
};
