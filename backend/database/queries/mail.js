import { inserted, sql } from '../sql.js';
import { wants } from './notificationPrefs.js';

/** Undefined when there is no such account, or it has `toggle` off. */
export const findRecipient = (db, userId, toggle) => db.one`
  SELECT u.email, u.email_proved, u.unsubscribe_token FROM users u
  WHERE u.id = ${userId} AND u.email IS NOT NULL ${toggle ? sql`AND ${wants(sql`u.id`, toggle)}` : sql``}`;

/** Holds the address until the transaction ends, so that mail sent side by side is counted in turn. */
export const countOtherUnprovedMail = async (tx, { addressHash, allowance, mailId }, since) => {
  tx.sendAhead(tx.run`SELECT pg_advisory_xact_lock(hashtextextended(encode(${addressHash}, 'hex'), 0))`);
  return tx.run`
    SELECT FROM unproved_mail
    WHERE address_hash = ${addressHash} AND allowance = ${allowance} AND mail_id <> ${mailId} AND sent_at > ${since}`;
};

export const saveUnprovedMail = (db, mail) => db.run`
  INSERT INTO unproved_mail ${inserted(mail)}
  ON CONFLICT (address_hash, allowance, mail_id) DO UPDATE SET sent_at = excluded.sent_at`;

export const deleteUnprovedMailBefore = (db, instant) => db.run`DELETE FROM unproved_mail WHERE sent_at <= ${instant}`;
