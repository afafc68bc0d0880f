import { listBoxesWithDue } from '../database/queries/weeklyBookings.js';
import { forEachBox } from '../services/eachBox.js';
import { bookSomeDue } from '../services/weeklyBookings.js';
import { retryWeekly } from '../services/weeklyUpkeep.js';

/** Each step is a transaction, so the box's other writes get their turns in between. */
const bookAllDue = async ({ write }, boxId) => {
  let hasMore = true;
  while (hasMore) hasMore = await write((tx) => bookSomeDue(tx, boxId), [boxId]);
};

export default {
  bookWeeklyClasses: {
    cron: '* * * * *',
    run: async (context) => {
      const due = await listBoxesWithDue(context.db, context.now);
      await forEachBox(context, due, ({ boxId }) => bookAllDue(context, boxId));
    },
  },
  bookWeeklyClassesOf: { run: (context) => bookAllDue(context, context.payload.boxId) },
  retryWeeklyClasses: { run: ({ payload, write }) => write(async (tx) => retryWeekly(tx, payload), [payload.boxId]) },
};
