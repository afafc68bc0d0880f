import { refuseFuture } from '@kettlehour/rules/inputs/progress';
import { ruleRefusal } from '@kettlehour/rules/refusal';
import { dateIn } from '@kettlehour/rules/time';
import { countOtherRows } from '../database/queries/personalLogs.js';

// Each log is sent whole and kept on the phone.
const MOST_ROWS = {
  movements: [300, 'movements of your own'],
  pr_entries: [10_000, 'entries'],
  body_metrics: [10_000, 'body readings'],
};

export const requireLogSpace = async (tx, table, userId, id) => {
  const [most, things] = MOST_ROWS[table];
  if ((await countOtherRows(tx, table, userId, id)) < most) return;
  throw ruleRefusal('log_full', `You can keep ${most.toLocaleString('en')} ${things}. Delete one to add another`);
};

// The phone may be anywhere, so a date is in the future only when it has begun nowhere.
export const requirePastOrToday = (entry, now) => refuseFuture(entry, dateIn(now, 'Pacific/Kiritimati'));
