import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import { formatTime } from '@kettlehour/rules/typed';
import { mergeDraftEntries } from '../../backend/database/queries/drafts.js';
import { upsertNote } from '../../backend/database/queries/notes.js';
import { NORTHSIDE } from './gym/boxes.js';
import { demoId } from './gym/chance.js';
import { ALEX, DANA, JON, MAYA, PRIYA, TOMAS } from './gym/people.js';

const NOTES = [
  [MAYA.name, TOMAS, 41, 'Wants a first bar muscle-up by summer. Three sets of banded transitions after class.'],
  ['Ben Ibrahim', DANA, 33, 'Goes out too fast. Give him a target split for the first round.'],
  ['Kenji Mori', PRIYA, 26, 'Tight ankles. Plates under the heels make a real difference to his squat.'],
  ['Colm Healy', ALEX, 19, 'New baby due any day. Check in with him in a few weeks.'],
  ['Ana Costa', DANA, 12, 'Left shoulder is sore overhead. Dumbbells in place of the bar, and no kipping.'],
  ['Freya Nilsen', TOMAS, 9, 'Training for a half marathon, so go easy on the legs on Fridays.'],
  [MAYA.name, DANA, 6, 'Ready for Rx on thrusters. Remind her to breathe at the top.'],
  [JON.name, PRIYA, 5, 'Back after a knee niggle. Step-ups for box jumps until he says otherwise.'],
  ['Ana Costa', PRIYA, 2, 'Shoulder is much better. Strict press with an empty bar was pain-free.'],
];

// Takes three results back out of Dana's last timed class, as if she had typed them and been called away.
const leaveDraft = async (tx) => {
  const taken = await tx.all`
    DELETE FROM results WHERE id IN (
      SELECT id FROM results WHERE NOT capped AND user_id <> ALL(${[MAYA.id, JON.id]}) AND (session_id, workout_id) = (
        SELECT c.id, r.workout_id FROM classes c JOIN results r ON r.session_id = c.id AND r.score_type = 'time'
        WHERE c.box_id = ${NORTHSIDE.id} AND c.coach_id = ${DANA.id} AND c.ends_at <= ${tx.now}
        ORDER BY c.starts_at DESC LIMIT 1)
      ORDER BY arrival DESC LIMIT 3)
    RETURNING session_id, workout_id, user_id, score_sec, rx, created_at`;
  for (const { sessionId, workoutId, userId, scoreSec, rx, createdAt: editedAt } of taken) {
    const values = { scoreSec: formatTime(scoreSec), rounds: '', reps: '', capped: false, rx };
    await mergeDraftEntries(tx, { boxId: NORTHSIDE.id, sessionId, coachId: DANA.id }, [
      { userId, workoutId, values, editedAt },
    ]);
  }
};

export const seed = async ({ tx, now }) => {
  for (const [name, coach, daysAgo, text] of NOTES) {
    const athleteId = NORTHSIDE.people.find((person) => person.name === name).id;
    const at = new Date(epochMs(now) - daysAgo * DAY_MS).toISOString();
    await upsertNote(tx, { id: demoId('note', text), boxId: NORTHSIDE.id, athleteId, coachId: coach.id, text, at });
  }
};

// The first results are made by a top-up too, and podiums only after this.
export const topUp = async ({ tx, since }) => {
  if (!since) await leaveDraft(tx);
};
