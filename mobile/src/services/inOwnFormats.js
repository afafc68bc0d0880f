import { wordRefusal } from '@kettlehour/rules/refusal';
import { chosenFormats, useFormatChoices, usePhonePreferences } from '../stores/formats';

/** Words a request's refusals as this phone would. The server words them for the account, which may have two phones. */
export const inOwnFormats = (request) => (call) =>
  request(call).catch((error) => {
    if (!error.phrase) throw error;
    const formats = chosenFormats(useFormatChoices.getState(), usePhonePreferences.getState());
    throw Object.assign(error, wordRefusal(error, formats));
  });
