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
