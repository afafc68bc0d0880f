import { SUBJECTS } from '@kettlehour/rules/events';
import { compareNames } from '@kettlehour/rules/lists';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { queueWrite } from '../stores/outbox';
import { useUnsynced } from './outbox';
import { UNWATCHED, useRead } from './server';

const KIND = 'savedTimer';

const queueChange = (data, call) =>
  queueWrite({
    kind: KIND,
    record: `${KIND}/${data.timer.id}`,
    title: i18n.t('savedTimers.queued', data.timer),
    data,
    refreshes: [SUBJECTS.savedTimers],
    call,
  });

export const queueSavedTimer = (timer) => queueChange({ timer }, (api) => api.savedTimers.save(timer));

export const queueTimerRemoval = (timer) =>
  queueChange({ timer, isRemoved: true }, (api) => api.savedTimers.remove(timer.id));

const useSavedTimersRead = (options) =>
  useRead(queryKeys.savedTimers(), (api) => api.savedTimers.list(), { meta: { keep: true }, ...options });

export const useSavedTimersOnDevice = () => void useSavedTimersRead(UNWATCHED);

/** By name, with this phone's changes laid over them. */
export const useSavedTimers = () => {
  'use memo';
  const query = useSavedTimersRead();
  const writes = useUnsynced(KIND, query);
  const timers = new Map(query.data?.map((timer) => [timer.id, timer]));
  for (const { data } of writes) {
    if (data.isRemoved) timers.delete(data.timer.id);
    else timers.set(data.timer.id, data.timer);
  }
  return [...timers.values()].sort((one, other) => compareNames(one.title, other.title));
};
