import { MINUTE_MS } from '@kettlehour/rules/time';
import { NavigationContext } from '@react-navigation/native';
import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';

const isOutdated = (query) => query.isStaleByTime(Math.max(query.options.staleTime, 5 * MINUTE_MS));

/**
 * Gives a query's options, changed so that it reads only while its screen is in view and catches up on coming back.
 * One that is `inBackground`, or outside every screen, always reads. A tab that is made ready reads what it lacks.
 */
export const useWhileInView = ({ inBackground, ...options }) => {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  const { queryKey, enabled = true } = options;

  const catchUp = useEffectEvent(() => {
    // An `exact` filter would hash the key again for each of a well-used phone's hundreds of reads.
    const hash = hashKey(queryKey);
    const predicate = (query) => query.queryHash === hash && query.isActive() && isOutdated(query);
    queryClient.refetchQueries({ predicate }, { cancelRefetch: false });
  });
  // Not useIsFocused, which would redraw two whole screens at each change of tab.
  useEffect(() => navigation?.addListener('focus', () => catchUp()), [navigation]);

  if (inBackground || !navigation) return options;
  return { ...options, enabled: ({ state }) => enabled && (state.status === 'pending' || navigation.isFocused()) };
};
