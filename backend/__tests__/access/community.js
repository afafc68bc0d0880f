import { at, createWorkout, MONDAY } from '../../../test/support/classes.js';
import { createScoredClass, readFeed } from '../../../test/support/community.js';
import { grantPlan } from '../../../test/support/memberships.js';

/** A class that `athlete` attended earlier this morning. */
const finishedClass = async (gym, athlete = gym.member) => {
  await grantPlan(gym, athlete);
  const { id: coachId } = athlete === gym.coach ? gym.admin : gym.coach;
  const session = await createScoredClass(gym, [], { start: at('03:00'), coachId });
  await gym.admin.post(`/classes/${session.id}/walk-ins`, { userId: athlete.id, status: 'checked_in' });
  return session;
};

const onClass = async (gym) => ({ params: { id: (await finishedClass(gym)).id } });

const onCard = async (gym) => {
  await finishedClass(gym);
  const [{ id }] = await readFeed(gym, gym.admin);
  return { params: { id } };
};

const onReview = async (gym) => {
  const author = [gym.admin, gym.coach].find(({ id }) => id === gym.actor.id) ?? gym.member;
  const { id } = await finishedClass(gym, author);
  const body = { stars: 4, text: 'Good pacing advice' };
  await author.put(`/classes/${id}/review`, body);
  return { params: { id }, body };
};

const onMembersReview = async (gym) => {
  const { id } = await finishedClass(gym);
  const review = await gym.member.put(`/classes/${id}/review`, { stars: 1, text: 'Rubbish' });
  return { params: { reviewId: review.id }, body: { seen: review.text } };
};

export default {
  'POST /results': {
    allow: 'member',
    request: async (gym) => ({
      body: {
        sessionId: (await finishedClass(gym)).id,
        userId: gym.member.id,
        capped: true,
        reps: 81,
        rx: true,
        note: 'Banded',
      },
    }),
  },
  'DELETE /classes/:id/results/:userId': {
    allow: 'staff',
    request: async (gym) => ({ params: { id: (await finishedClass(gym, gym.coach)).id, userId: gym.coach.id } }),
  },
  'GET /workouts/:id/my-best': {
    allow: 'member',
    request: async (gym) => ({ params: { id: (await createWorkout(gym)).id } }),
  },
  'GET /classes/:id/leaderboard': {
    allow: 'member',
    request: async (gym) => {
      const { id, workoutId } = await finishedClass(gym);
      return { params: { id }, query: { workoutId } };
    },
  },
  'GET /boxes/:id/boards': { allow: 'member', request: () => ({ query: { date: MONDAY } }) },
  'GET /boxes/:id/feed': { allow: 'member' },
  'PUT /feed-items/:id/cheer': { allow: 'member', request: onCard },
  'DELETE /feed-items/:id/cheer': { allow: 'member', request: onCard },
  'GET /boxes/:id/month': { allow: 'member' },
  'GET /boxes/:id/hall-of-fame': { allow: 'member' },
  'GET /classes/:id/review': { allow: 'member', request: onClass },
  'PUT /classes/:id/review': { allow: 'member', request: onReview },
  'PATCH /classes/:id/review': { allow: 'member', request: onReview },
  'DELETE /classes/:id/review': { allow: 'member', request: onClass },
  'DELETE /boxes/:id/reviews/:reviewId': { allow: 'admin', request: onMembersReview },
  'GET /boxes/:id/review-prompt': { allow: 'member' },
};
