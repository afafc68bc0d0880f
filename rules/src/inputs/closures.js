import { dayRange } from './dayRange.js';
import { impactToken, line } from './fields.js';

export const closureInput = dayRange({ reason: line('a reason', 100), impactToken });
