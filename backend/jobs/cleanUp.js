import { DAY_MS, epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { deletePastAwayRanges } from '../database/queries/awayRanges.js';
import {
  deleteAbandonedJobs,
  deleteExpiredCodes,
  deleteExpiredCounters,
  deleteExpiredLogins,
  deleteRepliesBefore,
} from '../database/queries/cleanUp.js';
import { deleteDeletionRequestsBefore } from '../database/queries/deletionRequests.js';
import { deleteExpiredEmailCodes, deleteFormerEmailsBefore } from '../database/queries/emails.js';
import { deleteInvitationCountsBefore } from '../database/queries/invitations.js';
import { deleteUnprovedMailBefore } from '../database/queries/mail.js';

const REPLY_KEPT_MS = 2 * DAY_MS;
const MAIL_RETRIED_MS = 5 * DAY_MS;
const DELETION_REQUEST_KEPT_MS = 60 * MINUTE_MS;

export default {
  cleanUp: {
    cron: '*/10 * * * *',
    run: async ({ db, now }) => {
      await deleteExpiredLogins(db, now);
      await deleteExpiredCodes(db, now);
      await deleteExpiredEmailCodes(db, now);
      await deleteDeletionRequestsBefore(db, new Date(epochMs(now) - DELETION_REQUEST_KEPT_MS));
      await deleteFormerEmailsBefore(db, new Date(epochMs(now) - MAIL_RETRIED_MS));
      await deleteUnprovedMailBefore(db, new Date(epochMs(now) - DAY_MS));
      await deleteInvitationCountsBefore(db, new Date(epochMs(now) - DAY_MS));
      await deleteRepliesBefore(db, new Date(epochMs(now) - REPLY_KEPT_MS));
      await deleteExpiredCounters(db, epochMs(now));
      await deletePastAwayRanges(db, now);
      await deleteAbandonedJobs(db);
    },
  },
};
