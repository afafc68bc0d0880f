import { reminderKey, reminderTime } from '@kettlehour/rules/notices/reminders';
import { DAY_MS, epochMs, MINUTE_MS } from '@kettlehour/rules/time';
import { insertNotifications } from '../../backend/database/queries/notifications.js';
import { ALEX, DANA, JON, MAYA } from './gym/people.js';

// Each of these reads what earlier seeds made, and gives the notices that it would have caused.

const classNotices = async (tx, person) => {
  const seats = await tx.all`
    SELECT b.box_id, b.status, c.id AS session_id, c.type, c.starts_at AS start
    FROM bookings b JOIN classes c ON c.id = b.session_id WHERE b.user_id = ${person.id} ORDER BY b.starts_at`;
  const withStatus = (wanted) =>
    seats.flatMap(({ boxId, status, ...data }) => (status === wanted ? { boxId, data } : []));
  const reminders = withStatus('checked_in')
    .slice(-3)
    .map((seat) => ({ ...seat, kind: 'class_reminder', key: reminderKey(seat.data), at: reminderTime(seat.data) }));
  const promotions = withStatus('booked')
    .slice(1, 2)
    .map((seat) => ({ ...seat, kind: 'waitlist_promoted', at: epochMs(tx.now) - 25 * MINUTE_MS }));
  return [...reminders, ...promotions];
};

const membershipNotices = async (tx, person) => {
  const memberships = await tx.all`
    SELECT m.box_id, m.status, m.created_at AS at, m.user_id, m.name AS plan_name, m.start_date AS start, m.end_date AS end
    FROM memberships m JOIN box_members me ON me.box_id = m.box_id AND me.user_id = ${person.id}
    WHERE CASE m.status WHEN 'pending' THEN me.role = 'admin' ELSE m.user_id = me.user_id END`;
  return memberships.map(({ boxId, status, at, ...data }) => {
    return { boxId, at, data, kind: status === 'pending' ? 'membership_requested' : 'membership_activated' };
  });
};

const communityNotices = (tx, person) => tx.all`
  (SELECT f.box_id, f.at, f.kind,
      json_build_object('sessionId', c.id, 'type', c.type, 'start', iso(c.starts_at), 'rank', f.place) AS data
    FROM feed_items f JOIN classes c ON c.id = f.session_id
    WHERE f.user_id = ${person.id} AND f.kind = 'podium' ORDER BY f.at DESC LIMIT 2)
  UNION ALL
  (SELECT DISTINCT ON (f.at) f.box_id, f.at + interval '47 minutes', 'cheer',
      json_build_object('userId', cheer.user_id, 'itemKind', f.kind)
    FROM feed_items f JOIN cheers cheer ON cheer.item_id = f.id WHERE f.user_id = ${person.id} ORDER BY f.at DESC LIMIT 2)
  UNION ALL
  (SELECT f.box_id, f.at, f.kind, json_build_object('month', f.month, 'won', f.user_id = me.user_id)
    FROM feed_items f JOIN box_members me ON me.box_id = f.box_id
    WHERE me.user_id = ${person.id} AND f.kind = 'champion' ORDER BY f.at DESC LIMIT 1)`;

const HISTORY_MS = 31 * DAY_MS;

// Bookings and feed cards are made in top-ups, so this waits for the first one. No e-mail goes out for history.
export const topUp = async ({ tx, now, since }) => {
  if (since) return;
  for (const person of [MAYA, JON, DANA, ALEX]) {
    const notices = await Promise.all(
      [classNotices, membershipNotices, communityNotices].map((list) => list(tx, person)),
    );
    for (const { at, ...notice } of notices.flat()) {
      const age = epochMs(now) - epochMs(at);
      if (age < 0 || age > HISTORY_MS) continue;
      await insertNotifications(tx, {
        ...notice,
        userIds: [person.id],
        personId: notice.data.userId,
        now: new Date(at),
      });
    }
  }
  await tx.run`UPDATE notifications SET read_at = created_at WHERE created_at < ${new Date(epochMs(now) - DAY_MS)}`;
};
