import { planInput } from '@kettlehour/rules/inputs/memberships';
import { createPlan, editPlan, listAllPlans, listPlans, removePlan, restorePlan } from '../controllers/plans.js';
import { admin, member } from '../middleware/access.js';

const planChange = { access: admin('plans', 'plan'), lock: true };

export default {
  'GET /boxes/:id/plans': { access: member(), handle: listPlans },
  'GET /boxes/:id/plans/all': { access: admin(), handle: listAllPlans },
  'POST /boxes/:id/plans': { access: admin(), body: planInput, handle: createPlan },
  'PUT /plans/:id': { ...planChange, body: planInput, handle: editPlan },
  'DELETE /plans/:id': { ...planChange, handle: removePlan },
  'POST /plans/:id/restore': { ...planChange, handle: restorePlan },
};
