import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { UNCACHED, useRead, useWrite } from './server';
import { SHOWING_CLASSES } from './timetable';

export const programmingRead = (boxId, monday) => [
  queryKeys.programming(boxId, monday),
  (api) => api.programming.week(boxId, monday),
];

export const useProgramming = (boxId, monday) => useRead(...programmingRead(boxId, monday));

// It is kept just long enough to be read ahead.
export const copyImpactRead = (boxId, copy) => [
  queryKeys.copyImpact(boxId, copy),
  (api) => api.programming.copyImpact(boxId, copy),
  { enabled: copy.from !== copy.to, ...UNCACHED, gcTime: 1000 },
];

const tellCopied = ({ classes: count }) =>
  toast[count > 0 ? 'success' : 'info'](i18n.t('programming.copy.done', { count }));

/** The live `preview` of a `copy` ({from, to, days}). `run` does what it shows, or nothing. */
export const useCopyProgramming = (copy) => {
  const { box } = useMe();
  const preview = useRead(...copyImpactRead(box.id, copy));
  const { run, busy } = useWrite((api, agreed) => api.programming.copy(box.id, agreed), {
    refreshes: SHOWING_CLASSES,
    onDone: tellCopied,
  });
  return { preview, busy, run: () => run({ ...copy, impactToken: preview.data.token }) };
};
