import { isValidOn } from '@kettlehour/rules/memberships';
import { addDays, dateIn } from '@kettlehour/rules/time';
import { grantMembership } from '../../backend/controllers/membershipChanges.js';
import { pauseMembership } from '../../backend/controllers/pauses.js';
import { listMemberships } from '../../backend/database/queries/memberships.js';
import { NORTHSIDE } from './gym/boxes.js';
import { ALEX, COLM, SOFIA } from './gym/people.js';

const box = NORTHSIDE;

const pause = async ({ tx, now }, person, daysAhead, note) => {
  const asAdmin = { tx, now, box, user: ALEX };
  const [from, to] = daysAhead.map((days) => addDays(dateIn(now, box.timeZone), days));
  const renew = () =>
    grantMembership({ ...asAdmin, params: { userId: person.id }, body: { planId: box.plans[person.plan].id } });
  const held = (await listMemberships(tx, box, person.id, now)).find((each) => isValidOn(each, from));
  await pauseMembership({ ...asAdmin, params: held ?? (await renew()), body: { from, to, note } });
};

/** One pause that is running and one ahead. They wait for the first top-up, which makes today's memberships. */
export const topUp = async (run) => {
  if (run.since !== null) return;
  await pause(run, COLM, [0, 27], 'Shoulder injury');
  await pause(run, SOFIA, [12, 21], 'Holiday');
};
