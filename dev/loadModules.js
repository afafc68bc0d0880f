import { readdir } from 'node:fs/promises';

/** Each file of a folder, in name order. */
export const loadModules = async (folderUrl) => {
  const names = (await readdir(folderUrl)).filter((name) => name.endsWith('.js')).sort();
  return Promise.all(names.map((name) => import(new URL(name, folderUrl))));
};
