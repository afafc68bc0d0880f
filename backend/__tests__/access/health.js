import { saveHeartbeat } from '../../database/queries/jobRunners.js';

export default {
  'GET /health': { allow: 'anyone' },
  'GET /health/jobs': { allow: 'anyone', request: ({ server }) => saveHeartbeat(server.db, 'a', 0).then(() => ({})) },
};
