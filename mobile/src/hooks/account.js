import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import i18n from '../i18n';
import { eraseLostAccess } from '../services/lostAccess';
import { useServices } from '../services/ServicesContext';
import { eraseAccount } from '../stores/account';
import { toast } from '../stores/messages';
import { phoneDate } from '../utils/dateText';
import { useMe } from './me';
import { useRead, useWrite } from './server';

const useUserWrite = (write, refreshes) => {
  const queryClient = useQueryClient();
  return useWrite(write, {
    refreshes,
    onDone: (user) => queryClient.setQueryData(queryKeys.me(), (me) => ({ ...me, user })),
  });
};

/** Takes `name`, `weightUnit` or both. */
export const useEditProfile = () => useUserWrite((api, changes) => api.account.edit(changes));

/** Takes a picked photo's `upload`, or nothing to remove the photo. */
export const useSetPhoto = () =>
  useUserWrite((api, upload) => (upload ? api.account.setPhoto(upload) : api.account.removePhoto()));

export const useChangePassword = () =>
  useWrite((api, body) => api.account.changePassword(body), {
    onDone: () => toast.success(i18n.t('account.password.changed')),
  });

/** Takes a new `email` with the `password`, or nothing for the address that the account has. */
export const useRequestEmailCode = (onDone) =>
  useWrite(({ account }, change) => (change ? account.requestEmailChange(change) : account.requestEmailCode()), {
    onDone,
  });

export const useConfirmEmail = () => {
  const { email } = useMe().user;
  const confirmEmail = async (api, body) => {
    const user = await api.account.confirmEmail(body);
    toast.success(i18n.t(user.email === email ? 'account.email.confirmed' : 'account.email.changed'));
    return user;
  };
  // A proved address may have invitations.
  return useUserWrite(confirmEmail, [SUBJECTS.me]);
};

export const boxInfoRead = (boxId) => [queryKeys.boxInfo(boxId), (api) => api.account.boxInfo(boxId)];

export const useBoxInfo = () => useRead(...boxInfoRead(useMe().box.id));

export const useEditCoachProfile = () => {
  const { box } = useMe();
  return useWrite((api, body) => api.account.editCoachProfile(box.id, body), {
    refreshes: [SUBJECTS.boxInfo, SUBJECTS.class],
    onDone: () => toast.success(i18n.t('account.coach.saved')),
  });
};

export const useExport = () => {
  const { share } = useServices();
  return useWrite(async (api) =>
    share({
      json: JSON.stringify(await api.account.exportData(), null, 2),
      fileName: `kettlehour-${phoneDate(Date.now())}.json`,
    }),
  );
};

/** The boxes whose only admin I am, each with `hasOthers` if anyone could take it over. */
export const useHandOvers = () =>
  useRead(queryKeys.handOvers(), (api) => api.account.handOvers(), { staleTime: 0, meta: { keep: false } });

/** Leaves the chosen box, with any `successorId`; or closes it, given its typed `name`. */
export const useLeaveBox = () => {
  const { box } = useMe();
  const queryClient = useQueryClient();
  return useWrite(
    ({ account }, { name, successorId }) =>
      name ? account.closeBox(box.id, name) : account.leaveBox(box.id, successorId),
    {
      refreshes: [SUBJECTS.me, SUBJECTS.calendar, SUBJECTS.inbox],
      onDone: (_answer, { name }) => {
        const me = queryClient.getQueryData(queryKeys.me());
        const boxes = me.boxes.filter(({ id }) => id !== box.id);
        eraseLostAccess(queryClient, boxes);
        queryClient.setQueryData(queryKeys.me(), { ...me, boxes });
        toast.success(i18n.t(name ? 'account.close.done' : 'account.leave.done', { name: box.name }));
      },
    },
  );
};

export const useDeleteAccount = () => {
  const { user } = useMe();
  return useWrite((api, body) => api.account.remove(body), { onDone: () => eraseAccount(user.id) });
};
