import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNotifeeGateway } from '../../dev/notifeeGateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: async ({ id }) => id,
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const REMINDER = { id: 'class-1', title: 'WOD at 18:00', body: 'In an hour', data: { sessionId: '1', boxId: null } };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('a later reminder becomes a trigger that can be withdrawn', async () => {
  const gateway = createNotifeeGateway();
  const at = Date.now() + 3_600_000;
  await gateway.schedule({ ...REMINDER, at });
  await gateway.withdraw(REMINDER.id);

  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({ id: 'class-1', android: { channelId: 'kettlehour' } });
  expect(trigger.timestamp).toBe(at);
  expect(notifee.cancelNotification).toHaveBeenCalledWith('class-1');
});

test.each([undefined, 1])('a reminder for the time %s shows at once', async (at) => {
  await createNotifeeGateway().schedule({ ...REMINDER, at });

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('the tap that opens the app reaches the first listener with its data, and a dismissal does not', async () => {
  const gateway = createNotifeeGateway();
  await gateway.schedule(REMINDER);
  const detail = { notification: notifee.displayNotification.mock.lastCall[0] };
  const [hear] = notifee.onBackgroundEvent.mock.lastCall;
  await hear({ type: EventType.DISMISSED, detail });
  await hear({ type: EventType.PRESS, detail });

  const handler = jest.fn();
  gateway.onMessage(handler);
  expect(handler.mock.calls).toEqual([[REMINDER.data]]);
});

test('permission counts as denied only once the person has been asked', async () => {
  const gateway = createNotifeeGateway();
  const refused = { authorizationStatus: AuthorizationStatus.DENIED };
  notifee.getNotificationSettings.mockResolvedValue(refused);
  notifee.requestPermission.mockResolvedValue(refused);

  expect(await gateway.permission()).toBe('unasked');
  expect(await gateway.register()).toEqual({ permission: 'denied' });

  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  expect(await gateway.permission()).toBe('granted');
});
