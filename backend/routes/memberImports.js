import { memberImportInput } from '@kettlehour/rules/inputs/memberImports';
import { importMembers, readMembersFile } from '../controllers/memberImports.js';
import { admin } from '../middleware/access.js';
import { fileUpload } from '../middleware/fileUpload.js';

export default {
  'POST /boxes/:id/member-imports': {
    access: admin(),
    rate: 'imports',
    upload: fileUpload,
    body: memberImportInput,
    prepare: readMembersFile,
    handle: importMembers,
  },
};
