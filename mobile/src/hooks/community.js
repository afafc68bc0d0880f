import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import { usePagedRead, useRead, useWrite } from './server';

export const useFeed = (boxId) =>
  usePagedRead(queryKeys.feed(boxId), (api, cursor) => api.community.feed(boxId, cursor));

const sendCheer = (api, { id, cheered }) => (cheered ? api.community.cheer(id) : api.community.takeCheerBack(id));

/** A card's `cheers` and `cheered`, which answer `toggle` at once. */
export const useCheer = (card) => {
  const queryClient = useQueryClient();
  const write = useWrite(sendCheer, {
    refreshes: [SUBJECTS.feed],
    onDone: (applause, { id }) => {
      const patch = (item) => (item.id === id ? { ...item, ...applause } : item);
      queryClient.setQueryData(
        queryKeys.feed(card.boxId),
        (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
      );
    },
  });
  // The list reuses one row for many cards.
  const { cheers, cheered } = write.busy && write.input.id === card.id ? write.input : card;
  const toggle = () => write.run({ id: card.id, cheered: !cheered, cheers: cheers + (cheered ? -1 : 1) });
  return { cheers, cheered, toggle };
};

export const useMonth = (boxId) => useRead(queryKeys.monthRanking(boxId), (api) => api.community.month(boxId));

export const useHallOfFame = (boxId) =>
  usePagedRead(queryKeys.hallOfFame(boxId), (api, cursor) => api.community.hallOfFame(boxId, cursor));
