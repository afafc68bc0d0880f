import { cp } from 'node:fs/promises';
import './icons.js';
import './sounds.js';

const inMobile = (path) => new URL(`../../mobile/${path}`, import.meta.url);

// Xcode reads mobile/assets in place. Android wants its own copies.
await cp(inMobile('assets/fonts'), inMobile('android/app/src/main/assets/fonts'), { recursive: true });
await cp(inMobile('assets/sounds'), inMobile('android/app/src/main/res/raw'), { recursive: true });
