import { rm } from 'node:fs';
import { fileTooLarge, MAX_FILE_BYTES } from '@kettlehour/rules/files/limits';
import { badInput } from '@kettlehour/rules/refusal';
import multer from 'multer';
import { serverError } from './errors.js';

// Files wait their turn in the system's temporary folder, where they take no memory.
const readForm = multer({
  storage: multer.diskStorage({}),
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 },
}).single('file');

const refusalOf = (error) => {
  if (error.code === 'LIMIT_FILE_SIZE') return fileTooLarge();
  return error.syscall ? serverError() : badInput({ file: 'Send one CSV or Excel file as "file"' });
};

export const fileUpload = (request, response, next) =>
  readForm(request, response, (error) => {
    const discard = () => request.file && rm(request.file.path, () => {});
    if (response.closed) discard();
    else response.once('close', discard);
    next(error && refusalOf(error));
  });
