import { memoised } from '../../files/memoised.js';
import { isAmbiguousNumber, readNumber } from '../../typed.js';

// Figures in the cells of an export. Its column tells what "1.250" means. Each gives undefined for any other text.

export const decimalIn = memoised((text) =>
  isAmbiguousNumber(text) ? Number(text.replace(',', '.')) : readNumber(text),
);

export const countIn = memoised((text) => readNumber(isAmbiguousNumber(text) ? text.replace(/[.,]/, '') : text));

/** "1,250" is 20:50 and "83.250" is 1:23, since nothing is logged that takes a second or a day. */
export const secondsIn = (text) => (/^\d[.,]/.test(text) ? countIn(text) : decimalIn(text));

const UNIT = /(?:(kgs?|кг)|lbs?)\W*$/i;

/** That a cell or a heading ends with. */
export const unitIn = (text) => {
  const [unit, kilograms] = UNIT.exec(text) ?? [];
  return unit && (kilograms ? 'kg' : 'lb');
};

export const loadIn = (text) => ({ load: decimalIn(text.replace(UNIT, '')), unit: unitIn(text) });

// A spreadsheet saves "false" in its own language.
export const isRx = (text) => !/^(scaled|modified|no|0|false|falsch|faux|falso)$/i.test(text);
