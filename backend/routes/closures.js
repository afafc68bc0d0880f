import { closureInput } from '@kettlehour/rules/inputs/closures';
import { createClosure, previewClosure, reopen, showClosures } from '../controllers/closures.js';
import { admin, member } from '../middleware/access.js';

export default {
  'GET /boxes/:id/closures': { access: member(), handle: showClosures },
  'POST /boxes/:id/closures': { access: admin(), body: closureInput, handle: createClosure },
  'POST /boxes/:id/closure-impact': { access: admin(), body: closureInput, handle: previewClosure },
  'DELETE /closures/:id': { access: admin('closures', 'closure'), handle: reopen },
};
