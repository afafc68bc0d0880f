import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const inPreview = (path) => fileURLToPath(new URL(`../../dev/browser/${path}`, import.meta.url));

export const PREVIEW_CONFIG = inPreview('vite.config.js');
export const PREVIEW_DIST = inPreview('dist');

export const buildPreview = async () => {
  const { build } = await import('vite');
  await build({ configFile: PREVIEW_CONFIG, logLevel: 'error' });
};

export const chromiumPath = () =>
  process.env.CHROMIUM ?? execSync('command -v chromium || command -v chromium-browser').toString().trim();

/** Opens the app already signed in as `person`, by writing what a sign-in leaves on the device. */
export const signInDevice = (context, person, place) => {
  const kept = {
    'device/account': { userId: person.id, token: person.token, refreshToken: person.refreshToken ?? 'none' },
    [`${person.id}/place`]: place,
  };
  return context.addInitScript((stores) => {
    if (!location.protocol.startsWith('http') || localStorage.length > 0) return;
    for (const [key, state] of Object.entries(stores)) {
      localStorage.setItem(`phone-1/store/${key}`, JSON.stringify({ state, version: 1 }));
    }
  }, kept);
};
