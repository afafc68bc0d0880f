import moment from 'moment-timezone';
import { classCountText } from '../words.js';
import { BOX_WORDS } from './words/box.js';
import { CLASS_WORDS } from './words/classes.js';
import { MEMBERSHIP_WORDS } from './words/memberships.js';
import { WEEKLY_WORDS } from './words/weekly.js';

// A notice here is { kind, data, boxName, timeZone, personName }. It may be read days later, so none says "today".

const MOST_LISTED = 12;

// By kind, a `title` and a `body`. `many` is the title of a bundle, and `next` is the e-mail's last paragraph.
const WORDS = { ...CLASS_WORDS, ...WEEKLY_WORDS, ...MEMBERSHIP_WORDS, ...BOX_WORDS };

export const noticeText = (notice) => {
  const words = WORDS[notice.kind];
  const body = words.body(notice.data, notice);
  const more = notice.data.others?.length;
  if (!more) return { title: words.title(notice.data, notice), body };
  return { title: words.many(more + 1), body: `${body} This also affects ${classCountText(more)} after it.` };
};

const SHOWS_START = ['waitlist_promoted', 'class_reminder', 'class_moved'];

/** The parts of a notice's e-mail, all plain text. */
export const mailText = (notice) => {
  const { kind, data, boxName, timeZone } = notice;
  const { title } = noticeText(notice);
  const all = [data, ...(data.others ?? [])];
  const lines = all.slice(0, MOST_LISTED).map((each) => WORDS[kind].body(each, notice));
  if (all.length > MOST_LISTED)
    lines.push(`This also affects ${classCountText(all.length - MOST_LISTED)} after these.`);
  const showsStart = SHOWS_START.includes(kind) && all.length === 1;
  return {
    subject: boxName ? `${title} · ${boxName}` : title,
    heading: title,
    figure: showsStart ? moment.tz(data.start, timeZone).format('ddd HH:mm') : undefined,
    paragraphs: [...lines.flatMap((line) => line.split(/\n+/)), WORDS[kind].next],
  };
};
