import moment from 'moment';
import { Chips } from '../../../components';

/** Several of `weekdays`, where 1 is Monday. */
const WeekdayChips = ({ weekdays, ...chips }) => (
  <Chips options={weekdays.map((value) => ({ value, title: moment.weekdaysShort(value % 7) }))} {...chips} />
);

export default WeekdayChips;
