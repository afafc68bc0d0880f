import { classBestsOf, recordWorkouts } from '@kettlehour/rules/records';
import {
  deleteClassBests,
  findRecordSubjects,
  insertClassBests,
  listRecordCandidates,
} from '../database/queries/records.js';

/** Brings what these classes give to the box's records in line with their boards. Needs the box's lock. */
export const syncRecords = async (tx, { sessionIds, leaverId }) => {
  const { hasBests, ...subjects } = await findRecordSubjects(tx, sessionIds);
  const workouts = recordWorkouts(subjects.workouts, subjects.catalogue);
  const [results] = await Promise.all([
    workouts.size > 0 ? listRecordCandidates(tx, sessionIds, [...workouts.keys()]) : [],
    hasBests && deleteClassBests(tx, sessionIds),
  ]);
  const staying = results.filter(({ userId }) => userId !== leaverId);
  const bests = classBestsOf(staying, workouts);
  if (bests.length > 0) tx.sendAhead(insertClassBests(tx, bests));
};
