import { deviceStore, openStores, showStoresOf } from './keptStore';

const NOBODY = { userId: null, token: null, refreshToken: null };

export const useAccount = deviceStore('account', NOBODY);

export const reopenAccount = async (storage) => {
  await openStores(storage);
  showStoresOf(useAccount.getState().userId);
};

export const enterAccount = ({ token, refreshToken, user }) => {
  showStoresOf(user.id);
  useAccount.setState({ userId: user.id, token, refreshToken });
};

export const leaveAccount = () => {
  useAccount.setState(NOBODY);
  showStoresOf(null);
};
