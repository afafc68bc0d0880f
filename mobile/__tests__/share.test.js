import { fireEvent, screen } from '@testing-library/react-native';
import { fitText } from '../screens/member/share/fitText';
import { createGym, openApp, pass, tap } from './support';

const athlete = (name) => ({ id: 'a1b2c3', name, photoUrl: null });

const FRAN = { sessionId: 'fran', style: 'podium' };
const CHAMPION = {
  champion: { month: '2027-02', athlete: athlete('Eva Sol'), points: 47, checkIns: 22, podiums: 1, prs: 0 },
};

const mine = { athlete: athlete('Mia Tanaka'), scoreType: 'time', scoreSec: 230, rx: true, band: 'advanced', rank: 22 };
const ANSWERS = {
  'GET /classes/:id': {
    start: '2027-03-01T05:15:00.000Z',
    workoutId: 'fran',
    workoutIds: ['fran'],
    parts: [{ id: 'fran', title: 'Fran', description: '21-15-9:\nThrusters\nPull-ups', scoreType: 'time' }],
  },
  'GET /classes/:id/leaderboard': {
    mine,
    items: [
      { athlete: athlete('Eva Sol'), scoreType: 'time', scoreSec: 178, rx: true, place: 1 },
      { athlete: athlete('Jon Park'), scoreType: 'time', scoreSec: 161, rx: false, place: 2 },
      ...Array(28).fill(mine),
    ],
  },
};

const DESIGNS = ['Violet', 'Knurl', 'Chalk'];

const openComposer = async (params, answers) =>
  openApp(await createGym(), { open: ['ShareComposer', params], answers: { ...ANSWERS, ...answers } });
const expectOnCard = (...words) => words.forEach((word) => expect(screen.getByText(word)).toBeOnTheScreen());
const queryButton = (name) => screen.queryByRole('button', { name });

const addPhoto = async ({ photos }) => {
  photos.pick.mockResolvedValue({ outcome: 'picked', uri: 'file:///lift.jpg' });
  await tap('Add photo');
  await pass(300);
  return screen.getByTestId('card-photo');
};

test.each(DESIGNS)('%s draws the podium and my result', async (design) => {
  await openComposer(FRAN);
  await tap(design, { role: 'radio' });
  expectOnCard('Fran', '1 Mar 2027', 'Eva Sol', '2:58', 'Jon Park', '2:41', 'Scaled');
  expect(screen.queryByText('3:50')).toBeNull();

  await tap('Result', { role: 'tab' });
  expectOnCard('Mia Tanaka', '3:50', 'Rx', 'Advanced', '22nd of 30', '21-15-9: Thrusters · Pull-ups');
  expect(screen.queryByText('Eva Sol')).toBeNull();
});

test('a podium whose winner is hidden by a block promotes nobody', async () => {
  const { items } = ANSWERS['GET /classes/:id/leaderboard'];
  await openComposer(FRAN, { 'GET /classes/:id/leaderboard': { mine, items: items.slice(1) } });
  expectOnCard('Jon Park');
  expect(screen.getByRole('img', { name: /2nd Jon Park/ })).toBeOnTheScreen();
});

test.each(DESIGNS)('%s draws the champion, with no style to choose', async (design) => {
  await openComposer(CHAMPION);
  await tap(design, { role: 'radio' });

  expectOnCard('Athlete of the Month', 'February 2027', 'Eva Sol', '47');
  expect(screen.getByRole('img', { name: /22 check-ins, 1 podium$/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Style')).toBeNull();
});

test('a champion who has just opted out is not shared', async () => {
  const items = [{ ...CHAMPION.champion, athlete: null }];
  await openComposer(CHAMPION, { 'GET /boxes/:id/hall-of-fame': { items } });

  expect(await screen.findByText('Nothing left to share')).toBeOnTheScreen();
  expect(queryButton('Share card')).toBeNull();
});

test('with nobody on the public podium, the card is my result', async () => {
  await openComposer(FRAN, { 'GET /classes/:id/leaderboard': { mine, items: [mine] } });

  expect(await screen.findByText('3:50')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Style')).toBeNull();
});

test('sharing sends a 1080 by 1920 image, and cancelling is no error', async () => {
  const { capture, share } = await openComposer(FRAN);
  share.mockResolvedValue(false);
  await tap('Share card');

  expect(capture.mock.lastCall[1]).toEqual({ width: 1080, height: 1920 });
  expect(share).toHaveBeenCalledWith({ image: 'data:image/png;base64,', fileName: 'kettlehour-podium-2027-03-01.png' });
  expect(screen.queryByText(/could not/)).toBeNull();
});

test('a failed capture says so and can be tried again', async () => {
  const { capture, share } = await openComposer(FRAN);
  capture.mockRejectedValueOnce(new Error('Out of memory'));
  await tap('Share card');
  expect(screen.getByText('The card could not be shared. Try again.')).toBeOnTheScreen();

  await tap('Share card');
  expect(share).toHaveBeenCalledTimes(1);
});

test('sharing waits for the photo to load, and the photo can be removed', async () => {
  const photo = await addPhoto(await openComposer(FRAN));
  expect(queryButton('Share card')).toBeDisabled();
  fireEvent(photo, 'load');
  expect(queryButton('Share card')).toBeEnabled();

  await tap('Remove photo');
  expect(screen.queryByTestId('card-photo')).toBeNull();
});

test('a photo that cannot be read leaves the card ready to share without it', async () => {
  fireEvent(await addPhoto(await openComposer(FRAN)), 'error');

  expect(screen.getByText('That photo could not be read. Try another.')).toBeOnTheScreen();
  expect(queryButton('Share card')).toBeEnabled();
});

test('a cancelled pick keeps the photo option, and denied access drops it', async () => {
  const { photos } = await openComposer(FRAN);
  await tap('Add photo');
  photos.pick.mockResolvedValue({ outcome: 'denied' });
  await tap('Add photo');
  await tap('Take photo');

  expect(photos.pick.mock.calls).toEqual([['gallery'], ['gallery'], ['camera']]);
  expect(queryButton(/^(Add|Take) photo/)).toBeNull();
});

test('lettering shrinks only as far as it must, and wraps where it has the height', () => {
  const line = { size: 100, width: 460 };
  const title = 'Memorial Day partner chipper';

  expect(fitText('Fran', line)).toBe(100);
  expect(fitText(title, line)).toBeLessThan(40);
  expect(fitText(title, { ...line, height: 130 })).toBe(60);
});
