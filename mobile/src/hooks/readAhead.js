import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

/** Gives a function that takes what `useRead` does, and starts that read before its screen opens. */
export const useReadAhead = () => {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (queryKey, read, options) => void queryClient.prefetchQuery({ queryKey, queryFn: () => read(api), ...options }),
    [api, queryClient],
  );
};
