import { date, id, optional, whole } from '@kettlehour/rules/inputs/fields';
import {
  bodyMetricInput,
  logbookChangesQuery,
  logbookImportInput,
  measureRenameInput,
  movementInput,
  prEntryInput,
} from '@kettlehour/rules/inputs/progress';
import { removeBodyMetric, renameMeasure, saveBodyMetric, showBodyMetrics } from '../controllers/bodyMetrics.js';
import { showLogbook, showLogbookChanges } from '../controllers/logbook.js';
import { importLogbook, readImport, showImports, undoImport } from '../controllers/logbookImports.js';
import { removeMovement, saveMovement, showMovements } from '../controllers/movements.js';
import { removePrEntry, savePrEntry, showPrEntries } from '../controllers/prEntries.js';
import { signedIn } from '../middleware/access.js';
import { fileUpload } from '../middleware/fileUpload.js';
import { pageQuery } from '../paging.js';

const logbookQuery = pageQuery(date(), whole(0, Number.MAX_SAFE_INTEGER)).extend({
  movementId: optional(id('a movement')),
});

export default {
  'GET /movements': { access: signedIn, handle: showMovements },
  'PUT /movements/:id': { access: signedIn, body: movementInput, keyed: true, handle: saveMovement },
  'DELETE /movements/:id': { access: signedIn, keyed: true, handle: removeMovement },
  'GET /logbook': { access: signedIn, query: logbookQuery, handle: showLogbook },
  'GET /logbook/changes': { access: signedIn, query: logbookChangesQuery, handle: showLogbookChanges },
  'GET /me/logbook-imports': { access: signedIn, handle: showImports },
  'POST /me/logbook-imports': {
    access: signedIn,
    rate: 'imports',
    upload: fileUpload,
    body: logbookImportInput,
    prepare: readImport,
    handle: importLogbook,
  },
  'DELETE /me/logbook-imports/:id': { access: signedIn, handle: undoImport },
  'GET /pr-entries': { access: signedIn, handle: showPrEntries },
  'PUT /pr-entries/:id': { access: signedIn, body: prEntryInput, keyed: true, handle: savePrEntry },
  'DELETE /pr-entries/:id': { access: signedIn, keyed: true, handle: removePrEntry },
  'GET /body-metrics': { access: signedIn, handle: showBodyMetrics },
  'POST /body-metrics/rename': { access: signedIn, body: measureRenameInput, handle: renameMeasure },
  'PUT /body-metrics/:id': { access: signedIn, body: bodyMetricInput, keyed: true, handle: saveBodyMetric },
  'DELETE /body-metrics/:id': { access: signedIn, keyed: true, handle: removeBodyMetric },
};
