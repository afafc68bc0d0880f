import { scoreFrom } from '@kettlehour/rules/scores';
import { impliedType } from '@kettlehour/rules/scoreTypes';

// A draft has the same fields, as text.
const isUntypedScore = (value) =>
  typeof value?.rx === 'boolean' && 'scoreSec' in value && typeof value.scoreSec !== 'string' && !value.scoreType;

/** A migration for data that was stored before scores carried their type. It finds them at any depth. */
export const withScoreTypes = (data) =>
  JSON.parse(JSON.stringify(data), (_key, value) =>
    isUntypedScore(value) ? { ...value, ...scoreFrom(value), scoreType: impliedType(value) } : value,
  );
