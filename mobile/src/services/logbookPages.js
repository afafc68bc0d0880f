import { chunksOf, compareText, groupBy } from '@kettlehour/rules/lists';
import { marksOf } from '@kettlehour/rules/logbook/marks';
import { leadingMarks } from '@kettlehour/rules/progress/prs';

// The phone keeps the logbook in sections, one for each movement, and a section in pages, in the order of saving.
// A section is { pages: [{ key, from, latest }], marks }: each page's first arrival and latest date, and its bests.

const PAGE_SIZE = 100;

const NO_SECTION = { pages: [], marks: [] };

/** Workouts with no movement share sixteen sections, so that one's attempts are found without reading all. */
export const sectionOf = ({ movementId, workoutId }) => movementId ?? `other${workoutId?.slice(-1) ?? ''}`;

export const pageKeysOf = (section = NO_SECTION) => section.pages.map(({ key }) => key);

const latestOf = (dates) => dates.sort(compareText).pop() ?? '';

const byArrival = (one, other) => one.arrival - other.arrival;

const slim = ({ version, ...entry }) => Object.fromEntries(Object.entries(entry).filter(([, value]) => value !== null));

/** The bests once `entries`, which are in the order of saving, follow all that gave the `earlier` ones. */
const bestsAfter = async (earlier, entries, pace) => {
  const days = groupBy(entries, ({ date }) => date);
  const inOrder = [...days.keys()].sort(compareText).flatMap((date) => days.get(date));
  let marks = earlier;
  for (const some of chunksOf(inOrder, PAGE_SIZE)) {
    await pace();
    marks = leadingMarks([...marks, ...some.flatMap(marksOf)]);
  }
  return marks;
};

/**
 * A section after the server's `changes` to it, and the entries of each page that they `edited`, by key. `read(keys)`
 * gives pages' entries. Entries that come after all the others cost one page, and any other change the section's.
 */
export const changeSection = async (name, before = NO_SECTION, changes, { read, pace }) => {
  const pages = before.pages.length > 0 ? [...before.pages] : [{ key: `${name}/0`, from: 0 }];
  const edited = new Map(before.pages.length > 0 ? [] : [[pages[0].key, []]]);
  const latest = latestOf(before.pages.map((page) => page.latest));
  const added = [];
  let isOnlyAdded = true;
  let place = 0;

  for (const change of [...new Map(changes.map((one) => [one.arrival, one])).values()].sort(byArrival)) {
    const { arrival, date, removed } = change;
    while (pages[place + 1]?.from <= arrival) {
      place += 1;
      await pace();
    }
    const page = pages[place];
    const entries = edited.get(page.key) ?? (await read([page.key]))[0];
    const entry = removed ? [] : [slim(change)];
    const isLast = !removed && page === pages[pages.length - 1] && !(entries[entries.length - 1]?.arrival >= arrival);
    if (isLast && entries.length >= PAGE_SIZE) {
      pages.push({ key: `${name}/${arrival}`, from: arrival });
      edited.set(`${name}/${arrival}`, entry);
    } else if (isLast) {
      edited.set(page.key, entries.concat(entry));
    } else {
      edited.set(page.key, [...entries.filter((other) => other.arrival !== arrival), ...entry].sort(byArrival));
    }
    added.push(...entry);
    isOnlyAdded &&= isLast && date >= latest;
  }

  const others = isOnlyAdded ? [] : await read(pageKeysOf(before).filter((key) => !edited.has(key)));
  const marks = isOnlyAdded
    ? await bestsAfter(before.marks, added, pace)
    : await bestsAfter([], [...others, ...edited.values()].flat().sort(byArrival), pace);
  const dated = (page) =>
    edited.has(page.key) ? { ...page, latest: latestOf(edited.get(page.key).map(({ date }) => date)) } : page;
  return { section: { pages: pages.map(dated), marks }, edited };
};
