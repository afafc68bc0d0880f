import { formatShortWeekday } from '../formats.js';
import { dateIn } from '../time.js';
import { classCountText } from '../words.js';
import { BOX_WORDS } from './words/box.js';
import { CLASS_WORDS } from './words/classes.js';
import { MEMBERSHIP_WORDS } from './words/memberships.js';
import { MODERATION_WORDS } from './words/moderation.js';
import { WEEKLY_WORDS } from './words/weekly.js';

// A notice here is { kind, data, boxName, timeZone, personName }. It may be read days later, so none says "today".

const MOST_LISTED = 12;

// By kind, a `title` and a `body`, which take the data, then the notice with its reader's `formats`.
// `many` is the title of a bundle, and `next` is the e-mail's last paragraph.
const WORDS = { ...CLASS_WORDS, ...WEEKLY_WORDS, ...MEMBERSHIP_WORDS, ...BOX_WORDS, ...MODERATION_WORDS };

const titleAndBody = (notice, more) => {
  const words = WORDS[notice.kind];
  const body = words.body(notice.data, notice);
  if (!more) return { title: words.title(notice.data, notice), body };
  return { title: words.many(more + 1), body: `${body} This also affects ${classCountText(more)} after it.` };
};

export const noticeText = (notice, formats) => titleAndBody({ ...notice, formats }, notice.data.others?.length);

/** An inbox item in a phone's own formats. One that this version cannot word keeps the server's words. */
export const rewordItem = (item, formats) =>
  item.timeZone && item.kind in WORDS ? { ...item, ...titleAndBody({ ...item, formats }, item.count - 1) } : item;

const SHOWS_START = ['waitlist_promoted', 'class_reminder', 'class_moved'];

/** The parts of a notice's e-mail, all plain text. */
export const mailText = (notice, formats) => {
  const { kind, data, boxName, timeZone } = notice;
  const { title } = noticeText(notice, formats);
  const all = [data, ...(data.others ?? [])];
  const lines = all.slice(0, MOST_LISTED).map((each) => WORDS[kind].body(each, { ...notice, formats }));
  if (all.length > MOST_LISTED)
    lines.push(`This also affects ${classCountText(all.length - MOST_LISTED)} after these.`);
  const showsStart = SHOWS_START.includes(kind) && all.length === 1;
  return {
    subject: boxName ? `${title} · ${boxName}` : title,
    heading: title,
    figure: showsStart
      ? `${formatShortWeekday(dateIn(data.start, timeZone))} ${formats.timeIn(data.start, timeZone)}`
      : undefined,
    paragraphs: [...lines.flatMap((line) => line.split(/\n+/)), WORDS[kind].next],
  };
};
