import { bodyMetricInput, movementInput, prEntryInput } from '@kettlehour/rules/inputs/progress';
import { removeBodyMetric, saveBodyMetric, showBodyMetrics } from '../controllers/bodyMetrics.js';
import { removeMovement, saveMovement, showMovements } from '../controllers/movements.js';
import { removePrEntry, savePrEntry, showPrEntries } from '../controllers/prEntries.js';
import { signedIn } from '../middleware/access.js';

export default {
  'GET /movements': { access: signedIn, handle: showMovements },
  'PUT /movements/:id': { access: signedIn, body: movementInput, handle: saveMovement },
  'DELETE /movements/:id': { access: signedIn, handle: removeMovement },
  'GET /pr-entries': { access: signedIn, handle: showPrEntries },
  'PUT /pr-entries/:id': { access: signedIn, body: prEntryInput, handle: savePrEntry },
  'DELETE /pr-entries/:id': { access: signedIn, handle: removePrEntry },
  'GET /body-metrics': { access: signedIn, handle: showBodyMetrics },
  'PUT /body-metrics/:id': { access: signedIn, body: bodyMetricInput, handle: saveBodyMetric },
  'DELETE /body-metrics/:id': { access: signedIn, handle: removeBodyMetric },
};
