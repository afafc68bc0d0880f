import { mailCode } from '../controllers/signInCodes.js';

export default {
  mailSignInCode: { run: mailCode },
};
