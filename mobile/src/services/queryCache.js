import { QueryClient } from '@tanstack/react-query';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        // A retry waits while the app is offline, so that read goes on by itself.
        retry: (failures, error) => error.code === 'offline' || (error.status >= 500 && failures < 1),
        retryDelay: 300,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Reads again the queries whose keys start with these subjects; an array is a longer start. */
export const refreshSubjects = (queryClient, subjects) =>
  Promise.all(
    subjects.map(async (subject) => {
      const queryKey = [subject].flat();
      // Invalidating does not restart a first load or a read ahead, and their answers may predate the change.
      const underWay = queryClient
        .getQueryCache()
        .findAll({ queryKey, fetchStatus: 'fetching' })
        .filter((query) => query.state.data === undefined || !query.isActive());
      await Promise.allSettled([
        queryClient.invalidateQueries({ queryKey }),
        ...underWay.map(({ promise }) => promise),
      ]);
      await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
    }),
  );

export const refreshEverything = (queryClient) => refreshSubjects(queryClient, [[]]);
