import { SUBJECTS } from '@kettlehour/rules/events';
import { formatPrice } from '@kettlehour/rules/prices';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { mostUrgent, membershipView } from '@kettlehour/rules/renewals';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import i18n from '../i18n';
import { MY_BOOKING_SUBJECTS } from '../services/liveUpdates';
import { toast } from '../stores/messages';
import { queueWrite } from '../stores/outbox';
import { useBoxToday, useMe } from './me';
import { useUnsynced } from './outbox';
import { useRead, useWrite } from './server';

// A list that was saved on the phone days ago still counts down.
const useMemberships = (queryKey, read) => {
  const today = useBoxToday();
  const select = useCallback((memberships) => memberships.map((each) => membershipView(each, today)), [today]);
  return useRead(queryKey, read, { select });
};

export const myMembershipsRead = (boxId, userId) => [
  queryKeys.memberships(boxId, userId),
  (api) => api.memberships.mine(boxId),
];

export const useMyMemberships = () => {
  const { box, user } = useMe();
  return useMemberships(...myMembershipsRead(box.id, user.id));
};

export const personMembershipsRead = (boxId, userId) => [
  queryKeys.memberships(boxId, userId),
  (api) => api.memberships.ofPerson(boxId, userId),
];

export const usePersonMemberships = (userId) => useMemberships(...personMembershipsRead(useMe().box.id, userId));

export const requestsRead = (boxId) => [queryKeys.membershipRequests(boxId), (api) => api.memberships.requests(boxId)];

export const useRequests = () => useRead(...requestsRead(useMe().box.id));

export const ledgerRead = (id) => [queryKeys.ledger(id), (api) => api.memberships.ledger(id)];

export const useLedger = (id) => useRead(...ledgerRead(id));

/** The most urgent of my memberships, leaving out those whose dismissal is still on its way. */
export const useReminder = (mine) => {
  const today = useBoxToday();
  const dismissedIds = useUnsynced('reminder', mine).map(({ data }) => data.id);
  const overlay = (each) => (dismissedIds.includes(each.id) ? { ...each, reminderDismissed: true } : each);
  return mine.data && mostUrgent(mine.data.map(overlay), today);
};

export const queueDismissal = ({ id, name }) =>
  queueWrite({
    kind: 'reminder',
    record: `reminder/${id}`,
    title: i18n.t('memberships.reminder.queued', { name }),
    data: { id },
    refreshes: [SUBJECTS.memberships],
    call: (api) => api.memberships.dismissReminder(id),
  });

/** A write that answers with the changed membership, or with nothing when it removes the request that it was given. */
const useMembershipWrite = (write, outcome, isShownBy) => {
  const queryClient = useQueryClient();
  return useWrite((api, input) => write(api.memberships, input), {
    refreshes: [SUBJECTS.admin, SUBJECTS.people, SUBJECTS.plans, ...MY_BOOKING_SUBJECTS],
    isShownBy,
    onDone: (saved, input) => {
      const membership = saved || input;
      const { id, boxId, userId, name, priceMinor, phase } = membership;
      const others = (list) => list?.filter((each) => each.id !== id);
      queryClient.setQueryData(queryKeys.membershipRequests(boxId), others);
      queryClient.setQueryData(queryKeys.memberships(boxId, userId), (memberships) =>
        memberships && saved ? [saved, ...others(memberships)] : others(memberships),
      );
      const context = phase === 'pending' && priceMinor === 0 ? 'free' : phase;
      toast.success(i18n.t(`memberships.done.${outcome}`, { name, price: formatPrice(membership), context }));
    },
  });
};

const requestsIn = (memberships) => memberships.filter(({ status }) => status === 'pending');

const isSettled = (memberships, { id }) => !requestsIn(memberships).some((request) => request.id === id);

export const useRequestPlan = () => {
  const { box, user } = useMe();
  const isRequested = (memberships, planId) =>
    requestsIn(memberships).some((request) => request.planId === planId && request.userId === user.id);
  return useMembershipWrite((calls, planId) => calls.request(box.id, planId), 'requested', isRequested);
};

export const useWithdraw = () => useMembershipWrite((calls, { id }) => calls.withdraw(id), 'withdrawn', isSettled);

export const useActivate = () => useMembershipWrite((calls, { id }) => calls.activate(id), 'activated', isSettled);

export const useDecline = () => useMembershipWrite((calls, { id }) => calls.decline(id), 'declined', isSettled);

export const useGrant = (userId) => {
  const { box } = useMe();
  return useMembershipWrite((calls, body) => calls.grant(box.id, userId, body), 'granted');
};

export const useAdjust = (id) => useMembershipWrite((calls, changes) => calls.adjust(id, changes), 'adjusted');

export const useEnd = (id) => {
  const isEnded = (memberships) => memberships.some((each) => each.id === id && each.endedOn);
  return useMembershipWrite((calls) => calls.end(id), 'ended', isEnded);
};

/** `preview` takes the same as `write`, and only gives its impact. */
export const usePause = (id) => ({
  preview: useWrite((api, pause) => api.memberships.pauseImpact(id, pause)),
  write: useMembershipWrite((calls, pause) => calls.pause(id, pause), 'paused'),
});

/** Both take `{pauseId}`. */
export const useEndPause = (id) => ({
  preview: useWrite((api, input) => api.memberships.endPauseImpact(id, input), { refreshes: [SUBJECTS.memberships] }),
  write: useMembershipWrite((calls, input) => calls.endPause(id, input), 'resumed'),
});
