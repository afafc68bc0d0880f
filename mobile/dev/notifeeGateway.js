import notifee, { AndroidImportance, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

const CHANNEL = { id: 'kettlehour', name: 'Classes and community', importance: AndroidImportance.HIGH };
const ASKED_KEY = 'notifications-asked';

// notifee throws on a trigger that is in the past by the time it looks.
const SHORTEST_WAIT_MS = 1000;

// Android says "denied" before it has ever asked, so the gateway remembers whether it has.
const readPermission = async ({ authorizationStatus }) => {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  return (await AsyncStorage.getItem(ASKED_KEY)) ? 'denied' : 'unasked';
};

/** A PushGateway that fires its notifications on the device itself. */
export const createNotifeeGateway = () => {
  const handlers = new Set();
  // The tap that starts the app arrives before the app listens.
  const unheardTaps = [];

  const handleEvent = async ({ type, detail }) => {
    if (type !== EventType.PRESS) return;
    const data = JSON.parse(detail.notification.data.json);
    if (handlers.size === 0) unheardTaps.push(data);
    handlers.forEach((handler) => handler(data));
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    register: async () => {
      const settings = await notifee.requestPermission();
      await AsyncStorage.setItem(ASKED_KEY, 'yes');
      return { permission: await readPermission(settings) };
    },
    permission: async () => readPermission(await notifee.getNotificationSettings()),
    onMessage: (handler) => {
      handlers.add(handler);
      unheardTaps.splice(0).forEach((data) => handler(data));
      return () => handlers.delete(handler);
    },
    schedule: async ({ id, title, body, at, data }) => {
      const channelId = await notifee.createChannel(CHANNEL);
      const notification = {
        id,
        title,
        body,
        // notifee refuses null and boolean values.
        data: { json: JSON.stringify(data) },
        android: { channelId, pressAction: { id: 'default' } },
      };
      if (at > Date.now() + SHORTEST_WAIT_MS) {
        await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp: at });
      } else {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(notification);
      }
    },
    withdraw: (id) => notifee.cancelNotification(id),
  };
};
