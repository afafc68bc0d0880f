import { preferencesOf } from '@kettlehour/rules/phoneLocale';
import { useWords } from '../i18n/words';
import { useServices } from '../services/ServicesContext';
import { setAccount, clearAccount, useAccount } from '../stores/account';
import { confirm } from '../stores/messages';
import { useOutbox } from '../stores/outbox';

export const useSignIn = () => {
  const { api, readLocale } = useServices();
  const { auth } = api;
  const entering = (call) => async (input) => setAccount(await call(input));
  return {
    signIn: entering(auth.signIn),
    signUp: entering((input) => auth.signUp({ ...input, ...preferencesOf(readLocale()) })),
    redeemCode: entering(auth.redeemCode),
    requestCode: auth.requestCode,
  };
};

export const useSignOut = () => {
  const t = useWords();
  const { api } = useServices();

  const signOut = async () => {
    const count = useOutbox.getState().entries.filter(({ state }) => state !== 'sent').length;
    const warning = {
      title: t('common.sync.signOutTitle'),
      message: t('common.sync.signOutMessage', { count }),
      yes: t('common.sync.signOut'),
    };
    if (count > 0 && !(await confirm(warning))) return;
    const { refreshToken } = useAccount.getState();
    clearAccount();
    // Offline, the tokens are forgotten here and expire there.
    await Promise.allSettled([api.auth.signOut(refreshToken)]);
  };

  return { signOut };
};
