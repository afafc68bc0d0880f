import { confirmDeletionInput, requestDeletionInput } from '@kettlehour/rules/inputs/accounts';
import { z } from 'zod';
import {
  checkDeletionCode,
  confirmDeletion,
  requestDeletion,
  showDeletionForm,
  showDeletionRequest,
  showRefusedRequest,
} from '../controllers/deletionRequests.js';
import { showPrivacy, showTerms } from '../controllers/legal.js';
import { limitCodeMails } from '../controllers/signInCodes.js';
import { anyone } from '../middleware/access.js';

const requestQuery = z.object({ resent: z.coerce.boolean().optional() });

/** Served outside /api. A form's `refused` takes the call, with the `refusal` and the `form` as sent, and gives a page. */
export const pages = {
  'GET /privacy': { access: anyone, handle: showPrivacy },
  'GET /terms': { access: anyone, handle: showTerms },
  'GET /delete-account': { access: anyone, handle: showDeletionForm },
  'POST /delete-account': {
    access: anyone,
    body: requestDeletionInput,
    prepare: limitCodeMails,
    handle: requestDeletion,
    refused: showRefusedRequest,
  },
  'GET /delete-account/:id': { access: anyone, query: requestQuery, handle: showDeletionRequest },
  'POST /delete-account/:id': {
    access: anyone,
    body: confirmDeletionInput,
    prepare: checkDeletionCode,
    handle: confirmDeletion,
    refused: showDeletionRequest,
  },
};
