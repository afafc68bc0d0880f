import { instant, whole } from '@kettlehour/rules/inputs/fields';
import { deviceInput, notificationPrefsInput } from '@kettlehour/rules/inputs/notifications';
import { readInbox, readNotification, showInbox, showUnreadCount } from '../controllers/inbox.js';
import { changePrefs, forgetDevice, registerDevice, showPrefs } from '../controllers/notificationPrefs.js';
import { signedIn } from '../middleware/access.js';
import { pageQuery } from '../paging.js';

const inboxPage = pageQuery(instant(), whole(0, Number.MAX_SAFE_INTEGER));

export default {
  'GET /notifications': { access: signedIn, query: inboxPage, handle: showInbox },
  'GET /notifications/unread': { access: signedIn, handle: showUnreadCount },
  'POST /notifications/read': { access: signedIn, handle: readInbox },
  'POST /notifications/:id/read': { access: signedIn, handle: readNotification },
  'GET /me/notification-prefs': { access: signedIn, handle: showPrefs },
  'PATCH /me/notification-prefs': { access: signedIn, body: notificationPrefsInput, handle: changePrefs },
  'PUT /me/device': { access: signedIn, body: deviceInput, handle: registerDevice },
  'DELETE /me/device': { access: signedIn, handle: forgetDevice },
};
