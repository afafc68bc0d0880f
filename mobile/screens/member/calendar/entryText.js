import i18n from '../../../src/i18n';
import { foreignZone, nearDay } from '../../../src/utils/dateText';
import { joinWithDots } from '../../../src/utils/joinWithDots';

/** "Today, Tuesday 12 January". */
export const dayTitle = (date, today, formats) => [nearDay(date, today), formats.day(date)].filter(Boolean).join(', ');

/** The box of a class outside the chosen one, and its zone when the phone's clock differs; otherwise empty. */
export const placeOf = ({ box, start }, chosenBox) => {
  const city = foreignZone(start, box.timeZone);
  return joinWithDots(box.id !== chosenBox.id && box.name, city && i18n.t('calendar.zone', { city }));
};
