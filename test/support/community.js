import { addAthlete, at, bookAll, createClass, createWorkout } from './classes.js';

export const setOptIns = ({ box }, person, leaderboardOptIn, monthlyOptIn = leaderboardOptIn) =>
  person.patch(`/boxes/${box.id}/me`, { leaderboardOptIn, monthlyOptIn });

/** Members who can book and have opted in to both. They join a second apart, in this order. */
export const addRivals = async (server, gym, ...names) => {
  const rivals = [];
  for (const name of names) {
    server.clock.advance(1000);
    rivals.push(await addAthlete(server, gym, { name }));
    await setOptIns(gym, rivals.at(-1), true);
  }
  return rivals;
};

/** A class of Fran, or of `workout`, that `athletes` have booked. As the test clock starts, it is open for results. */
export const createScoredClass = async (gym, athletes, { workout, ...fields } = {}) => {
  const { id: workoutId } = await createWorkout(gym, workout);
  const session = await createClass(gym, { start: at('05:15'), workoutId, ...fields });
  return { ...session, bookings: await bookAll(athletes, session) };
};

/** `score` is a score's fields, or an Rx time in seconds. */
export const logResult = (person, session, score) =>
  person.post('/results', {
    sessionId: session.id,
    rx: true,
    ...(typeof score === 'number' ? { scoreSec: score } : score),
  });

/** A scored class in which the athletes have logged these scores, in turn. */
export const runClass = async (gym, athletes, scores, fields) => {
  const session = await createScoredClass(gym, athletes, fields);
  for (const [index, score] of scores.entries()) await logResult(athletes[index], session, score);
  return session;
};

export const setAttendance = ({ admin }, booking, status) => admin.put(`/bookings/${booking.id}/status`, { status });

export const readBoard = (person, session) => person.get(`/classes/${session.id}/leaderboard`);

export const namesOnBoard = async (person, session) =>
  (await readBoard(person, session)).items.map(({ athlete }) => athlete.name);

export const readFeed = async ({ box }, person) => (await person.get(`/boxes/${box.id}/feed`)).items;

/** The cards, as "podium Ann 1", "checkin 3", "pr Ann 105" or "champion Ann 12". */
export const feedLines = async (gym, person = gym.admin) =>
  (await readFeed(gym, person)).map(({ kind, athlete, payload: { place, count, value, points } }) =>
    [kind, athlete?.name, place ?? count ?? value ?? points].filter(Boolean).join(' '),
  );

export const readMonth = ({ box }, person) => person.get(`/boxes/${box.id}/month`);

/** The month's ranking, as "Ann 5". */
export const rankingLines = async (gym, person = gym.admin) =>
  (await readMonth(gym, person)).items.map(({ athlete, points }) => `${athlete.name} ${points}`);

export const countNotices = async (person, kind) =>
  (await person.get('/notifications')).items.filter((notice) => notice.kind === kind).length;
