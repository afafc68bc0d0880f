import { SHOWING_BALANCES } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { useConfirm } from './questions';
import { reportFailure, useRead, useWrite } from './server';

export const renewalsDueRead = (boxId) => [queryKeys.renewalsDue(boxId), (api) => api.renewals.due(boxId)];

export const useRenewalsDue = () => useRead(...renewalsDueRead(useMe().box.id));

export const usePaidRenewals = () => {
  const { box } = useMe();
  return useRead(queryKeys.paidRenewals(box.id), (api) => api.renewals.paid(box.id));
};

const useDeskWrite = (write, onDone) =>
  useWrite((api, input) => write(api.renewals, input), { refreshes: SHOWING_BALANCES, onDone });

const saying =
  (key) =>
  (_answer, { member }) =>
    toast.success(i18n.t(`renewals.${key}`, { name: member.name }));

/** Takes a row that is due. `onDone` gets its renewal, then the row. */
export const useRenew = (onDone) => useDeskWrite((calls, { id }) => calls.renew(id), onDone);

/** `run` takes a renewal with its `member`, and asks if that would cost them bookings. */
export const useUndoRenewal = (onDone) => {
  const confirm = useConfirm();
  const { send, busy } = useDeskWrite(
    (calls, { id, cancelBookings }) => calls.undo(id, { cancelBookings }),
    saying('undone'),
  );
  const run = (renewal) =>
    send(renewal).then(onDone, async (error) => {
      if (error.code !== 'has_bookings') return reportFailure(error, () => run(renewal));
      const question = {
        title: i18n.t('renewals.undoTitle'),
        message: `${error.message}.`,
        yes: i18n.t('renewals.undo'),
      };
      return (await confirm(question)) && run({ ...renewal, cancelBookings: true });
    });
  return { run, busy };
};

/** Takes a visit that is owed. */
export const useWaive = () => useDeskWrite((calls, { id }) => calls.waive(id), saying('owing.waived'));

/** Takes one with the `planId` to sell, or with none to use a membership that they hold. */
export const useSettle = () =>
  useDeskWrite((calls, { id, planId }) => calls.settle(id, planId), saying('owing.settled'));
