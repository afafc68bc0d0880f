import { memoised } from '../files/memoised.js';
import { activation } from '../memberships.js';
import { daysBetween } from '../time.js';

// The dates and balance of the membership in a `row`.

const earliest = (...dates) => dates.filter(Boolean).sort()[0];

/** Notice that was given on a membership which the file calls active, or that takes effect later, has not ended it. */
const isCancelled = ({ status, cancelledOn }, today) =>
  cancelledOn ? cancelledOn <= today && status !== 'active' : status === 'cancelled';

const isStopped = (row, today) => isCancelled(row, today) || row.status === 'expired';

export const isOver = (row, today) => isStopped(row, today) || row.end < today;

export const hasDates = ({ start, end, cancelledOn }) => Boolean(start ?? end ?? cancelledOn);

/** The end of the period that holds `day`, for a plan that has been renewed since `start` with no gap. */
const endAround = ({ durationDays, durationMonths }, start, day) => {
  const passed = Math.floor(daysBetween(start, day) / (durationDays ?? durationMonths * 30.5));
  for (let count = Math.max(1, passed); ; count += 1) {
    const length = { durationDays: durationDays * count, durationMonths: durationMonths * count };
    const { end, anchorDay, anchorEnd } = activation(length, [], start);
    if (end >= day) return { end, anchorDay, anchorEnd };
  }
};

/** Other programs give a running subscription its first day and no end. */
const isRenewing = (row, plan, today) =>
  !isStopped(row, today) && (row.status === 'active' || (plan.classCount ? row.classesLeft > 0 : !plan.oncePerPerson));

/**
 * Gives a function from a row, its plan and what the admin has `filled` in to the `period` to store.
 * `assumed` has the `end` or `classesLeft` that the plan gives where the row should have had one.
 */
export const periodReader = (today) => {
  // Counting months is slow, and many rows start on one day.
  const endOnce = memoised((_, ...period) => endAround(...period));
  const usualEnd = (plan, start, day) =>
    endOnce([plan.durationDays, plan.durationMonths, start, day].join(), plan, start, day);

  return (row, plan, filled) => {
    const stopped = isStopped(row, today);
    const start = row.start ?? earliest(today, row.end ?? filled.end, row.cancelledOn);
    const noticeDay = (stopped || row.cancelledOn > today) && row.cancelledOn >= start && row.cancelledOn;
    const stated = stopped ? (row.end ?? earliest(noticeDay)) : earliest(row.end, noticeDay);
    // Our own file leaves out the end of a pass only where it has none.
    const lacksEnd = !stated && (plan.durationDays || plan.durationMonths) && !(row.sold && plan.classCount);
    const usual = lacksEnd ? usualEnd(plan, start, isRenewing(row, plan, today) ? today : start) : undefined;
    const end = usual ? (filled.end ?? usual.end) : (stated ?? null);

    const lacksBalance = plan.classCount && row.classesLeft === undefined && !stopped && !(end < today);
    const balance = lacksBalance ? (filled.classesLeft ?? plan.classCount) : (row.classesLeft ?? 0);
    const endsEarly = isCancelled(row, today) || (stopped && !(end < today));
    return {
      period: {
        start,
        end,
        anchorDay: usual?.anchorDay,
        anchorEnd: usual?.anchorEnd,
        classesLeft: plan.classCount ? balance : null,
        status: endsEarly ? 'expired' : 'active',
        endedOn: endsEarly ? earliest(row.cancelledOn, end ?? row.cancelledOn ?? start, today) : null,
      },
      assumed: { end: stopped ? undefined : usual?.end, classesLeft: lacksBalance ? plan.classCount : undefined },
    };
  };
};
