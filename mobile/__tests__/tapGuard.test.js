import { createTapGuard, PAUSE_MS } from '../components/taps/createTapGuard';

const FINGER = 100;

let guard;
beforeEach(() => {
  jest.useFakeTimers();
  guard = createTapGuard();
});

const mountAt = (y) => {
  const control = { y, isPaused: false, isAt: (at) => at === control.y, setPaused: (is) => (control.isPaused = is) };
  guard.appeared(control, {});
  return control;
};

const tapAway = async () => {
  const control = mountAt(FINGER);
  guard.tapped(control, FINGER, () => guard.removed(control));
  await jest.advanceTimersByTimeAsync(100);
};

test.each([
  ['a late row pushes', () => mountAt(0)],
  ['a deleted row pulls', (above) => guard.removed(above)],
])('a control that %s under the finger is paused once', async (_how, change) => {
  const [control, above] = [mountAt(50), mountAt(10)];
  await tapAway();
  expect(control.isPaused).toBe(false);

  control.y = FINGER;
  change(above);
  await jest.advanceTimersByTimeAsync(PAUSE_MS - 1);
  expect(control.isPaused).toBe(true);

  mountAt(0);
  await jest.advanceTimersByTimeAsync(2);
  expect(control.isPaused).toBe(false);
});
