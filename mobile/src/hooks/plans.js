import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { useRead, useWrite } from './server';

const refreshes = [SUBJECTS.plans, SUBJECTS.admin];

/** Those on sale, and the unlisted ones that I hold. */
export const usePlans = () => {
  const { box } = useMe();
  return useRead(queryKeys.plans(box.id), (api) => api.memberships.plans(box.id));
};

export const allPlansRead = (boxId) => [queryKeys.allPlans(boxId), (api) => api.memberships.allPlans(boxId)];

/** For admins: unlisted and archived plans too, each with its `holders`. */
export const useAllPlans = (options) => useRead(...allPlansRead(useMe().box.id), options);

const unarchived = (plans) => plans.filter(({ archived }) => !archived);

export const useGrantablePlans = () => useAllPlans({ select: unarchived });

/** The writes of one plan's form. With no `planId`, `save` makes a new plan. */
export const usePlanWrites = (planId) => {
  const { box } = useMe();
  const tell = (outcome) => toast.success(i18n.t(`memberships.planForm.${outcome}`));
  const tellOnSale = ({ listed }) => tell(listed ? 'created' : 'createdUnlisted');
  return {
    save: useWrite(
      ({ memberships }, plan) => (planId ? memberships.editPlan(planId, plan) : memberships.createPlan(box.id, plan)),
      { refreshes, onDone: planId ? () => tell('saved') : tellOnSale },
    ),
    remove: useWrite((api) => api.memberships.removePlan(planId), {
      refreshes,
      onDone: ({ archived }) => tell(archived ? 'archived' : 'deleted'),
    }),
    restore: useWrite((api) => api.memberships.restorePlan(planId), { refreshes, onDone: tellOnSale }),
  };
};
