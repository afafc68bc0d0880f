import { classScopeInput } from './classes.js';
import { dayRange } from './dayRange.js';
import { line } from './fields.js';

export const closureInput = dayRange({ reason: line('a reason', 100), impactToken: classScopeInput.shape.impactToken });
