import { mkdir, readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const BRAND = '#6200ee';
const MOBILE = new URL('../../mobile/', import.meta.url);
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Kettlehour/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

// As a mask the bell is solid and its hands are holes, which a themed Android icon needs.
const markMask = (await readFile(new URL('assets/mark.svg', MOBILE), 'utf8'))
  .replace(/<\/?svg[^>]*>/g, '')
  .replaceAll('#ffffff', 'black')
  .replaceAll(BRAND, 'white');

/** The white mark at `share` of the picture's side, on a violet tile if that has a `corner` radius. */
const draw = (pixels, { share, corner }) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 96 96">
      <mask id="mark"><g transform="translate(48 48) scale(${share}) translate(-48 -47)">${markMask}</g></mask>
      ${corner === undefined ? '' : `<rect width="96" height="96" rx="${corner}" fill="${BRAND}"/>`}
      <rect width="96" height="96" fill="white" mask="url(#mark)"/>
    </svg>`),
  );

const save = async (path, content) => {
  const file = new URL(path, MOBILE);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
};
const savePng = async (path, image) => save(`${path}.png`, await image.png().toBuffer());
const saveCatalogue = (folder, entries) =>
  save(
    `${IOS}/${folder}/Contents.json`,
    `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

for (const [density, scale] of Object.entries(DENSITIES)) {
  const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await savePng(icon, draw(48 * scale, { share: 0.72, corner: 20 }));
  await savePng(`${icon}_round`, draw(48 * scale, { share: 0.68, corner: 48 }));
  await savePng(`${icon}_foreground`, draw(108 * scale, { share: 0.48 }));
  await savePng(`${ANDROID}/drawable-${density}/launch_mark`, draw(288 * scale, { share: 0.44 }));
  await savePng(`${ANDROID}/drawable-${density}/notification_mark`, draw(24 * scale, { share: 1 }));
}

// Xcode makes the smaller sizes from this one, and the App Store refuses an alpha channel.
await savePng(`${IOS}/AppIcon.appiconset/icon`, draw(1024, { share: 0.72, corner: 0 }).removeAlpha());
await saveCatalogue('AppIcon.appiconset', {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
});

for (const scale of IOS_SCALES)
  await savePng(`${IOS}/LaunchMark.imageset/mark@${scale}x`, draw(128 * scale, { share: 1 }));
await saveCatalogue('LaunchMark.imageset', {
  images: IOS_SCALES.map((scale) => ({ filename: `mark@${scale}x.png`, idiom: 'universal', scale: `${scale}x` })),
});

const [red, green, blue] = BRAND.match(/\w\w/g).map((channel) => `0x${channel.toUpperCase()}`);
await saveCatalogue('LaunchBackground.colorset', {
  colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } } }],
});
