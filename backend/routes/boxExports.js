import { classExportQuery, exportQuery } from '@kettlehour/rules/inputs/reports';
import { exportAttendance, exportMembers, exportMemberships, exportResults } from '../controllers/boxExports.js';
import { admin } from '../middleware/access.js';

const csv = { access: admin(), rate: 'exports', query: exportQuery };

export default {
  'GET /boxes/:id/exports/memberships.csv': { ...csv, handle: exportMemberships },
  'GET /boxes/:id/exports/attendance.csv': { ...csv, query: classExportQuery, handle: exportAttendance },
  'GET /boxes/:id/exports/results.csv': { ...csv, query: classExportQuery, handle: exportResults },
  'GET /boxes/:id/exports/members.csv': { ...csv, handle: exportMembers },
};
