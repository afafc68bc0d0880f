import { shortWeekdayName } from '@kettlehour/rules/formats';
import { Chips } from '../../../components';

/** Several of `weekdays`, where 1 is Monday. */
const WeekdayChips = ({ weekdays, ...chips }) => (
  <Chips options={weekdays.map((value) => ({ value, title: shortWeekdayName(value) }))} {...chips} />
);

export default WeekdayChips;
