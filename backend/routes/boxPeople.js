import { removalInput, roleInput } from '@kettlehour/rules/inputs/boxes';
import { id, instant, optional, paragraph } from '@kettlehour/rules/inputs/fields';
import {
  changeRole,
  letPersonBack,
  removePerson,
  showLapsedPeople,
  showPeople,
  showPerson,
  showRemovedPeople,
} from '../controllers/boxPeople.js';
import { admin, staff } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const lapsedQuery = pageQuery(instant(), id()).extend({ search: optional(paragraph(200)) });

export default {
  'GET /boxes/:id/members': { access: staff(), handle: showPeople },
  'GET /boxes/:id/lapsed-members': { access: staff(), query: lapsedQuery, handle: showLapsedPeople },
  'GET /boxes/:id/members/:userId': { access: admin(), handle: showPerson },
  'PATCH /boxes/:id/members/:userId': { access: admin(), body: roleInput, handle: changeRole },
  'DELETE /boxes/:id/members/:userId': { access: admin(), body: removalInput, handle: removePerson },
  'GET /boxes/:id/removed-members': { access: admin(), query: pageQuery(instant(), id()), handle: showRemovedPeople },
  'DELETE /boxes/:id/removed-members/:userId': { access: admin(), handle: letPersonBack },
};
