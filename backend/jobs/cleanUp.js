import { DAY_MS, epochMs } from '@kettlehour/rules/time';
import {
  deleteAbandonedJobs,
  deleteExpiredCodes,
  deleteExpiredCounters,
  deleteExpiredLogins,
  deleteRepliesBefore,
} from '../database/queries/cleanUp.js';

const REPLY_KEPT_MS = 2 * DAY_MS;

export default {
  cleanUp: {
    cron: '*/10 * * * *',
    run: async ({ db, now }) => {
      await deleteExpiredLogins(db, now);
      await deleteExpiredCodes(db, now);
      await deleteRepliesBefore(db, new Date(epochMs(now) - REPLY_KEPT_MS));
      await deleteExpiredCounters(db, epochMs(now));
      await deleteAbandonedJobs(db);
    },
  },
};
