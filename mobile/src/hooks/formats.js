import { formatsFor } from '@kettlehour/rules/formats';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { isUnanswered } from '../api/failures';
import { useFormats } from '../i18n/formats';
import { chosenFormats, followLocale, useFormatChoices, usePhonePreferences } from '../stores/formats';
import { useEditProfile } from './account';
import { useOnline } from './server';

/** The value of FormatsContext. A phone announces no change of its settings, so they are read on each return. */
export const useChosenFormats = (readLocale) => {
  useLayoutEffect(() => {
    const read = () => followLocale(readLocale());
    read();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => listener.remove();
  }, [readLocale]);

  const choices = useFormatChoices();
  return usePhonePreferences((phone) => chosenFormats(choices, phone));
};

/**
 * Gives the account this phone's formats, for its e-mail: once for each launch and each change on this phone. A change
 * of the account is never answered, or two phones would undo each other without end.
 */
export const useFormatsOnAccount = ({ data, isFetchedAfterMount, isError }) => {
  const formats = useFormats();
  const online = useOnline();
  const { send, busy } = useEditProfile();
  const settled = useRef();
  const user = isFetchedAfterMount && !isError && data?.user;

  useEffect(() => {
    if (!user || !online || busy || settled.current === formats) return;
    // After a write of its own, `user` may still be the account as it was before.
    const isOnAccount = settled.current === undefined && formatsFor(user) === formats;
    settled.current = formats;
    if (isOnAccount) return;
    send({ clock: formats.clock, dateOrder: formats.dateOrder }).catch((error) => {
      if (isUnanswered(error)) settled.current = null;
    });
  }, [user, online, busy, formats, send]);
};
