import { formatWeekly, listOf } from '../../../src/utils/seriesText';

/** "Mon, Wed and Fri at 06:00". */
export const groupTime = (group, formats) =>
  formatWeekly({ weekdays: [...new Set(group.map(({ weekday }) => weekday))], times: [group[0].time] }, formats);

/** "8 Mar and 15 Mar", each date on one line. */
export const listDays = (classes, formats) =>
  listOf(
    classes
      .map(({ date }) => date)
      .sort()
      .map((date) => formats.dayMonth(date).replace(' ', '\u00a0')),
  );
