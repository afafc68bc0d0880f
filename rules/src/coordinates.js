import { tidyNumber } from './typed.js';

const DECIMAL = '\\d{1,3}[.,]\\d+';
const SIXTIETHS = '[0-5]?\\d(?:[.,]\\d+)?';
// Whole degrees are refused: they miss by miles, and "59,10" could as well be one number.
const angle = (sides) =>
  `([+-]?)(?:(${DECIMAL})\\s*°?|(\\d{1,3})°\\s*(${SIXTIETHS})'(?:\\s*(${SIXTIETHS})")?)\\s*([${sides}]?)`;
const PAIR = new RegExp(`^\\(?${angle('NS')}[\\s,;]+${angle('EW')}\\)?$`);

const plainMarks = (text) =>
  text.replace(/[−–]/g, '-').replace(/º/g, '°').replace(/[′’]/g, "'").replace(/[″”]/g, '"').replace(/\s+/g, ' ');
const numberOf = (text = '0') => Number(text.replace(',', '.'));

const degreesOf = ([sign, decimal, whole, minutes, seconds, side]) => {
  if (sign && side) return NaN;
  const size = numberOf(decimal ?? whole) + numberOf(minutes) / 60 + numberOf(seconds) / 3600;
  return sign === '-' || side === 'S' || side === 'W' ? 0 - size : size;
};

/** `{lat, lng}` from a pin as maps apps copy it, such as "59.9139, 10.7522" or "59,9139° N, 10,7522° E". */
export const readCoordinates = (text) => {
  const parts = PAIR.exec(tidyNumber(plainMarks(text)).toUpperCase());
  if (!parts) return undefined;
  const [lat, lng] = [parts.slice(1, 7), parts.slice(7)].map(degreesOf);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
};

/** To six decimals, which is about 10 cm. */
export const formatCoordinates = ({ lat, lng }) =>
  [lat, lng].map((degrees) => degrees.toFixed(6).replace(/0{1,5}$/, '')).join(', ');
