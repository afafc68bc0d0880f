import { roleInput } from '@kettlehour/rules/inputs/boxes';
import { id, instant, optional, paragraph } from '@kettlehour/rules/inputs/fields';
import { changeRole, removePerson, showLapsedPeople, showPeople, showPerson } from '../controllers/boxPeople.js';
import { admin, staff } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const lapsedQuery = pageQuery(instant(), id()).extend({ search: optional(paragraph(200)) });

export default {
  'GET /boxes/:id/members': { access: staff(), handle: showPeople },
  'GET /boxes/:id/lapsed-members': { access: staff(), query: lapsedQuery, handle: showLapsedPeople },
  'GET /boxes/:id/members/:userId': { access: admin(), handle: showPerson },
  'PATCH /boxes/:id/members/:userId': { access: admin(), body: roleInput, handle: changeRole },
  'DELETE /boxes/:id/members/:userId': { access: admin(), handle: removePerson },
};
