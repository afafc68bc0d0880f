import { localReminders } from '@kettlehour/rules/notices/reminders';
import { useEffect, useState } from 'react';
import { useFormats } from '../i18n/formats';
import { createPhoneNotifications, withdrawAll } from '../services/phoneNotifications';
import { useServices } from '../services/ServicesContext';
import { useAccount } from '../stores/account';
import { useUpcoming } from './calendar';
import { useNotificationPrefs, usePushPermission } from './notifications';
import { useOnline } from './server';

// The server e-mails class reminders to someone with no registered phone, so a failure here loses nothing.
const useDeviceRegistration = (permission) => {
  const { api, push } = useServices();
  const online = useOnline();
  useEffect(() => {
    if (!online || !permission) return;
    const register = async () => api.notifications.registerDevice((await push.register()).token);
    (permission === 'granted' ? register() : api.notifications.forgetDevice()).catch(() => {});
  }, [api, push, permission, online]);
};

/** Keeps this phone's class reminders true. Gives `show(notification)` while the phone may show any. */
export const usePhoneNotifications = () => {
  const { push, crashReports } = useServices();
  const [phone] = useState(() => push && createPhoneNotifications(push, crashReports.record));
  const { permission, ask } = usePushPermission();
  const formats = useFormats();
  const { query, entries } = useUpcoming();
  const wantsReminders = useNotificationPrefs().prefs?.classReminder;
  const isAllowed = permission === 'granted';
  const isKnown = [permission, wantsReminders, query.data].every((part) => part !== undefined);
  // The question makes sense to someone once they have a class to be reminded of.
  const isTimeToAsk = permission === 'unasked' && entries.length > 0;

  useDeviceRegistration(permission);

  useEffect(() => {
    if (isTimeToAsk) ask();
  }, [isTimeToAsk, ask]);

  useEffect(() => {
    if (isKnown) phone.setReminders(isAllowed && wantsReminders ? localReminders(entries, formats) : []);
  }, [phone, isKnown, isAllowed, wantsReminders, entries, formats]);

  return isAllowed ? phone.show : undefined;
};

/** Apart from the rest, which waits for idle: a launch's first answer can end the sign-in. */
export const useWithdrawAtSignOut = () => {
  const { push, crashReports } = useServices();
  useEffect(
    () => push && useAccount.subscribe(({ userId }) => userId || withdrawAll(push, crashReports.record)),
    [push, crashReports],
  );
};
