// A tab's timeouts keep firing while it is hidden, so there is nothing to start or stop.
export const background = {
  start: () => {},
  after: (callback, ms) => {
    const timeout = setTimeout(callback, ms);
    return () => clearTimeout(timeout);
  },
  stop: () => {},
};
