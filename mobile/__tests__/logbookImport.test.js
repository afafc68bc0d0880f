import { act, screen } from '@testing-library/react-native';
import { pickedFile } from '../../test/standins/files';
import { createGym, openApp, tap } from './support';

const STRONG = `Date,Exercise Name,Weight,Reps,Set Order
03/04/2026 18:05,Squat (Barbell),225,5
03/04/2026 18:05,Squat (Barbell),0,0,Rest Timer
03/04/2026 18:05,Leg Press,300,10
03/04/2026 18:05,Leg Press,lots,10`;

const see = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

const choose = async (file) => {
  const gym = await createGym();
  const app = await openApp(gym, { open: ['Progress'] });
  app.files.pick.mockResolvedValue(file);
  await tap('Import a logbook');
  await tap('Choose a file');
  return { ...app, gym };
};

const answerQuestions = async () => {
  await tap('3 April', { role: 'radio' });
  await tap('Pounds', { role: 'radio' });
};

test('an import asks what the file leaves open, stores nothing until it is confirmed, and can be undone', async () => {
  const { gym } = await choose(pickedFile(STRONG));
  await answerQuestions();
  await see('3 Apr 2026');
  await see('"lots" is not a weight');
  await see(/1 rest timer is not kept/);
  expect(gym.world.logbookImports).toEqual([]);

  await tap('Import 2 entries');
  await see('225 lb');
  await tap('Log', { role: 'tab' });
  await see('Leg Press');
  await tap('Import a logbook');
  await tap('Undo the import of export.csv');
  await tap('Undo import');
  await see('Import undone');
  await tap('Back');
  await see('Your log is empty');
});

test('a confirmation that gets no answer claims nothing, and is tried again with the same answers', async () => {
  const { cutNetwork, restoreNetwork } = await choose(pickedFile(STRONG));
  await answerQuestions();
  await cutNetwork();
  await tap('Import 2 entries');
  await see('The import is not confirmed');
  await restoreNetwork();
  await tap('Retry');
  await see('2 entries imported');
});

test('an upload shows its progress, and an old preview cannot be confirmed meanwhile', async () => {
  const { request } = await choose(pickedFile(STRONG));
  await answerQuestions();
  request.mockImplementationOnce(() => new Promise(() => {}));
  await tap('Kilograms', { role: 'radio' });
  const [{ onProgress }] = request.mock.lastCall;
  act(() => onProgress(0.42));
  await see('Sending the file, 42%');
  act(() => onProgress(1));
  await see('Reading the file');
  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeDisabled();
});

test('a file past the limit is refused before it is sent', async () => {
  const { request } = await choose({ ...pickedFile(STRONG), size: 21 * 2 ** 20 });
  await see(/more than 20 MB/);
  expect(request.mock.calls.filter(([{ file }]) => file)).toEqual([]);
});
