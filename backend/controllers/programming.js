import { startsWithin } from '@kettlehour/rules/classTimes';
import { requireAgreed } from '@kettlehour/rules/previews';
import { planCopy, programmingOf } from '@kettlehour/rules/programming';
import { addDays } from '@kettlehour/rules/time';
import { findProgramming } from '../database/queries/programming.js';
import { withToken } from '../secrets.js';
import { runClassChanges } from '../services/classChanges.js';
import { listPartScores } from '../services/parts.js';

const findDays = (db, box, first, days) =>
  findProgramming(db, box.id, startsWithin(first, addDays(first, days - 1), box.timeZone));

export const showProgramming = async ({ db, box, query }) => {
  const { classes, workouts, deletedIds } = await findDays(db, box, query.from, 7);
  return { items: programmingOf(classes, box.timeZone), workouts, deletedIds };
};

const decideCopy = async (db, box, copy) => {
  const [source, target] = await Promise.all([copy.from, copy.to].map((first) => findDays(db, box, first, copy.days)));
  const scores = await listPartScores(db, target.classes);
  const plan = planCopy({ source, target, scores }, copy, box.timeZone);
  return { edits: plan.edits, impact: { ...plan.impact, token: withToken(plan).token } };
};

export const previewCopy = async ({ db, box, query }) => (await decideCopy(db, box, query)).impact;

export const copyProgramming = async ({ tx, box, body }) => {
  const { edits, impact } = await decideCopy(tx, box, body);
  if (edits.length > 0) {
    requireAgreed(impact, body.impactToken);
    await runClassChanges(tx, { boxId: box.id, edits });
  }
  return impact;
};
