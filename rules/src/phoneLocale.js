// Regions that write the month before the day. Those of the second row put the year before both.
const MONTH_FIRST = [
  ...['US', 'AS', 'GU', 'MH', 'MP', 'PH', 'PR', 'UM', 'VI'],
  ...['CN', 'HU', 'JP', 'KP', 'KR', 'LT', 'MN', 'TW'],
];

const isMonthFirst = ({ country, language }) => (country === 'CA' ? language !== 'fr' : MONTH_FIRST.includes(country));

/** What a phone's settings ask for, in the fields of an account. */
export const preferencesOf = (phone) => ({
  clock: phone.uses24HourClock ? '24h' : '12h',
  dateOrder: isMonthFirst(phone) ? 'month_first' : 'day_first',
  weightUnit: phone.usesMetricSystem ? 'kg' : 'lb',
});
