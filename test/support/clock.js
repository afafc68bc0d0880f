import { epochMs } from '@kettlehour/rules/time';

export const MONDAY_MORNING = '2027-03-01T05:00:00.000Z';

/** Stands still until it is moved. */
export const createTestClock = (start = MONDAY_MORNING) => {
  let ms = epochMs(start);
  return {
    now: () => new Date(ms).toISOString(),
    set: (instant) => void (ms = epochMs(instant)),
    advance: (byMs) => void (ms += byMs),
  };
};
