export default {
  memberLeft: (tx, { userId }) => {
    tx.changed({ user: userId }, 'me');
    tx.recheckSockets({ user: userId });
  },
};
