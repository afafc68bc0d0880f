import { z } from 'zod';
import { CLOCKS, DATE_ORDERS } from '../formats.js';
import { tidyNumber } from '../typed.js';
import { email, line, oneOf } from './fields.js';

export const personName = () => line('your name', 80);

// A password is taken as typed: its spaces and case count.
const password = (label) => z.string(`Enter ${label}`).min(1, `Enter ${label}`).max(200, 'Use at most 200 characters');

export const knownPassword = () => password('your password');

const newPassword = () => password('a password').min(8, 'Use at least 8 characters');

const CODE_SHAPE = 'Enter the six digits from the e-mail';

const mailedCode = () =>
  z
    .string(CODE_SHAPE)
    .overwrite((text) => tidyNumber(text).replace(/[\s\p{Dash}]/gu, ''))
    .regex(/^\d{6}$/, CODE_SHAPE);

export const preferenceFields = {
  weightUnit: oneOf(['kg', 'lb'], 'kg or lb').optional(),
  clock: oneOf(CLOCKS, '24h or 12h').optional(),
  dateOrder: oneOf(DATE_ORDERS, 'day_first or month_first').optional(),
};

export const signUpInput = z.object({
  name: personName(),
  email: email(),
  password: newPassword(),
  ...preferenceFields,
});

export const signInInput = z.object({ email: email(), password: knownPassword() });

export const refreshInput = z.object({ refreshToken: z.string('Send the refresh token') });

export const requestCodeInput = z.object({ email: email() });

export const redeemCodeInput = z.object({ email: email(), code: mailedCode(), password: newPassword().nullish() });

const requestId = () => z.guid('That form is incomplete. Send it again');

/** `formerId` is the request that asks for a new code. */
export const requestDeletionInput = z.object({
  email: email(),
  requestId: requestId(),
  formerId: requestId().optional(),
});

/** Its other fields say what becomes of each box that has no other admin. */
export const confirmDeletionInput = z.object({ code: mailedCode() }).catchall(z.string('Send each field once'));

export const changePasswordInput = z.object({ currentPassword: knownPassword(), password: newPassword() });

export const changeEmailInput = z.object({ email: email(), password: knownPassword() });

export const confirmEmailInput = z.object({ email: email(), code: mailedCode() });
