import {
  classChangeInput,
  classInput,
  classScopeInput,
  scheduleInput,
  seriesInput,
} from '@kettlehour/rules/inputs/classes';
import {
  changeClass,
  createClass,
  createSeries,
  deleteClass,
  previewChange,
  previewDeletion,
} from '../controllers/classes.js';
import { showClass, showSchedule } from '../controllers/schedule.js';
import { admin, member, staff } from '../middleware/access.js';

const classStaff = staff('classes', 'class');
const classAdmin = admin('classes', 'class');

export default {
  'GET /boxes/:id/schedule': { access: member(), query: scheduleInput, handle: showSchedule },
  'GET /classes/:id': { access: member('classes', 'class'), handle: showClass },
  'POST /boxes/:id/classes': { access: admin(), body: classInput, handle: createClass },
  'POST /boxes/:id/class-series': { access: admin(), body: seriesInput, handle: createSeries },
  'PATCH /classes/:id': { access: classStaff, body: classChangeInput, handle: changeClass },
  'POST /classes/:id/change-impact': { access: classStaff, body: classChangeInput, handle: previewChange },
  'DELETE /classes/:id': { access: classAdmin, query: classScopeInput, handle: deleteClass },
  'GET /classes/:id/delete-impact': { access: classAdmin, query: classScopeInput, handle: previewDeletion },
};
