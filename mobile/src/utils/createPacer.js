const SLICE_MS = 12;

/** Long work awaits the function that this gives between its steps, which lets the screen answer meanwhile. */
export const createPacer = () => {
  let since = Date.now();
  return async () => {
    if (Date.now() - since < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume));
    since = Date.now();
  };
};
