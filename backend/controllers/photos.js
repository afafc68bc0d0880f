import { badInput, notFound } from '@kettlehour/rules/refusal';
import sharp from 'sharp';
import { deletePhoto, findPhoto, savePhoto } from '../database/queries/profiles.js';
import { fileResponse } from '../middleware/replies.js';
import { publishProfile } from '../services/profiles.js';

const SIDE_PX = 384;
const MAX_MEGAPIXELS = 64;
const FORMATS = ['jpeg', 'png', 'webp'];

const refuseFile = () => {
  throw badInput({ photo: 'That file is not a photo. Choose a JPEG, PNG or WebP image' });
};

/** An upright, square JPEG. sharp leaves out all metadata, the place where it was taken included. */
export const encodePhoto = async ({ file }) => {
  if (!file?.size) refuseFile();
  const image = sharp(file.buffer, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseFile);
  if (!FORMATS.includes(format)) refuseFile();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw badInput({ photo: `That photo is too large. Choose one of at most ${MAX_MEGAPIXELS} megapixels` });
  }
  const square = image.autoOrient().resize(SIDE_PX, SIDE_PX).flatten({ background: 'white' });
  return { jpeg: await square.jpeg({ quality: 82 }).toBuffer().catch(refuseFile) };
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
