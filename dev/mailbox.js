const KEPT = 200;

/** A mailer that keeps the latest messages in memory, newest first. */
export const createMailbox = (clock) => {
  const items = [];
  const send = async ({ to, subject, text }) => {
    items.unshift({ to, subject, text, at: clock.now() });
    items.splice(KEPT);
  };
  return { items, send };
};
