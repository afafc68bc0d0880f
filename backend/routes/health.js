import { checkHealth, checkJobs } from '../controllers/health.js';
import { anyone } from '../middleware/access.js';

export default {
  'GET /health': { access: anyone, handle: checkHealth },
  'GET /health/jobs': { access: anyone, handle: checkJobs },
};
