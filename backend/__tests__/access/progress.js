import { fileForm } from '../../../test/support/files.js';
import { exportOf, importLogbook, latestImport } from '../../../test/support/logbookImports.js';
import { addMovement, LIFT, logEntry, logReading, SLED_PUSH, WAIST } from '../../../test/support/progress.js';

// Each write names a row of the member's, which nobody else may touch.
const onMembers = (arrange, bodyOf) => ({
  allow: ['member'],
  request: async ({ member }) => {
    const row = await arrange(member);
    return { params: { id: row.id }, body: bodyOf?.(row) };
  },
});

export default {
  'GET /movements': { allow: 'signedIn' },
  'PUT /movements/:id': onMembers(addMovement, () => SLED_PUSH),
  'DELETE /movements/:id': onMembers(addMovement),
  'GET /logbook': {
    allow: 'signedIn',
    request: async ({ member }) => ({ query: { movementId: (await logEntry(member)).movementId } }),
  },
  'GET /logbook/changes': { allow: 'signedIn', request: () => ({ query: { after: 0 } }) },
  'GET /me/logbook-imports': { allow: 'signedIn' },
  'POST /me/logbook-imports': { allow: 'signedIn', request: () => ({ body: fileForm(exportOf('hevy')) }) },
  'DELETE /me/logbook-imports/:id': onMembers((member) => importLogbook(member).then(() => latestImport(member))),
  'GET /pr-entries': { allow: 'signedIn' },
  'PUT /pr-entries/:id': onMembers(logEntry, ({ movementId }) => ({ ...LIFT, movementId, note: 'With a belt' })),
  'DELETE /pr-entries/:id': onMembers(logEntry),
  'GET /body-metrics': { allow: 'signedIn' },
  'POST /body-metrics/rename': {
    allow: 'signedIn',
    request: () => ({ body: { from: 'Waist', unit: 'cm', label: 'Belly' } }),
  },
  'PUT /body-metrics/:id': onMembers(logReading, () => WAIST),
  'DELETE /body-metrics/:id': onMembers(logReading),
};
