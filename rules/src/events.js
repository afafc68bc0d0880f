/** What the server sends over the socket. No event holds a score or a name: listeners refetch. */
export const EVENTS = {
  /** Box and class rooms: { boxId, sessionId, spotsLeft, waitlistCount, version } */
  availability: 'availability',
  /** The promoted member: { boxId, sessionId, bookingId } */
  promoted: 'waitlist:promoted',
  /** Box and class rooms: { boxId, sessionId } */
  leaderboard: 'leaderboard:update',
  /** Box room: { boxId } */
  feed: 'feed:new',
  /** Its addressee: the inbox row */
  notification: 'notification:new',
  /** Any room: { subject, boxId? }. The app refetches its reads whose key starts with `subject`. */
  changed: 'changed',
};
