const InboxBell = () => null;

export default InboxBell;
