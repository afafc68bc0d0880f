import { formatDateAs } from '../../../src/utils/dateText';
import { formatWeekly, listOf } from '../../../src/utils/seriesText';

/** "Mon, Wed and Fri at 06:00". */
export const groupTime = (group) =>
  formatWeekly({ weekdays: [...new Set(group.map(({ weekday }) => weekday))], times: [group[0].time] });

/** "8 Mar and 15 Mar", each date on one line. */
export const listDays = (classes) =>
  listOf(
    classes
      .map(({ date }) => date)
      .sort()
      .map((date) => formatDateAs(date, 'D\u00a0MMM')),
  );
