import { useQueryClient } from '@tanstack/react-query';
import { usePagedRead, useRead, useWrite } from './server';

export const useFeed = (boxId) => usePagedRead(['feed', boxId], (api, cursor) => api.community.feed(boxId, cursor));

/** A card's `cheers` and `cheered`, which answer `toggle` at once. */
export const useCheer = (card) => {
  const queryClient = useQueryClient();
  const write = useWrite((api, { id, cheered }) => api.community[cheered ? 'cheer' : 'takeCheerBack'](id), {
    refreshes: ['feed'],
    onDone: (applause, { id }) => {
      const patch = (item) => (item.id === id ? { ...item, ...applause } : item);
      queryClient.setQueryData(
        ['feed', card.boxId],
        (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
      );
    },
  });
  // The list reuses one row for many cards.
  const { cheers, cheered } = write.busy && write.input.id === card.id ? write.input : card;
  const toggle = () => write.run({ id: card.id, cheered: !cheered, cheers: cheers + (cheered ? -1 : 1) });
  return { cheers, cheered, toggle };
};

export const useMonth = (boxId) => useRead(['month', boxId], (api) => api.community.month(boxId));

export const useHallOfFame = (boxId) =>
  usePagedRead(['month', boxId, 'hall'], (api, cursor) => api.community.hallOfFame(boxId, cursor));
