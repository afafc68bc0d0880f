import { roleInput } from '@kettlehour/rules/inputs/boxes';
import { changeRole, removePerson, showPeople } from '../controllers/boxPeople.js';
import { admin, staff } from '../middleware/access.js';

export default {
  'GET /boxes/:id/members': { access: staff(), handle: showPeople },
  'PATCH /boxes/:id/members/:userId': { access: admin(), lock: true, body: roleInput, handle: changeRole },
  'DELETE /boxes/:id/members/:userId': { access: admin(), lock: true, handle: removePerson },
};
