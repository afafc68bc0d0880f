import { changeEmailInput, confirmEmailInput } from '@kettlehour/rules/inputs/accounts';
import {
  checkConfirmation,
  checkEmailChange,
  checkEmailCode,
  confirmEmail,
  requestConfirmation,
  requestEmailChange,
} from '../controllers/emails.js';
import { showUnsubscribe, unsubscribe, unsubscribeLink } from '../controllers/unsubscribe.js';
import { anyone, signedIn } from '../middleware/access.js';

export default {
  'POST /me/email/request-code': { access: signedIn, prepare: checkConfirmation, handle: requestConfirmation },
  'POST /me/email/request-change': {
    access: signedIn,
    body: changeEmailInput,
    prepare: checkEmailChange,
    handle: requestEmailChange,
  },
  'POST /me/email/confirm': {
    access: signedIn,
    body: confirmEmailInput,
    prepare: checkEmailCode,
    handle: confirmEmail,
  },
  // A mail program cannot sign in, so the address is the secret.
  'GET /unsubscribe/:token/:toggle': { access: anyone, handle: showUnsubscribe },
  'GET /unsubscribe/:token': { access: anyone, handle: showUnsubscribe },
  'POST /unsubscribe/:token/:toggle': { access: anyone, params: unsubscribeLink, handle: unsubscribe },
};
