import { chalk } from './chalk';
import { knurl } from './knurl';
import { violet } from './violet';

/** Each draws a `Podium` and a `Feat`. It may have a `Ground`, and a `Print` that frames the photo. */
export const DESIGNS = { violet, knurl, chalk };
