import { copyInput, programmingQuery } from '@kettlehour/rules/inputs/programming';
import { copyProgramming, previewCopy, showProgramming } from '../controllers/programming.js';
import { staff } from '../middleware/access.js';

export default {
  'GET /boxes/:id/programming': { access: staff(), query: programmingQuery, handle: showProgramming },
  'GET /boxes/:id/programming/copy-impact': { access: staff(), query: copyInput, handle: previewCopy },
  'POST /boxes/:id/programming/copy': { access: staff(), body: copyInput, handle: copyProgramming },
};
