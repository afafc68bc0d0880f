import { monthReportQuery } from '@kettlehour/rules/inputs/reports';
import { listSlipping, setContacted, showMonthReport, undoContacted } from '../controllers/reports.js';
import { admin } from '../middleware/access.js';

export default {
  'GET /boxes/:id/month-report': { access: admin(), query: monthReportQuery, handle: showMonthReport },
  'GET /boxes/:id/slipping': { access: admin(), handle: listSlipping },
  'PUT /boxes/:id/members/:userId/contacted': { access: admin(), handle: setContacted },
  'DELETE /boxes/:id/members/:userId/contacted': { access: admin(), handle: undoContacted },
};
