import { z } from 'zod';
import { TOGGLES } from '../notices/kinds.js';
import { flag, line, optional } from './fields.js';

export const notificationPrefsInput = z.object(Object.fromEntries(TOGGLES.map((name) => [name, flag()]))).partial();

export const deviceInput = z.object({ pushToken: optional(line('a push token', 4096)) });
