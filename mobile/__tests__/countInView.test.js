import { Dimensions } from 'react-native';
import { countInView } from '../screens/common/countInView';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 800, scale: 3, fontScale: 1 } }));

test.each([
  ['counts a part that shows one point', 499, 3],
  ['leaves out a part that starts at the edge', 500, 2],
  ['counts no more parts than there are', 0, 4],
  ['counts one on a screen that the rest fills', 900, 1],
])('countInView %s', (_, taken, count) => {
  expect(countInView([100, 200, 100, 100], taken)).toBe(count);
});
