// A process for one photo, from standard input to standard output.

import { buffer } from 'node:stream/consumers';
import { squareOf } from './square.js';

process.stdout.write(await squareOf(await buffer(process.stdin)));
