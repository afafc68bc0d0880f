import { ACCOUNT_DELETED } from '@kettlehour/rules/refusal';
import { deviceStore, eraseStoresOf, openStores, showStoresOf } from './keptStore';

const NOBODY = { userId: null, token: null, refreshToken: null };

export const useAccount = deviceStore('account', NOBODY);

/** Why the server ended the last sign-in, kept until the next one. */
export const useForcedSignOut = deviceStore('forcedSignOut', { reason: null });

export const restoreAccount = async (storage) => {
  await openStores(storage);
  showStoresOf(useAccount.getState().userId);
};

export const setAccount = ({ token, refreshToken, user }) => {
  useAccount.setState({ userId: user.id, token, refreshToken });
  useForcedSignOut.setState({ reason: null });
  showStoresOf(user.id);
};

export const clearAccount = () => {
  useAccount.setState(NOBODY);
  showStoresOf(null);
};

/** For a deleted account: nothing of it stays on the phone. */
export const eraseAccount = async (userId) => {
  clearAccount();
  await eraseStoresOf(userId);
};

/** The sign-in, as the API client takes it. */
export const storedAccount = {
  get: useAccount.getState,
  setTokens: ({ token, refreshToken }) => useAccount.setState({ token, refreshToken }),
  clear: (reason) => {
    useForcedSignOut.setState({ reason });
    if (reason === ACCOUNT_DELETED) eraseAccount(useAccount.getState().userId);
    else clearAccount();
  },
};
