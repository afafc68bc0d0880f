import { boxAnnouncementInput, classAnnouncementInput } from '@kettlehour/rules/inputs/announcements';
import {
  sendToBox,
  sendToClass,
  showBoxAnnouncements,
  showBoxReach,
  showClassAnnouncements,
  showClassReach,
  takeDown,
} from '../controllers/announcements.js';
import { admin, member, staff } from '../middleware/access.js';

const classStaff = staff('classes', 'class');

export default {
  'GET /boxes/:id/announcements': { access: member(), handle: showBoxAnnouncements },
  'GET /boxes/:id/announcement-reach': { access: admin(), handle: showBoxReach },
  'POST /boxes/:id/announcements': { access: admin(), body: boxAnnouncementInput, handle: sendToBox },
  'GET /classes/:id/announcements': { access: classStaff, handle: showClassAnnouncements },
  'GET /classes/:id/announcement-reach': { access: classStaff, handle: showClassReach },
  'POST /classes/:id/announcements': { access: classStaff, body: classAnnouncementInput, handle: sendToClass },
  'DELETE /announcements/:id': { access: staff('announcements', 'message'), handle: takeDown },
};
