import { listBoxesWithSeries } from '../database/queries/series.js';
import { extendSeriesOf } from '../services/series.js';

export default {
  extendSeries: {
    cron: '17 * * * *',
    run: async ({ db, write }) => {
      for (const { boxId } of await listBoxesWithSeries(db)) await write((tx) => extendSeriesOf(tx, boxId), [boxId]);
    },
  },
};
