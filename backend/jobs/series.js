import { listBoxesToExtend } from '../database/queries/series.js';
import { forEachBox } from '../services/eachBox.js';
import { extendSeriesOf } from '../services/series.js';

export default {
  extendSeries: {
    cron: '17 * * * *',
    run: async (context) => {
      const due = await listBoxesToExtend(context.db, context.now);
      await forEachBox(context, due, ({ boxId }) => context.write((tx) => extendSeriesOf(tx, boxId), [boxId]));
    },
  },
};
