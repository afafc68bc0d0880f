import { badInput, notFound, Refusal } from '@kettlehour/rules/refusal';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { deletePhoto, findPhoto, savePhoto } from '../database/queries/profiles.js';
import { fileResponse } from '../middleware/replies.js';
import { publishProfile } from '../services/profiles.js';

const SIDE_PX = 384;
const MAX_MEGAPIXELS = 64;
const MAX_UNPACKED_BYTES = 400e6;
const FORMATS = ['jpeg', 'png', 'webp'];
const MOST_WAITING = 10;

// A small file can unpack to hundreds of megabytes, so photos take turns and none is kept afterwards.
sharp.cache(false);
sharp.concurrency(1);
const inTurn = pLimit(1);

const refuseFile = () => {
  throw badInput({ photo: 'That file is not a photo. Choose a JPEG, PNG or WebP image' });
};

/** A progressive or interlaced image is held whole while it is read. Any other goes through a few lines at a time. */
const unpackedBytes = ({ format, width, height, channels, depth, isProgressive }) =>
  isProgressive ? width * height * channels * (format === 'jpeg' || depth === 'ushort' ? 2 : 1) : 0;

/** An upright, square JPEG. sharp leaves out all metadata, the place where it was taken included. */
const squareJpegOf = async (bytes) => {
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const metadata = await image.metadata().catch(refuseFile);
  const { format, width, height } = metadata;
  if (!FORMATS.includes(format)) refuseFile();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw badInput({ photo: `That photo is too large. Choose one of at most ${MAX_MEGAPIXELS} megapixels` });
  }
  if (unpackedBytes(metadata) > MAX_UNPACKED_BYTES) {
    throw badInput({ photo: 'That photo is too large. Choose a smaller copy of it' });
  }
  const square = image.autoOrient().resize(SIDE_PX, SIDE_PX).flatten({ background: 'white' });
  return square.jpeg({ quality: 82 }).toBuffer().catch(refuseFile);
};

export const encodePhoto = async ({ file }) => {
  if (!file?.size) refuseFile();
  if (inTurn.pendingCount >= MOST_WAITING) {
    const refusal = new Refusal(429, 'busy', 'Many photos are being saved just now. Try again in a moment');
    throw Object.assign(refusal, { retryAfterSec: 5 });
  }
  return { jpeg: await inTurn(squareJpegOf, file.buffer) };
};

export const setPhoto = async ({ tx, user, jpeg }) => {
  await savePhoto(tx, user.id, jpeg);
  return publishProfile(tx, user.id, { isPublic: true });
};

export const removePhoto = async ({ tx, user }) => {
  await deletePhoto(tx, user.id);
  return publishProfile(tx, user.id, { isPublic: true });
};

export const showPhoto = async ({ db, params }) => {
  const photo = await findPhoto(db, params.id);
  if (!photo) throw notFound('photo');
  return fileResponse('image/jpeg', photo.jpeg, { 'Cache-Control': 'private, max-age=31536000, immutable' });
};
