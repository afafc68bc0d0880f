import { requireSubject } from '@kettlehour/rules/events';

const refreshKey = async (queryClient, queryKey) => {
  // Invalidating does not restart a first load or a read ahead, and their answers may predate the change.
  const underWay = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  await Promise.allSettled([queryClient.invalidateQueries({ queryKey }), ...underWay.map(({ promise }) => promise)]);
  await queryClient.invalidateQueries({ predicate: (query) => underWay.includes(query) });
};

const asKey = (subjectOrKey) => {
  const [subject, ...rest] = [subjectOrKey].flat();
  return [requireSubject(subject), ...rest];
};

/** Reads again the queries under these subjects and keys. */
export const refreshQueries = (queryClient, subjectsAndKeys) =>
  Promise.all(subjectsAndKeys.map(asKey).map((queryKey) => refreshKey(queryClient, queryKey)));

export const refreshEverything = (queryClient) => refreshKey(queryClient, []);
