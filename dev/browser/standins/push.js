const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' };

// setTimeout fires at once when it is given more than this, about 25 days.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

const handlers = new Set();
const timeouts = new Map();

const show = ({ id, title, body, data }) => {
  if (Notification.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    handlers.forEach((handler) => handler(data));
  };
};

const withdraw = async (id) => {
  clearTimeout(timeouts.get(id));
  timeouts.delete(id);
};

const schedule = async (reminder) => {
  withdraw(reminder.id);
  const waitMs = Math.min((reminder.at ?? 0) - Date.now(), LONGEST_TIMEOUT_MS);
  if (waitMs > 0) timeouts.set(reminder.id, setTimeout(schedule, waitMs, reminder));
  else show(reminder);
};

/** A PushGateway over Web Notifications. Reminders last as long as the tab. */
export const push = {
  register: async () => ({ permission: PERMISSIONS[await Notification.requestPermission()] }),
  permission: async () => PERMISSIONS[Notification.permission],
  onMessage: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  schedule,
  withdraw,
};
