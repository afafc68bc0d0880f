import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { pagedQuery } from './server';

/** Gives a function that takes what `useRead` does, and starts that read before its screen opens. */
export const useReadAhead = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (queryKey, read, options) => void queryClient.prefetchQuery({ queryKey, queryFn: () => read(api), ...options }),
    [api, queryClient],
  );
};

/** The same for `usePagedRead`. */
export const usePagedReadAhead = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (queryKey, read, options) =>
      void queryClient.prefetchInfiniteQuery({ ...pagedQuery(api, queryKey, read), ...options }),
    [api, queryClient],
  );
};
