import { showOverview } from '../controllers/overview.js';
import { admin } from '../middleware/access.js';

export default {
  'GET /boxes/:id/overview': { access: admin(), handle: showOverview },
};
