import { randomUUID } from 'node:crypto';
import { timerSession } from '../../../test/support/timerSessions.js';

const body = timerSession({ title: 'Cindy', sessionId: randomUUID(), result: { rounds: 3, reps: 4, rx: true } });

export default {
  'GET /timer-sessions': { allow: 'signedIn', request: () => ({ query: { mode: 'amrap' } }) },
  'GET /timer-sessions/summary': { allow: 'signedIn' },
  'PUT /timer-sessions/:id': { allow: 'signedIn', request: () => ({ params: { id: randomUUID() }, body }) },
  'DELETE /timer-sessions/:id': {
    allow: ['member'],
    request: async ({ member }) => ({ params: { id: (await member.put(`/timer-sessions/${randomUUID()}`, body)).id } }),
  },
};
