import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const LOOKS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 430, height: 844, audited: true },
  { colorScheme: 'light', width: 320, height: 844, audited: true },
];

/** The picture once nothing moves any more. */
const stillPicture = async (page) => {
  let picture = await page.screenshot();
  for (let tries = 0; tries < 5; tries += 1) {
    const before = picture;
    picture = await page.screenshot();
    if (picture.equals(before)) break;
  }
  return picture;
};

// react-native-web takes the role off a sheet that another covers, and leaves its aria-modal.
const COVERED_SHEET = '[aria-modal]:not([role])';

const seriousFaults = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(COVERED_SHEET)
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
};

/** Audits what is on screen in dark at 430 px and light at 320 px. With SCREENSHOTS set, saves pictures there. */
export const checkScreen = async (page, name) => {
  const folder = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  // A sheet is measured off screen before it slides in.
  for (const close of await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).all()) {
    await close.click({ trial: true });
  }
  for (const { colorScheme, audited, ...size } of LOOKS.filter((look) => look.audited || folder)) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    const picture = await stillPicture(page);
    if (folder) {
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${name}-${colorScheme}-${size.width}.png`), picture);
    }
    if (audited) expect.soft(await seriousFaults(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(viewport);
};
