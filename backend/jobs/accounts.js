import { mailEmailCode, mailFormerEmail } from '../services/emails.js';
import { mailInvitation } from '../services/invitations.js';
import { mailDeletionCode, mailSignInCode } from '../services/signInCodes.js';

export default {
  mailSignInCode: { run: mailSignInCode },
  mailDeletionCode: { run: mailDeletionCode },
  mailEmailCode: { run: mailEmailCode },
  mailFormerEmail: { run: mailFormerEmail },
  mailInvitation: { run: mailInvitation },
};
