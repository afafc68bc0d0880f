import { Refusal } from '@kettlehour/rules/refusal';
import i18n from '../i18n';

/** `code` is offline or timeout. */
export const noAnswer = (code) => new Refusal(0, code, i18n.t(`common.failure.${code}`));

export const isUnanswered = ({ status }) => status === 0;

/** The server has not judged the request, so sending it again may work. */
export const isRetryable = ({ status }) => status === 0 || status === 408 || status === 429 || status >= 500;

export const unlessGone = (error) => (error.status === 404 ? undefined : Promise.reject(error));
