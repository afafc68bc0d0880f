import { formatsFor } from '@kettlehour/rules/formats';
import { preferencesOf } from '@kettlehour/rules/phoneLocale';
import { create } from 'zustand';
import { personStore } from './keptStore';

/** The `clock`, `dateOrder` and `weightUnit` that the phone's own settings ask for. */
export const usePhonePreferences = create(() => ({}));

export const followLocale = (locale) => usePhonePreferences.setState(preferencesOf(locale));

/** What was chosen in Settings. `system` follows the phone. */
export const useFormatChoices = personStore('formats', { clock: 'system', dateOrder: 'system' });

export const chooseFormats = (choices) => useFormatChoices.setState(choices);

export const chosenFormats = (choices, phone) => {
  const valueOf = (name) => (choices[name] === 'system' ? phone : choices)[name];
  return formatsFor({ clock: valueOf('clock'), dateOrder: valueOf('dateOrder') });
};
