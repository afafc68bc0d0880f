const NotificationRelay = () => null;

export default NotificationRelay;
