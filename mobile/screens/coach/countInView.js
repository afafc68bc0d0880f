/** How many of a column's parts, of these least `heights`, start within the `room` that a tall phone has for them. */
export const countInView = (heights, room) => {
  let count = 0;
  for (let top = 0; top < room && count < heights.length; count += 1) top += heights[count];
  return count;
};
