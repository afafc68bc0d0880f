import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useFileImport } from './fileImport';
import { useRead, useWrite } from './server';

const refreshes = [SUBJECTS.progress];

export const importsRead = () => [queryKeys.progressLog('imports'), (api) => api.progress.imports.list()];

export const useLogbookImports = () => useRead(...importsRead());

export const useLogbookImport = (onDone) =>
  useFileImport((api, form) => api.progress.imports.upload(form), { refreshes, onDone });

export const useUndoImport = (onDone) => useWrite((api, id) => api.progress.imports.undo(id), { refreshes, onDone });
