import { randomUUID } from 'node:crypto';
import { addPause, endPause, membershipsAfter, pauseImpact } from '@kettlehour/rules/pauses';
import { requireAgreed } from '@kettlehour/rules/previews';
import { dateIn } from '@kettlehour/rules/time';
import { listCheckInDates, listMemberships } from '../database/queries/memberships.js';
import { withToken } from '../secrets.js';
import { previewBookings } from '../services/bookings.js';
import {
  afterMembershipChanged,
  checkSold,
  notifyOfMembership,
  savePeriod,
  saveRenewals,
} from '../services/membershipChanges.js';
import { requireMembership } from '../services/memberships.js';

// A preview and the write that follows it make the same decision. The preview describes it, and the write stores it.

const loadHeld = async ({ tx, box, params, now }) => {
  const membership = checkSold(await requireMembership(tx, params.id));
  const memberships = await listMemberships(tx, box, membership.userId, now);
  return { membership, memberships, today: dateIn(now, box.timeZone) };
};

const decidePause = async (call) => {
  const { from, to, note = null } = call.body;
  const held = await loadHeld(call);
  const checkInDates = await listCheckInDates(call.tx, call.box, held.membership, { from, to });
  const pause = { id: randomUUID(), from, to, note };
  return { ...held, ...addPause(held.membership, pause, { ...held, checkInDates }), reason: 'paused' };
};

const decideResumption = async (call) => {
  const held = await loadHeld(call);
  return { ...held, ...endPause(held.membership, call.params.pauseId, held), reason: 'resumed' };
};

const describe = async ({ tx, box }, decision) => {
  const memberships = membershipsAfter(decision.memberships, decision);
  const bookings = await previewBookings(tx, { boxId: box.id, userId: decision.membership.userId, memberships });
  return withToken(pauseImpact(decision, bookings));
};

const store = async (call, decision) => {
  const { impactToken, note } = call.body;
  if (impactToken) requireAgreed(await describe(call, decision), impactToken);
  const { membership, memberships, reason, days: pause } = decision;
  const [own, ...renewals] = decision.changed;
  await savePeriod(call, membership, own, { reason, pause });
  await saveRenewals(call, memberships, renewals);
  const saved = await afterMembershipChanged(call, membership);
  const renewalStart = renewals.find(({ start }) => start > own.end)?.start;
  await notifyOfMembership(call, [saved.userId], `membership_${reason}`, saved, { pause, note, renewalStart });
  return saved;
};

export const previewPause = async (call) => describe(call, await decidePause(call));

export const pauseMembership = async (call) => store(call, await decidePause(call));

export const previewResumption = async (call) => describe(call, await decideResumption(call));

export const resumeMembership = async (call) => store(call, await decideResumption(call));
