import { changesInput } from '@kettlehour/rules/inputs/changes';
import { planInput } from '@kettlehour/rules/inputs/memberships';
import {
  changePlan,
  createPlan,
  editPlan,
  listAllPlans,
  listPlans,
  removePlan,
  restorePlan,
} from '../controllers/plans.js';
import { admin, member } from '../middleware/access.js';

const planAdmin = admin('plans', 'plan');

export default {
  'GET /boxes/:id/plans': { access: member(), handle: listPlans },
  'GET /boxes/:id/plans/all': { access: admin(), handle: listAllPlans },
  'POST /boxes/:id/plans': { access: admin(), body: planInput, handle: createPlan },
  'PUT /plans/:id': { access: planAdmin, body: planInput, handle: editPlan },
  'PATCH /plans/:id': { access: planAdmin, body: changesInput, handle: changePlan },
  'DELETE /plans/:id': { access: planAdmin, handle: removePlan },
  'POST /plans/:id/restore': { access: planAdmin, handle: restorePlan },
};
