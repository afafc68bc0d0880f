import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { UNCACHED, useRead, useWrite } from './server';
import { SHOWING_CLASSES } from './timetable';

export const useProgramming = (boxId, monday) =>
  useRead(queryKeys.programming(boxId, monday), (api) => api.programming.week(boxId, monday));

const tellCopied = ({ classes: count }) =>
  toast[count > 0 ? 'success' : 'info'](i18n.t('programming.copy.done', { count }));

/** The live `preview` of a `copy` ({from, to, days}). `run` does what it shows, or nothing. */
export const useCopyProgramming = (copy) => {
  const { box } = useMe();
  const preview = useRead(queryKeys.copyImpact(box.id, copy), (api) => api.programming.copyImpact(box.id, copy), {
    enabled: copy.from !== copy.to,
    ...UNCACHED,
  });
  const { run, busy } = useWrite((api, agreed) => api.programming.copy(box.id, agreed), {
    refreshes: SHOWING_CLASSES,
    onDone: tellCopied,
  });
  return { preview, busy, run: () => run({ ...copy, impactToken: preview.data.token }) };
};
