import { randomUUID } from 'node:crypto';
import { addAthlete, createClass } from '../../../test/support/classes.js';
import { typedTime, writeNote } from '../../../test/support/coaching.js';
import { createScoredClass } from '../../../test/support/community.js';

const forStaff = (request) => ({ allow: 'staff', request });

const onClass = async (gym) => ({ params: { id: (await createClass(gym)).id } });
const onAthlete = ({ member }) => ({ params: { userId: member.id } });

export default {
  'GET /classes/:id/roster': forStaff(onClass),
  'PUT /classes/:id/results/:userId': forStaff(async (gym) => {
    const athlete = await addAthlete(gym.server, gym);
    const { id } = await createScoredClass(gym, [athlete]);
    const body = { score: { scoreSec: 300, rx: true }, from: { capped: true, reps: 80, rx: false } };
    return { params: { id, userId: athlete.id }, body };
  }),
  'GET /classes/:id/draft': forStaff(onClass),
  'PUT /classes/:id/draft': forStaff(async (gym) => ({
    ...(await onClass(gym)),
    body: { data: { entries: [typedTime(gym.member, '5:07')] } },
  })),
  'GET /boxes/:id/drafts': forStaff(),
  'GET /boxes/:id/visitors': forStaff(),
  'GET /boxes/:id/athletes/:userId': forStaff(onAthlete),
  'GET /boxes/:id/athletes/:userId/notes': forStaff(onAthlete),
  'PUT /boxes/:id/notes/:noteId': forStaff(({ member }) => ({
    params: { noteId: randomUUID() },
    body: { athleteId: member.id, text: 'Sore wrist' },
  })),
  'DELETE /notes/:id': forStaff(async (gym) => ({
    params: { id: (await writeNote(gym, gym.coach, gym.member, 'Sore wrist')).id },
  })),
  'GET /boxes/:id/analytics': forStaff(() => ({ query: { weeks: '12', whose: 'mine' } })),
  'GET /boxes/:id/reviews': forStaff(() => ({ query: { whose: 'all' } })),
  'GET /classes/:id/reviews': forStaff(onClass),
};
