import { listBoxesWithMonthToClose } from '../database/queries/months.js';
import { forEachBox } from '../services/eachBox.js';
import { announceFeed } from '../services/events.js';
import { closeMonthsOf } from '../services/months.js';
import { congratulatePodium } from '../services/podiums.js';

export default {
  revealPodium: { run: ({ payload, write }) => write((tx) => announceFeed(tx, payload.boxId)) },
  congratulatePodium: { run: ({ payload, write }) => write((tx) => congratulatePodium(tx, payload.sessionId)) },
  closeMonths: {
    // Midnight falls on a quarter of an hour in every zone.
    cron: '1,16,31,46 * * * *',
    run: async (context) => {
      const due = await listBoxesWithMonthToClose(context.db, context.now);
      await forEachBox(context, due, ({ boxId }) => context.write((tx) => closeMonthsOf(tx, boxId), [boxId]));
    },
  },
};
