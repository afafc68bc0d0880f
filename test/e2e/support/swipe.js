/** Drags a finger across the screen from the middle of `target`. */
export const swipe = async (page, target, distance) => {
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...shifts) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shifts.map((shift) => ({ x: x + width / 2 + shift, y: y + height / 2 })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step += 1) await touch('touchMove', (distance * step) / 10);
  await touch('touchEnd');
};
