import { formatTime, isBareNumber, readDuration, tidyNumber } from './typed.js';

// Typing a time on a number pad, which has no colon: in two boxes, or in one that puts the colon in.

/** "5:07" as the texts of a minutes box and a seconds box. */
export const splitDuration = (text) => {
  const total = readDuration(text);
  if (total === undefined || isBareNumber(text)) return { minutes: '', seconds: '' };
  return { minutes: String(Math.floor(total / 60)), seconds: formatTime(total).split(':').pop() };
};

/** The two boxes as one time, so 350 seconds are "5:50". What cannot be read gives a text that no schema takes. */
export const joinDuration = (boxes) => {
  const [minutes, seconds] = [boxes.minutes, boxes.seconds].map(tidyNumber);
  if (minutes === '' && seconds === '') return '';
  const [, wholeSeconds, decimals] = /^(\d*)(?:[.,](\d*))?$/.exec(seconds) ?? [];
  if (wholeSeconds !== undefined && isBareNumber(minutes + wholeSeconds)) {
    // Hundredths stay in the text, so that the schema can name them.
    return formatTime(Number(minutes) * 60 + Number(wholeSeconds)) + `.${decimals ?? ''}`.replace(/\.?0*$/, '');
  }
  const isWholeTimeInFirstBox = !isBareNumber(minutes) && readDuration(minutes) !== undefined;
  return isWholeTimeInFirstBox ? formatTime(readDuration(minutes)) : `${minutes} min ${seconds} s`;
};

/** One box after a keystroke: "507" is "5:07", and "1:234" is "12:34". A separator that was typed keeps its place. */
export const withColons = (text) => {
  const typed = tidyNumber(text)
    .replace(/^(\d+)[.,]/, '$1:')
    .replace(/^[\d:]*\d{3}$/, (time) => time.replace(/:/g, ''));
  const parts = /^(\d+?)(\d\d)?(\d\d)$/.exec(typed);
  return parts ? parts.slice(1).filter(Boolean).join(':') : typed;
};
