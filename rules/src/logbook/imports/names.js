import { groupBy } from '../../lists.js';
import { nameStem } from '../../progress/movements.js';
import { movementFinder } from '../matching.js';

// Other apps' names for the catalogue's movements. A wrong match makes a false best, so a doubtful name gets none.

const OTHER_NAMES = {
  'Back Squat': ['Squat', 'Full Squat'],
  'Strict Press': ['Press', 'Strict Military Press', 'Standing Military Press'],
  'Bar Dips': ['Chest Dip', 'Triceps Dip', 'Tricep Dip'],
  'Bent-over Row': ['Bent Over Barbell Row'],
  '1 Mile Run': ['Run 1 mile', 'Run 1 mi', 'Mile Run'],
};

/** Conditioning has aliases such as "Rowing" for search, and they name no one movement. */
const underOtherNames = (movements) => {
  const renamed = movements.flatMap((movement) => {
    const { name, category, aliases, own } = movement;
    const names = own ? [] : [...(OTHER_NAMES[name] ?? []), ...(category === 'conditioning' ? [] : aliases)];
    return names.map((other) => ({ ...movement, name: other }));
  });
  return [...groupBy(renamed, ({ name }) => name).values()].filter(({ length }) => length === 1).flat();
};

const ONE_SET = /[ :]+max (?:set|reps?|unbroken)$/;

const EXTRAS = {
  load: /\(barbell\)|^barbell |\bheavy\b|^\d+ ?(?:x ?\d+|rm|rep max) |[ :]+\d(?:[\d x×@%,-]|at|rm|reps?|max)*$/g,
  time: /\btt$/,
  hold: /\bmax time$/,
  reps: ONE_SET,
};

const plainName = (name, scoreType) =>
  name
    .toLowerCase()
    .replace(EXTRAS[scoreType] ?? '', '')
    .replace(/^(.*) \(weighted\)$/, 'weighted $1')
    .trim();

/**
 * Gives a function from a draft and its score type to its movement, if it has one. The draft's `name` is its title
 * unless given, and an `otherName` is tried after it. `isOneSet` says that its reps were done in one go.
 */
export const movementMatcher = (movements) => {
  const finders = [movements, underOtherNames(movements)].map(movementFinder);
  // One with a description is counted in its own way.
  const skills = new Map(
    movements.flatMap((one) => (one.kinds[0] === 'max_reps' && !one.description ? [[nameStem(one.name), one]] : [])),
  );

  const find = (name, scoreType, isOneSet) => {
    const plain = plainName(name, scoreType);
    const titles = [...new Set([name.toLowerCase(), plain])];
    const isSkill = scoreType === 'reps' && (isOneSet || ONE_SET.test(titles[0]));
    const found = finders.flatMap((finder) => titles.map((title) => finder({ title, scoreType }))).find(Boolean);
    return found ?? (isSkill ? skills.get(nameStem(plain)) : undefined);
  };

  const known = new Map();
  return ({ title, name = title, otherName, isOneSet }, scoreType) => {
    const key = [scoreType, name, otherName].join('\n');
    if (!known.has(key)) known.set(key, find(name, scoreType, isOneSet) ?? (otherName && find(otherName, scoreType)));
    return known.get(key);
  };
};
