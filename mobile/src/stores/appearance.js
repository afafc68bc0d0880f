import { deviceStore } from './keptStore';

/** `theme` is system, light or dark. */
export const useAppearance = deviceStore('appearance', { theme: 'system' });
