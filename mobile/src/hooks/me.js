import { dateIn } from '@kettlehour/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { openScreen } from '../stores/place';
import { useNow } from './clock';
import { useRead, useWrite } from './server';

export const MeContext = createContext(null);

export const useMeQuery = () => useRead(['me'], (api) => api.auth.me(), { meta: { keep: true } });

/** `{user, boxes, box, mode}`. `box` is undefined until the person has joined one. */
export const useMe = () => useContext(MeContext);

/** Today's date at the chosen box. */
export const useBoxToday = () => dateIn(useNow(), useMe().box.timeZone);

export const useChangeMyBoxes = () => {
  const queryClient = useQueryClient();
  return (change) => queryClient.setQueryData(['me'], (me) => ({ ...me, boxes: change(me.boxes) }));
};

/** Joins or creates a box, as `way` says, and opens its schedule. */
export const useAddBox = (way) => {
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite((api, input) => api.boxes[way](input), {
    refreshes: ['me'],
    onDone: (box) => {
      changeMyBoxes((boxes) => [...boxes.filter(({ id }) => id !== box.id), box]);
      openScreen('Schedule', undefined, { boxId: box.id, mode: 'member' });
    },
  });
};

/** Takes `leaderboardOptIn`, `monthlyOptIn` or both, for the chosen box or for `otherBox`. */
export const useSetOptIns = (otherBox) => {
  const me = useMe();
  const box = otherBox ?? me.box;
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite((api, optIns) => api.boxes.setOptIns(box.id, optIns), {
    refreshes: ['me', 'leaderboard', 'feed', 'month'],
    onDone: (_answer, optIns) =>
      changeMyBoxes((boxes) =>
        boxes.map((mine) => (mine.id === box.id ? { ...mine, ...optIns, optInAsked: true } : mine)),
      ),
  });
};
