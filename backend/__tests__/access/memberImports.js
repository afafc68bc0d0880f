import { fileForm } from '../../../test/support/files.js';
import { SPREADSHEET } from '../../../test/support/memberImports.js';

export default {
  'POST /boxes/:id/member-imports': { allow: 'admin', request: () => ({ body: fileForm(SPREADSHEET) }) },
  'GET /boxes/:id/exports/members.csv': { allow: 'admin' },
};
