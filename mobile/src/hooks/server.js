import { MINUTE_MS } from '@kettlehour/rules/time';
import { onlineManager, useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isRetryable, isUnanswered } from '../api/failures';
import i18n from '../i18n';
import { watchWrite } from '../services/lostReplies';
import { refreshAfterWrite } from '../services/refresh';
import { useServices } from '../services/ServicesContext';
import { toast } from '../stores/messages';
import { useWhileInView } from './inView';

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

// A query redraws its screen only for the fields that have been read, and `Loaded` may mount after they change.
const watchOutcome = (query) => {
  for (const field of ['data', 'error', 'isPaused']) Reflect.get(query, field);
  return query;
};

/** A cached read. Its key comes from `queryKeys`, and names the box wherever the answer depends on it. */
export const useRead = (queryKey, read, options) => {
  const { api } = useServices();
  return watchOutcome(useQuery(useWhileInView({ queryKey, queryFn: () => read(api), ...options })));
};

/** Options for a read that no screen shows yet, which keep it out of the 10 s polling. */
export const UNWATCHED = {
  notifyOnChangeProps: [],
  enabled: ({ state }) => Date.now() - state.dataUpdatedAt > 5 * MINUTE_MS,
};

/** Options for a read that is made again whenever its screen opens, unless the press that opens it has read ahead. */
export const ON_EACH_OPENING = { staleTime: 1000 };

/** Options for a read that is forgotten as soon as no screen shows it. */
export const UNCACHED = { gcTime: 0, meta: { keep: false } };

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

export const pagedQuery = (api, queryKey, read) => ({
  queryKey,
  queryFn: ({ pageParam }) => read(api, pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** A read of `{items, nextCursor}` pages, whose data is the items so far. */
export const usePagedRead = (queryKey, read, options) => {
  const { api } = useServices();
  const paging = useWhileInView({ ...pagedQuery(api, queryKey, read), select: joinPages, ...options });
  return watchOutcome(useInfiniteQuery(paging));
};

export const reportFailure = (error, retry) => {
  // The sign-in screen is already taking over.
  if (error.status === 401) return;
  toast.failure(error.message, isRetryable(error) ? { title: i18n.t('common.retry'), onPress: retry } : undefined);
};

/**
 * A write that needs the server now, after which the `refreshes` subjects are read again.
 * `send` throws a failure, for a form to show. `run` shows it in a toast, and resolves to whether it worked.
 * A `write` that the person calls off gives false.
 * With `isShownBy(rows, variables)`, the toast of a lost reply goes once one of those reads shows that it did work.
 */
export const useWrite = (write, { refreshes = [], onDone, isShownBy } = {}) => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const {
    mutateAsync: send,
    isPending: busy,
    variables: input,
  } = useMutation({
    mutationFn: (variables) => write(api, variables),
    onSuccess: (answer, variables) => void onDone?.(answer, variables),
    onSettled: () => void refreshAfterWrite(queryClient, refreshes),
  });
  const run = (variables) => {
    const unlessLanded = isShownBy && watchWrite(queryClient, refreshes, (rows) => isShownBy(rows, variables));
    return send(variables).then(
      (answer) => answer !== false,
      (error) => {
        const report = () => reportFailure(error, () => run(variables));
        if (unlessLanded && isUnanswered(error)) unlessLanded(report);
        else report();
        return false;
      },
    );
  };
  return { send, run, busy, input };
};
