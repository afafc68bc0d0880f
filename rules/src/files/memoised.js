/** `work`, done once for each key: a file's rows repeat their values. The key is the first argument. */
export const memoised = (work) => {
  const done = new Map();
  return (key, ...rest) => {
    if (!done.has(key)) done.set(key, work(key, ...rest));
    return done.get(key);
  };
};
