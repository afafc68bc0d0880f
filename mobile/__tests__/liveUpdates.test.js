import { MINUTE_MS } from '@kettlehour/rules/time';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { at } from '../../test/support/classes';
import { THREE_A_WEEK } from '../../test/support/memberships';
import { createGym, openApp, pass, tap } from './support';
import { calendarAnswers } from './support/calendar';

let gym;
let session;
let seat;
beforeEach(async () => {
  gym = await createGym();
  session = await gym.addClass('05:15', { workoutId: (await gym.addWorkout('Fran')).id });
  seat = await (await gym.addMember('Bo Berg')).api.bookings.book(session.id);
});

const settle = async () => {
  for (let step = 0; step < 4; step += 1) await pass(50);
};

const openTab = (name) => tap(name, { role: 'tab' });

/** A phone that has shown these tabs, and is on the last. `readsOf(change)` lists the reads that a change causes. */
const openPhone = async (tabs, options) => {
  const app = await openApp(gym, { answers: calendarAnswers(gym), ...options });
  for (const name of tabs) await openTab(name);
  await settle();
  const readsOf = async (change) => {
    app.request.mockClear();
    await change();
    await settle();
    const reads = app.request.mock.calls.filter(([{ method }]) => method === 'GET');
    return reads.map(([{ path }]) => path.replace(/[0-9a-f-]{36}/g, ':id')).sort();
  };
  return { ...app, readsOf };
};

const elsewhere = (write) => () => act(write);
const checkIn = elsewhere(() => gym.admin.api.coaching.setStatus(seat.id, { status: 'checked_in' }));
const addClass = (time) => elsewhere(() => gym.addClass(time));
const setCapacity = ({ id }, capacity) => elsewhere(() => gym.admin.api.classes.change(id, { capacity }));

/** The server answers the phone's next call at once, but the reply waits for the function that this gives. */
const delayNextReply = ({ request }) => {
  const answer = request.getMockImplementation();
  let release;
  request.mockImplementationOnce(async (call) => {
    const reply = await answer(call);
    await new Promise((resolve) => (release = resolve));
    return reply;
  });
  return elsewhere(async () => release());
};

describe("a classmate's check-in", () => {
  beforeEach(() => gym.member.api.bookings.book(session.id));

  test.each([
    ['Schedule', []],
    ['Calendar', []],
    ['Community', ['/boxes/:id/feed']],
  ])('on %s reads %j', async (tab, reads) => {
    const phone = await openPhone(['Calendar', 'Community', tab]);
    expect(await phone.readsOf(checkIn)).toEqual(reads);
  });

  test("costs the class's page one read", async () => {
    const phone = await openPhone([], { open: ['ClassDetail', { sessionId: session.id }] });
    expect(await phone.readsOf(checkIn)).toEqual(['/classes/:id']);
  });

  test('is read once when the feed comes back into view', async () => {
    const phone = await openPhone(['Community', 'Schedule']);
    await phone.readsOf(checkIn);
    expect(await phone.readsOf(() => openTab('Community'))).toContain('/boxes/:id/feed');
    await openTab('Schedule');
    expect(await phone.readsOf(() => openTab('Community'))).not.toContain('/boxes/:id/feed');
  });
});

test.each(['Schedule', 'Calendar', 'Community'])('a capacity edit 40 days away costs %s no read', async (tab) => {
  const faraway = await gym.addClass('18:00', { start: at('18:00', '2027-04-10') });
  const phone = await openPhone(['Calendar', 'Community', tab]);
  expect(await phone.readsOf(setCapacity(faraway, 20))).toEqual([]);
});

test('an edit in the week on screen shows in its place with no read', async () => {
  await gym.addClass('07:00');
  const phone = await openPhone(['Calendar', 'Community', 'Schedule']);
  const edit = elsewhere(() => gym.admin.api.classes.change(session.id, { capacity: 9, start: at('09:30') }));
  expect(await phone.readsOf(edit)).toEqual([]);
  expect(screen.getByText(/^8 /)).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children[0])).toEqual(['07:00', '09:30']);
});

test("an edit leaves classes of one time in the server's order", async () => {
  for (const type of ['WOD', 'Weightlifting']) await gym.addClass('07:00', { type });
  const phone = await openPhone([]);
  await phone.readsOf(setCapacity(session, 9));
  expect(screen.getAllByRole('button', { name: /^07:00/ })[1]).toHaveTextContent(/Weightlifting/);
});

test('an edit that overtakes a slow read is not undone by it', async () => {
  const phone = await openPhone([]);
  const release = delayNextReply(phone);
  await phone.readsOf(addClass('07:00'));
  await phone.readsOf(elsewhere(() => gym.admin.api.classes.change(session.id, { start: at('09:30') })));
  expect(await phone.readsOf(release)).toEqual(['/boxes/:id/schedule']);
  expect(screen.getByText('09:30')).toBeOnTheScreen();
});

test('an edit that arrives after a later one is read, not shown', async () => {
  const phone = await openPhone([]);
  const announce = jest.spyOn(gym.world, 'announce').mockImplementation(() => {});
  await gym.admin.api.classes.change(session.id, { start: at('08:00') });
  const late = [...announce.mock.calls];
  announce.mockRestore();
  await phone.readsOf(elsewhere(() => gym.admin.api.classes.change(session.id, { start: at('09:30') })));
  await phone.readsOf(elsewhere(async () => late.forEach((event) => gym.world.announce(...event))));
  expect(screen.getByText('09:30')).toBeOnTheScreen();
});

describe('my own booking', () => {
  const FOR_OFFLINE = ['/calendar', '/calendar/upcoming', '/classes/:id'];
  let person;
  beforeEach(async () => {
    person = await gym.addMember('Noor Haddad', THREE_A_WEEK);
  });

  test('shows from its answer, and so does a switch', async () => {
    const phone = await openPhone([], { person, answers: calendarAnswers({ ...gym, member: person }) });
    expect(await phone.readsOf(() => tap(/^Book/))).toEqual(FOR_OFFLINE);
    expect(screen.getByText('1 of 3 this week')).toBeOnTheScreen();
    await phone.readsOf(addClass('07:00'));
    expect(await phone.readsOf(() => tap(/^Switch here/))).toEqual(FOR_OFFLINE);
    expect(screen.getByText('B', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getAllByText(/^15 /)).toHaveLength(2);
  });

  test('shows nothing before its answer, unless that is long in coming', async () => {
    const phone = await openPhone([], { person });
    delayNextReply(phone);
    expect(await phone.readsOf(() => tap(/^Book/))).toEqual([]);
    expect(screen.getByText(/^15 /)).toBeOnTheScreen();
    await phone.readsOf(() => pass(1000));
    expect(screen.getByText('1 of 3 this week')).toBeOnTheScreen();
  });

  test.each([0, 1000])('is not brought back by an answer that comes %i ms after it was cancelled', async (ms) => {
    const phone = await openPhone([], { person });
    const release = delayNextReply(phone);
    await tap(/^Book/);
    await act(() => person.api.bookings.cancel(gym.world.bookings.at(-1).id));
    await phone.readsOf(() => pass(ms));
    await phone.readsOf(release);
    expect(screen.getByText('0 of 3 this week')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Book/ })).toBeOnTheScreen();
  });

  const stallReads = ({ request }) => request.mockImplementation(() => new Promise(() => {}));

  test('keeps the status that a later read has shown, when its answer comes at last', async () => {
    const phone = await openPhone([], { person });
    const release = delayNextReply(phone);
    await tap(/^Book/);
    await act(() => gym.admin.api.coaching.setStatus(gym.world.bookings.at(-1).id, { status: 'checked_in' }));
    await phone.readsOf(() => pass(1000));
    stallReads(phone);
    await phone.readsOf(release);
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  test('shows from its answer though later counts came first', async () => {
    const phone = await openPhone([], { person });
    const release = delayNextReply(phone);
    await tap(/^Book/);
    stallReads(phone);
    await phone.readsOf(elsewhere(() => gym.member.api.bookings.book(session.id)));
    await phone.readsOf(() => pass(1000));
    await phone.readsOf(release);
    expect(screen.getByText('Booked')).toBeOnTheScreen();
    expect(screen.getByText(/^13 /)).toBeOnTheScreen();
  });
});

describe('the faces on a card that offers a switch', () => {
  const face = (initial) => screen.queryByText(initial, { includeHiddenElements: true });
  let cy;
  let place;
  beforeEach(async () => {
    cy = await gym.addMember('Cy Cole');
    place = await cy.api.bookings.book((await gym.addClass('07:00')).id);
  });
  const leave = elsewhere(() => cy.api.bookings.cancel(place.id));

  test('are read when my booking brings them into view, and no sooner', async () => {
    const phone = await openPhone([]);
    expect(await phone.readsOf(leave)).toEqual([]);
    await phone.readsOf(() => fireEvent.press(screen.getAllByRole('button', { name: /^Book/ })[0]));
    expect(screen.getByRole('button', { name: /^Switch here/ })).toBeOnTheScreen();
    expect(face('C')).toBeNull();
  });

  test('follow who leaves and joins, and cost no read once they are three', async () => {
    await gym.member.api.bookings.book(session.id);
    const others = await Promise.all(['Di Dunn', 'Ed Eng', 'Gus Gil', 'Hal Hay'].map((name) => gym.addMember(name)));
    const join = ({ api }) => elsewhere(() => api.bookings.book(place.sessionId));
    const phone = await openPhone([]);
    await phone.readsOf(leave);
    expect(face('C')).toBeNull();
    for (const other of others.slice(0, 3)) expect(await phone.readsOf(join(other))).toEqual(['/boxes/:id/schedule']);
    expect(face('G')).toBeOnTheScreen();
    expect(await phone.readsOf(join(others[3]))).toEqual([]);
  });
});

test('a booking made on another phone takes Book off the Schedule, and is kept for offline', async () => {
  const phone = await openPhone([]);
  expect(screen.getByRole('button', { name: /^Book/ })).toBeOnTheScreen();
  const reads = await phone.readsOf(elsewhere(() => gym.member.api.bookings.book(session.id)));
  expect(screen.queryByRole('button', { name: /^Book/ })).toBeNull();
  expect(reads).toEqual([
    '/boxes/:id/memberships',
    '/boxes/:id/schedule',
    '/calendar',
    '/calendar/upcoming',
    '/classes/:id',
  ]);
});

test('a class moved to another week leaves the one on screen', async () => {
  const phone = await openPhone([]);
  await phone.readsOf(elsewhere(() => gym.admin.api.classes.change(session.id, { start: at('05:15', '2027-03-10') })));
  expect(screen.queryByText('05:15')).toBeNull();
});

test('a result from my other phone reaches Boards in one read', async () => {
  await gym.member.api.bookings.book(session.id);
  const phone = await openPhone(['Community', 'Boards']);
  const log = elsewhere(() => gym.member.api.results.save({ sessionId: session.id, scoreSec: 307, rx: true }));
  expect((await phone.readsOf(log)).filter((path) => path.includes('board'))).toEqual(['/boxes/:id/day-boards']);
  expect(screen.getByText('5:07')).toBeOnTheScreen();
});

test("a coach's next roster stays fresh behind another tab", async () => {
  const phone = await openPhone(['Timer'], { person: gym.admin, mode: 'coach' });
  expect(await phone.readsOf(checkIn)).toEqual(['/classes/:id', '/classes/:id/roster']);
});

test('changes that come during a slow read cost one more read after it', async () => {
  const phone = await openPhone([]);
  const release = delayNextReply(phone);
  await phone.readsOf(addClass('07:00'));
  for (const capacity of [9, 8]) expect(await phone.readsOf(setCapacity(session, capacity))).toEqual([]);
  expect(await phone.readsOf(release)).toEqual(['/boxes/:id/schedule']);
  expect(screen.getByText(/^7 /)).toBeOnTheScreen();
});

test('a booking whose reply comes after its events leaves a page out of view due for its read', async () => {
  await gym.addClass('19:00', { start: at('19:00', '2027-03-05') });
  const phone = await openPhone([]);
  await tap(/^Fri/, { role: 'radio' });
  await phone.readsOf(() => tap(/^19:00/));
  await phone.readsOf(() => tap('Back'));
  await pass(1000);
  const release = delayNextReply(phone);
  await phone.readsOf(() => tap(/^Book/));
  await phone.readsOf(release);
  expect(await phone.readsOf(() => tap(/^19:00/))).toContain('/classes/:id');
});

test("check-ins cost a coach's walk-in list one read a minute, and none without them", async () => {
  const answers = { 'GET /boxes/:id/members': { items: [] } };
  const open = ['Roster', { sessionId: session.id }];
  const phone = await openPhone([], { person: gym.admin, mode: 'coach', answers, open });
  expect(await phone.readsOf(checkIn)).not.toContain('/boxes/:id/members');
  expect(await phone.readsOf(() => pass(MINUTE_MS))).toContain('/boxes/:id/members');
  expect(await phone.readsOf(() => pass(MINUTE_MS))).not.toContain('/boxes/:id/members');
});

test.each([
  ['a reconnect', async (phone) => (await phone.cutNetwork(), phone.restoreNetwork())],
  ['a spell in the background', () => act(async () => [false, true].forEach((on) => focusManager.setFocused(on)))],
])('after %s a screen out of view reads when it comes back', async (_name, interrupt) => {
  const phone = await openPhone(['Community', 'Schedule']);
  const reads = await phone.readsOf(() => interrupt(phone));
  expect(reads).toContain('/boxes/:id/schedule');
  expect(reads).not.toContain('/boxes/:id/feed');
  expect(await phone.readsOf(() => openTab('Community'))).toContain('/boxes/:id/feed');
});
