import { notFound } from '@kettlehour/rules/refusal';
import { deletePhoto, findPhoto, savePhoto } from '../database/queries/profiles.js';
import { fileResponse } from '../middleware/replies.js';
import { encodeUpload } from '../photos/encode.js';
import { publishProfile } from '../services/profiles.js';

export const encodePhoto = async ({ file }) => ({ jpeg: await encodeUpload(file) });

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
