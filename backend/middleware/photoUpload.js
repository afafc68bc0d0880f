import { MAX_PHOTO_MB } from '@kettlehour/rules/inputs/profile';
import { badInput, Refusal } from '@kettlehour/rules/refusal';
import multer from 'multer';

const readPhoto = multer({ limits: { fileSize: MAX_PHOTO_MB * 2 ** 20, files: 1, fields: 0 } }).single('photo');

// multer reports a form that is cut short or malformed as a plain Error, which is no fault of the server's.
const refusalOf = (error) =>
  error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal(413, 'too_large', `That photo is too large. Choose one under ${MAX_PHOTO_MB} MB`)
    : badInput({ photo: 'Send one image file as "photo"' });

export const photoUpload = (request, response, next) =>
  readPhoto(request, response, (error) => next(error && refusalOf(error)));
