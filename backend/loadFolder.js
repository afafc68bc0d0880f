import { readdir } from 'node:fs/promises';

/** Each file of a folder, in name order. */
export const loadModules = async (folderUrl) => {
  const names = (await readdir(folderUrl)).filter((name) => name.endsWith('.js')).sort();
  return Promise.all(names.map((name) => import(new URL(name, folderUrl))));
};

export const loadFolder = async (folderUrl) => (await loadModules(folderUrl)).map((module) => module.default);

/** One object from a folder whose files each export a part of it. */
export const loadTable = async (folderUrl) => {
  const table = {};
  for (const [key, entry] of (await loadFolder(folderUrl)).flatMap(Object.entries)) {
    if (key in table) throw new Error(`"${key}" is declared twice in ${folderUrl.pathname}`);
    table[key] = entry;
  }
  return table;
};
