import { tableOf } from '@kettlehour/rules/files/table';
import { csvSources } from '../../backend/files/csvSources.js';

// In memory, a file is CSV text.

/** What the app's file picker gives. */
export const pickedFile = (text, name = 'export.csv') => ({ outcome: 'picked', name, size: text.length, upload: text });

export const tableIn = (file, headings) => tableOf(csvSources(file.upload), { headings });

/** A test client's FormData, as the app hands over a file and its fields. */
export const formParts = async (form) => {
  const { file, ...body } = Object.fromEntries(form);
  return { body, file: pickedFile(await file.text(), file.name) };
};
