import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { addAthlete } from '../support/classes.js';
import { addRivals, runClass, setOptIns } from '../support/community.js';
import { button, checkScreen, expect, tab, test, text } from './support/index.js';

const exportCard = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    button(page, 'Share card').click(),
  ]);
  const image = sharp(await readFile(await download.path()));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
  return image;
};

const colourAt = async (image, left, top) => [
  ...(await image.clone().extract({ left, top, width: 1, height: 1 }).removeAlpha().raw().toBuffer()),
];

const choosePhoto = async (page, buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photo').click()]);
  await chooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
};

test('a member shares the public podium, then their own result over a photo', async ({ server, openApp }) => {
  const gym = await server.createGym();
  const rivals = await addRivals(server, gym, 'Eva Sol', 'Jon Park', 'Ben Ito');
  const optedOut = await addAthlete(server, gym, { name: 'Mia Tanaka' });
  await setOptIns(gym, optedOut, false);
  await runClass(gym, [...rivals, optedOut], [161, 178, 211, 170]);
  const page = await openApp(optedOut);
  const preview = page.getByRole('img', { name: /^Preview/ });

  await tab(page, 'Community').click();
  await tab(page, 'Boards').click();
  await page.getByRole('button', { name: /05:15.* results/ }).click();
  await tab(page, 'Podium').click();
  await button(page, 'Share podium').first().click();
  await expect(preview).toHaveAccessibleName(/1st Eva Sol 2:41, 2nd Jon Park 2:58, 3rd Ben Ito 3:31$/);
  await checkScreen(page, 'share-podium');
  await page.getByRole('radio', { name: 'Chalk' }).click();
  expect(await colourAt(await exportCard(page), 1079, 1919)).toEqual([0xf5, 0xf2, 0xea]);

  await tab(page, 'Result').click();
  await page.getByRole('radio', { name: 'Knurl' }).click();
  await expect(preview).toHaveAccessibleName(/Mia Tanaka, Time 2:50, Rx, .*2nd of 4$/);
  const white = sharp({ create: { width: 90, height: 160, channels: 3, background: 'white' } });
  await choosePhoto(page, await white.png().toBuffer());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await checkScreen(page, 'share-result');

  const card = await exportCard(page);
  const [inTheOpening] = await colourAt(card, 20, 720);
  const [behindTheWords] = await colourAt(card, 20, 1500);
  expect(inTheOpening).toBeGreaterThan(245);
  expect(behindTheWords).toBeLessThan(90);

  await button(page, 'Remove photo').click();
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(text(page, 'That photo could not be read. Try another.')).toBeVisible();
  await expect(button(page, 'Share card')).toBeEnabled();
});
