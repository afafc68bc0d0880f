import { reminderKey } from '@kettlehour/rules/notices/reminders';
import { deviceStore } from '../stores/keptStore';

const SHOWN_KEPT = 30;

// What the PushGateway holds outlives the app, so the ids that can take it back must too.
const useHanded = deviceStore('handedToGateway', { reminders: [], shown: [] });

/** Keeps a PushGateway in step with one signed-in person. */
export const createPhoneNotifications = (push, onFailure) => {
  // A gateway may forget its reminders with the process, so each launch schedules them again.
  const scheduled = new Map();
  const withdraw = (id) => {
    scheduled.delete(id);
    push.withdraw(id).catch(onFailure);
  };

  return {
    setReminders: (reminders) => {
      const ids = reminders.map(({ id }) => id);
      for (const id of useHanded.getState().reminders) if (!ids.includes(id)) withdraw(id);
      useHanded.setState({ reminders: ids });
      for (const reminder of reminders) {
        const words = reminder.title + reminder.body;
        if (reminder.at <= Date.now() || scheduled.get(reminder.id) === words) continue;
        scheduled.set(reminder.id, words);
        push.schedule(reminder).catch(onFailure);
      }
    },
    show: ({ title, body, ...notice }) => {
      // The phone fires this one by itself.
      if (notice.kind === 'class_reminder' && scheduled.has(reminderKey(notice.data))) return;
      useHanded.setState(({ shown }) => ({ shown: [notice.id, ...shown].slice(0, SHOWN_KEPT) }));
      push.schedule({ id: notice.id, title, body, data: notice }).catch(onFailure);
    },
  };
};

/** Takes back all that the gateway was handed, also in an earlier launch. */
export const withdrawAll = (push, onFailure) => {
  const { reminders, shown } = useHanded.getState();
  for (const id of [...reminders, ...shown]) push.withdraw(id).catch(onFailure);
  useHanded.setState({ reminders: [], shown: [] });
};
