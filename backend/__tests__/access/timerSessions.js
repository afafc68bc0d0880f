import { randomUUID } from 'node:crypto';
import { block, work } from '../../../test/support/plans.js';
import { timerSession } from '../../../test/support/timerSessions.js';

const body = timerSession({
  mode: 'intervals',
  config: { leadIn: 10, blocks: [block(3, work(240, 'Row'))], scoreType: 'rounds_reps' },
  roundReps: [4],
  splitSteps: [0, 1, 2],
  title: 'Cindy',
  sessionId: randomUUID(),
  workoutId: randomUUID(),
  result: { rounds: 3, reps: 4, rx: true },
});

export default {
  'GET /timer-sessions': {
    allow: 'signedIn',
    request: () => ({ query: { mode: 'amrap', workoutKey: 'amrap/0/0/0/720/cindy' } }),
  },
  'GET /timer-sessions/summary': { allow: 'signedIn' },
  'PUT /timer-sessions/:id': { allow: 'signedIn', request: () => ({ params: { id: randomUUID() }, body }) },
  'DELETE /timer-sessions/:id': {
    allow: ['member'],
    request: async ({ member }) => ({ params: { id: (await member.put(`/timer-sessions/${randomUUID()}`, body)).id } }),
  },
};
