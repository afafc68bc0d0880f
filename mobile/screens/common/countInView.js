import { Dimensions } from 'react-native';

/** How many of a column's parts, of these least `heights`, start in view: at least one. `taken` is the rest's height. */
export const countInView = (heights, taken) => {
  const room = Math.max(Dimensions.get('window').height - taken, 1);
  let count = 0;
  for (let top = 0; top < room && count < heights.length; count += 1) top += heights[count];
  return count;
};
