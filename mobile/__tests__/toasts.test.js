import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { toast } from '../src/stores/messages';
import { createGym, openApp, pass, tap } from './support';

test('a toast that moves into a sheet and back is read out once, and leaves on time', async () => {
  const gym = await createGym();
  await openApp(gym);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const shownAt = Date.now();
  act(() => toast.success('Saved'));
  await pass(1000);

  await tap(new RegExp(`^${gym.box.name}`));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await tap('Close');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await pass(shownAt + 3100 - Date.now());
  expect(screen.queryByText('Saved')).toBeNull();
  expect(announce.mock.calls).toEqual([['Saved']]);
});
