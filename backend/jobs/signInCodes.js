import { mailCode } from '../services/signInCodes.js';

export default {
  mailSignInCode: { run: mailCode },
};
