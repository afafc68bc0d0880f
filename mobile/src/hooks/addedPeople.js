import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useAddBox, useMe } from './me';
import { UNCACHED, useRead, useWrite } from './server';

const refreshes = [SUBJECTS.people, SUBJECTS.admin];

// A merge reaches nearly every read.
const EVERYTHING = Object.values(SUBJECTS);

const PREVIEW = { staleTime: 0, ...UNCACHED };

/** Adds someone, or changes `person`. */
export const useSavePerson = (person) => {
  const { box } = useMe();
  return useWrite(
    ({ addedPeople }, body) => (person ? addedPeople.change(box.id, person.id, body) : addedPeople.add(box.id, body)),
    {
      refreshes,
      onDone: ({ name }) => toast.success(i18n.t(person ? 'people.form.saved' : 'people.form.added', { name })),
    },
  );
};

const reportSent = ({ sent, waiting }) => {
  if (sent === 0) toast.info(i18n.t('people.invite.sentAlready'));
  else toast.success(i18n.t(waiting > 0 ? 'people.invite.sentSome' : 'people.invite.sent', { count: sent, waiting }));
};

/** Invites `person`, or else everyone who has an address and no invitation. */
export const useInvite = (person) => {
  const { box } = useMe();
  return useWrite(
    ({ addedPeople }) => (person ? addedPeople.invite(box.id, person.id) : addedPeople.inviteAll(box.id)),
    { refreshes, onDone: reportSent },
  );
};

export const useWithdrawInvitation = (person) => {
  const { box } = useMe();
  return useWrite((api) => api.addedPeople.withdraw(box.id, person.id), {
    refreshes,
    onDone: () => toast.success(i18n.t('people.invite.withdrawn')),
  });
};

export const useMergeImpact = (from, into) => {
  const { box } = useMe();
  const read = (api) => api.addedPeople.mergeImpact(box.id, from.id, into.id);
  return useRead(queryKeys.mergeImpact(box.id, from.id, into.id), read, PREVIEW);
};

/** Takes the `token` of the preview. */
export const useMerge = (from, into) => {
  const { box } = useMe();
  return useWrite((api, impactToken) => api.addedPeople.merge(box.id, from.id, { intoId: into.id, impactToken }), {
    refreshes: EVERYTHING,
    onDone: () => toast.success(i18n.t('people.merge.done', { name: into.name })),
  });
};

export const useInvitation = ({ id }) =>
  useRead(queryKeys.invitation(id), (api) => api.addedPeople.invitation(id), PREVIEW);

/** `accept` takes the `token` of the preview. */
export const useAnswerInvitation = ({ id }) => {
  const queryClient = useQueryClient();
  const answering = (write) => async (api, impactToken) => {
    const answer = await write(api.addedPeople, impactToken);
    queryClient.setQueryData(queryKeys.me(), (me) => ({
      ...me,
      invitations: me.invitations?.filter((open) => open.id !== id),
    }));
    return answer;
  };
  const accept = answering((calls, impactToken) => calls.accept(id, { impactToken }));
  const decline = answering((calls) => calls.decline(id));
  return { accept: useAddBox(accept, EVERYTHING), decline: useWrite(decline, { refreshes: [SUBJECTS.me] }) };
};
