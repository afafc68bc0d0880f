import { test as base, expect } from '@playwright/test';
import { PREVIEW_DIST, signInDevice } from '../../support/browser.js';
import { createTestClock, MONDAY_MORNING } from '../../support/clock.js';
import { startPreview } from '../../support/preview.js';
import { networkSwitch } from './network.js';

export { checkScreen } from './checkScreen.js';
export { expect };

// The browser itself logs every refusal and cut connection.
const isTraffic = (text) =>
  /^(Failed to load resource|WebSocket connection to|WebSocket is already in CLOSING)/.test(text);

export const test = base.extend({
  preview: [
    // Playwright reads a fixture's needs from this pattern, and the server needs none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const preview = await startPreview({ dist: PREVIEW_DIST, clock: createTestClock() });
      await use(preview);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ preview }, use) => {
    preview.clock.set(MONDAY_MORNING);
    await use(preview);
  },

  /** `byLocale(british, american)` picks the words to expect, in a test that runs in both forms. */
  byLocale: ({ locale }, use) => use((british, american) => (locale === 'en-US' ? american : british)),

  /** `openApp(person?, {mode, boxId, isCut, ...browser options})` is a new phone whose clock starts at the server's. */
  openApp: async ({ browser, server, locale }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person, { mode, boxId, isCut, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: 'UTC',
        locale,
        ...options,
      });
      contexts.push(context);
      await context.clock.install({ time: server.clock.now() });
      if (person) await signInDevice(context, person, { mode, boxId });
      const network = await networkSwitch(context);
      if (isCut) await network.cutNetwork();
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !isTraffic(line.text())) complaints.push(line.text());
      });
      await page.goto(server.url);
      return Object.assign(page, network);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'the console').toEqual([]);
  },
});

/** Screens beneath the top one stay in the page, so these find only what is in view. */
export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const tab = (within, name) => within.getByRole('tab', { name, exact: true });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const text = (within, words) => within.getByText(words, { exact: true }).filter({ visible: true });
export const classCard = (within, name) => within.getByRole('group', { name });
export const row = (within, title) => within.getByRole('button', { name: new RegExp(`^${title}`) });
