import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { whenIdle } from '../utils/whenIdle';
import { dayBoardsRead } from './boards';
import { useBoxToday, useMe } from './me';
import { useReadAhead } from './readAhead';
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

const monthRankingRead = (boxId) => [queryKeys.monthRanking(boxId), (api) => api.community.month(boxId)];

export const useMonth = (boxId) => useRead(...monthRankingRead(boxId));

export const hallOfFameRead = (boxId) => [
  queryKeys.hallOfFame(boxId),
  (api, cursor) => api.community.hallOfFame(boxId, cursor),
];

export const useHallOfFame = (boxId) => usePagedRead(...hallOfFameRead(boxId));

// Only what the phone lacks or an event has outdated, since the feed is often all that is wanted.
const UNLESS_KNOWN = { staleTime: Infinity };

/** Reads today's boards and the month as Community comes into view. Nothing watches them, so events cause no reads. */
export const useRankingsAhead = () => {
  const readAhead = useReadAhead();
  const boxId = useMe().box.id;
  const today = useBoxToday();
  useFocusEffect(
    useCallback(() => {
      let isInView = true;
      whenIdle().then(() => {
        if (!isInView) return;
        readAhead(...dayBoardsRead(boxId, today, {}), UNLESS_KNOWN);
        readAhead(...monthRankingRead(boxId), UNLESS_KNOWN);
      });
      return () => void (isInView = false);
    }, [readAhead, boxId, today]),
  );
};
