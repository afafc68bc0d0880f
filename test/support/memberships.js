export const MONTHLY = { name: 'Unlimited Monthly', priceMinor: 13900, currency: 'EUR', durationDays: 30 };
export const PASS = { name: '10-Class Pass', priceMinor: 15000, currency: 'EUR', durationDays: 90, classCount: 10 };
export const THREE_A_WEEK = {
  name: '3× a Week',
  priceMinor: 9900,
  currency: 'EUR',
  durationMonths: 1,
  classesPerWeek: 3,
};

export const createPlan = ({ box, admin }, plan = MONTHLY) => admin.post(`/boxes/${box.id}/plans`, plan);

/** A new plan, and `person`'s pending request for it. */
export const requestPlan = async (gym, person, plan) =>
  person.post(`/boxes/${gym.box.id}/memberships`, { planId: (await createPlan(gym, plan)).id });

/** A new plan, and `person`'s active membership of it. `carried` may hold `start`, `end` and `classesLeft`. */
export const grantPlan = async (gym, person, plan, carried) => {
  const { id: planId } = await createPlan(gym, plan);
  return gym.admin.post(`/boxes/${gym.box.id}/members/${person.id}/memberships`, { planId, ...carried });
};

/** One more of the plan of `membership`, for its holder. */
export const grantAgain = ({ box, admin }, { userId, planId }) =>
  admin.post(`/boxes/${box.id}/members/${userId}/memberships`, { planId });

export const pause = ({ admin }, { id }, from, to, fields) =>
  admin.post(`/memberships/${id}/pauses`, { from, to, ...fields });
