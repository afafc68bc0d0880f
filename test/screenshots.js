import { fileURLToPath } from 'node:url';
import { addDays, dateIn, instantAt, mondayOf } from '@kettlehour/rules/time';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { NORTHSIDE } from '../dev/seeds/gym/boxes.js';
import { DANA, MAYA } from '../dev/seeds/gym/people.js';
import { buildPreview, chromiumPath, PREVIEW_DIST, signInDevice } from './support/browser.js';
import { createTestClock } from './support/clock.js';
import { lastingToken } from './support/people.js';
import { startPreview } from './support/preview.js';

// Draws the README's picture from the demo gym, on this week's Tuesday evening.

const [WIDTH, HEIGHT, GAP, ACROSS] = [390, 844, 24, 4];
const SETTLE_MS = 1200;

const tap = (role, name) => (page) => page.getByRole(role, { name }).first().click();
const showEarlier = tap('button', 'earlier classes');
const openMorningClass = tap('button', /^07:00/);
const openMainBoard = (page) =>
  page
    .getByRole('button', { name: /^Board:/ })
    .last()
    .click();

const SCENES = [
  { steps: [tap('radio', 'Wednesday')] },
  { steps: [tap('tab', 'Calendar')] },
  {
    steps: [
      tap('tab', 'Timer'),
      tap('radio', 'Tabata'),
      tap('button', /^Start/),
      (page) => page.clock.fastForward(76_000),
    ],
  },
  { steps: [showEarlier, openMorningClass, openMainBoard] },
  { colorScheme: 'dark', steps: [tap('tab', 'Progress'), tap('button', /^Back Squat/)] },
  { colorScheme: 'dark', steps: [tap('tab', 'Community'), tap('tab', 'Month')] },
  { colorScheme: 'dark', person: DANA, mode: 'coach', steps: [openMorningClass] },
  { colorScheme: 'dark', person: DANA, mode: 'coach', steps: [tap('tab', 'Analytics')] },
];

const { timeZone } = NORTHSIDE;
const evening = instantAt(addDays(mondayOf(dateIn(Date.now(), timeZone)), 1), '17:40', timeZone);

await buildPreview();
const server = await startPreview({ dist: PREVIEW_DIST, demo: true, clock: createTestClock(evening) });
const browser = await chromium.launch({ executablePath: chromiumPath() });

const corners = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="26"/></svg>`,
);

const shoot = async ({ person = MAYA, mode, colorScheme, steps }) => {
  const context = await browser.newContext({
    viewport: { width: WIDTH, height: HEIGHT },
    locale: 'en-GB',
    colorScheme,
  });
  await context.clock.install({ time: evening });
  await signInDevice(context, { id: person.id, token: await lastingToken(server.db, person.id) }, { mode });
  const page = await context.newPage();
  await page.goto(server.url);
  for (const step of steps) await step(page);
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot();
  await context.close();
  return sharp(picture)
    .composite([{ input: corners, blend: 'dest-in' }])
    .toBuffer();
};

try {
  const phones = [];
  for (const [index, scene] of SCENES.entries()) {
    const place = {
      left: GAP + (index % ACROSS) * (WIDTH + GAP),
      top: GAP + Math.floor(index / ACROSS) * (HEIGHT + GAP),
    };
    phones.push({ input: await shoot(scene), ...place });
  }
  const { left, top } = phones.at(-1);
  await sharp({ create: { width: left + WIDTH + GAP, height: top + HEIGHT + GAP, channels: 3, background: '#dcdce4' } })
    .composite(phones)
    .webp({ quality: 90 })
    .toFile(fileURLToPath(new URL('../docs/screens.webp', import.meta.url)));
} finally {
  await browser.close();
  await server.stop();
}
