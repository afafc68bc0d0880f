import { monthsToClose } from '@kettlehour/rules/monthlyRanking';
import { listMonthStatuses } from '../database/queries/months.js';
import { announceFeed } from '../services/announcements.js';
import { closeMonthsOf } from '../services/months.js';
import { congratulatePodium } from '../services/podiums.js';

export default {
  revealPodium: { run: ({ payload, write }) => write((tx) => announceFeed(tx, payload.boxId)) },
  congratulatePodium: { run: ({ payload, write }) => write((tx) => congratulatePodium(tx, payload.sessionId)) },
  closeMonths: {
    // Midnight falls on a quarter of an hour in every zone.
    cron: '1,16,31,46 * * * *',
    run: async ({ db, now, write }) => {
      const due = (await listMonthStatuses(db)).filter((box) => monthsToClose(box, now).length > 0);
      for (const { id } of due) await write((tx) => closeMonthsOf(tx, id), [id]);
    },
  },
};
