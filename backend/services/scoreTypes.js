import { ruleRefusal } from '@kettlehour/rules/refusal';
import { hasMisfitResults } from '../database/queries/results.js';

export const requireSameScoreType = async (tx, change) => {
  if (!(await hasMisfitResults(tx, change))) return;
  const [field, message] = change.workoutId
    ? ['scoreType', 'This workout has results, so how it is scored cannot change']
    : ['workoutId', 'This class has results, so it needs a workout that is scored the same way'];
  throw ruleRefusal('score_type_fixed', message, { [field]: message });
};
