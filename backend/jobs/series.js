import { extendSeriesOf } from '../controllers/series.js';
import { listBoxesWithSeries } from '../database/queries/series.js';

export default {
  extendSeries: {
    cron: '17 * * * *',
    run: async ({ db, write }) => {
      for (const { boxId } of await listBoxesWithSeries(db)) await write((tx) => extendSeriesOf(tx, boxId), [boxId]);
    },
  },
};
