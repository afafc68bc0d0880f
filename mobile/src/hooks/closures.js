import { closureOn } from '@kettlehour/rules/closures';
import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { useFormats } from '../i18n/formats';
import { toast } from '../stores/messages';
import { formatDays } from '../utils/dateText';
import { useMe } from './me';
import { useRead, useWrite } from './server';

const refreshes = [SUBJECTS.closures, SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.calendar, SUBJECTS.admin];

/** A box's closures of the past year and ahead. One read serves every week and month. */
export const useClosures = (boxId) => useRead(queryKeys.closures(boxId), (api) => api.closures.list(boxId));

/** Gives a function from a date to its closure, if it has one. */
export const useClosureOn = (boxId) => {
  const { data = [] } = useClosures(boxId);
  return (date) => closureOn(data, date);
};

/** Both take `{from, to, reason}`. */
export const useCloseDays = () => {
  const formats = useFormats();
  const { box } = useMe();
  return {
    preview: useWrite((api, body) => api.closures.impact(box.id, body)),
    write: useWrite((api, body) => api.closures.create(box.id, body), {
      refreshes,
      onDone: (closure) => toast.success(i18n.t('closures.done', { days: formatDays(closure, formats) })),
    }),
  };
};

export const useReopen = () =>
  useWrite((api, { id }) => api.closures.reopen(id), {
    refreshes,
    onDone: () => toast.success(i18n.t('closures.reopen.done')),
  });
