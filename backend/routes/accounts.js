import {
  changePasswordInput,
  redeemCodeInput,
  refreshInput,
  requestCodeInput,
  signInInput,
  signUpInput,
} from '@kettlehour/rules/inputs/accounts';
import { checkSignIn, checkSignUp, showMe, signIn, signUp } from '../controllers/accounts.js';
import { limitRefreshes, refresh, signOut } from '../controllers/logins.js';
import { changePassword, checkPasswordChange } from '../controllers/passwords.js';
import { checkCode, limitCodeMails, redeemCode, requestCode } from '../controllers/signInCodes.js';
import { anyone, signedIn } from '../middleware/access.js';

export default {
  'POST /auth/sign-up': { access: anyone, body: signUpInput, prepare: checkSignUp, handle: signUp },
  'POST /auth/sign-in': { access: anyone, body: signInInput, prepare: checkSignIn, handle: signIn },
  'POST /auth/refresh': { access: anyone, body: refreshInput, prepare: limitRefreshes, handle: refresh },
  'POST /auth/sign-out': { access: anyone, body: refreshInput, handle: signOut },
  'POST /auth/request-code': { access: anyone, body: requestCodeInput, prepare: limitCodeMails, handle: requestCode },
  'POST /auth/redeem-code': { access: anyone, body: redeemCodeInput, prepare: checkCode, handle: redeemCode },
  'GET /me': { access: signedIn, handle: showMe },
  'POST /me/change-password': {
    access: signedIn,
    body: changePasswordInput,
    prepare: checkPasswordChange,
    handle: changePassword,
  },
};
