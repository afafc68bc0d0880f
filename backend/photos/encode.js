import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import pLimit from 'p-limit';
import { openImage, squareOf } from './square.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 64;
const MAX_UNPACKED_BYTES = 260e6;
// Hundreds of lines are held while an image shrinks. A phone's panorama still fits.
const MAX_WIDTH_PX = 20_000;
const LARGE_MEGAPIXELS = 4;
const MOST_WAITING = 10;
const SQUARE_PROCESS = fileURLToPath(new URL('squareProcess.js', import.meta.url));

// A small file can unpack to hundreds of megabytes.
const inTurn = pLimit(1);

const refuseFile = () => {
  throw badInput({ photo: 'That file is not a photo. Choose a JPEG, PNG or WebP image' });
};

/** A progressive or interlaced image is held whole while it is read. Any other goes through a few lines at a time. */
const unpackedBytes = ({ format, width, height, channels, depth, chromaSubsampling, isProgressive }) => {
  const hasTwoByteSamples = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  return isProgressive ? width * height * channels * (hasTwoByteSamples ? 2 : 1) : 0;
};

/** The allocator keeps much of what a large image took. Only a process that ends gives it all back. */
const squareApart = async (bytes) => {
  const run = promisify(execFile)(process.execPath, [SQUARE_PROCESS], { encoding: 'buffer', timeout: 60_000 });
  // One that ends before it has read everything fails by its exit code.
  run.child.stdin.on('error', () => {}).end(bytes);
  return (await run).stdout;
};

const checkAndSquare = async (bytes) => {
  const metadata = await openImage(bytes).metadata().catch(refuseFile);
  const megapixels = (metadata.width * metadata.height) / 1e6;
  if (!FORMATS.includes(metadata.format)) refuseFile();
  if (megapixels > MAX_MEGAPIXELS) {
    throw badInput({ photo: `That photo is too large. Choose one of at most ${MAX_MEGAPIXELS} megapixels` });
  }
  if (metadata.width > MAX_WIDTH_PX || unpackedBytes(metadata) > MAX_UNPACKED_BYTES) {
    throw badInput({ photo: 'That photo is too large. Choose a smaller copy of it' });
  }
  return (megapixels > LARGE_MEGAPIXELS ? squareApart(bytes) : squareOf(bytes)).catch(refuseFile);
};

/** The JPEG that is kept of an upload. */
export const encodeUpload = (file) => {
  if (!file?.size) refuseFile();
  if (inTurn.pendingCount >= MOST_WAITING) {
    const refusal = new Refusal(429, 'busy', 'Many photos are being saved just now. Try again in a moment');
    throw Object.assign(refusal, { retryAfterSec: 5 });
  }
  return inTurn(checkAndSquare, file.buffer);
};
