import { button, expect, tab } from './index.js';

const PHASE_COLOURS = { '75,85,99': 'grey', '21,128,61': 'green', '198,40,40': 'red', '29,78,216': 'blue' };

export const clockOf = (page) => page.getByRole('timer');

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });

export const roundPad = (page) => page.getByRole('button', { name: /^Add a (round|lap)/ });

export const chooseMode = async (page, mode) => {
  await tab(page, 'Timer').click();
  await radio(page, mode).click();
};

/** Presses Start with the wall clock held still. Gives `goTo(seconds)`, which moves it that far past the start. */
export const startHeld = async (page) => {
  const startedAt = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(startedAt);
  await button(page, 'Start').click();
  await expect(clockOf(page)).toBeVisible();
  return async (seconds) => {
    await page.clock.setFixedTime(startedAt + seconds * 1000);
    await page.clock.fastForward(1000);
  };
};

/** The colour of a pixel at the screen's edge, read from a picture of it. */
export const screenColour = async (page) => {
  const picture = await page.screenshot({ clip: { x: 2, y: 150, width: 1, height: 1 } });
  const channels = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return canvas.getImageData(0, 0, 1, 1).data.slice(0, 3).join();
  }, picture.toString('base64'));
  return PHASE_COLOURS[channels] ?? channels;
};
