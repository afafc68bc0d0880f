import { mailEmailCode, mailFormerEmail } from '../services/emails.js';
import { mailInvitation } from '../services/invitations.js';
import { mailSignInCode } from '../services/signInCodes.js';

export default {
  mailSignInCode: { run: mailSignInCode },
  mailEmailCode: { run: mailEmailCode },
  mailFormerEmail: { run: mailFormerEmail },
  mailInvitation: { run: mailInvitation },
};
