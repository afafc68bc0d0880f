import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { dateIn } from '@kettlehour/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import i18n from '../i18n';
import { DeviceCacheContext } from '../services/deviceCache';
import { eraseLostAccess } from '../services/lostAccess';
import { confirmCloseAll, toast } from '../stores/messages';
import { openScreen, usePlace } from '../stores/place';
import { useNow } from './clock';
import { useRead, useWrite } from './server';

export const MeContext = createContext(null);

// Screens and tabs go with a box or a role, and the person must learn why.
const tellLosses = ({ lost, unsent }, boxes) => {
  const news = lost.map(({ id, name, role }) =>
    i18n.t(`auth.boxes.lost.${boxes.some((box) => box.id === id) ? role : 'box'}`, { name }),
  );
  if (unsent > 0) news.push(i18n.t('auth.boxes.lost.unsent', { count: unsent }));
  if (news.length > 0) toast.info(news.join('. '));
};

export const useMeQuery = () => {
  const queryClient = useQueryClient();
  const deviceCache = useContext(DeviceCacheContext);
  const read = async (api) => {
    const me = await api.auth.me();
    // A read that was still on the disk would escape being erased.
    await deviceCache.restoreRest();
    tellLosses(eraseLostAccess(queryClient, me.boxes), me.boxes);
    return me;
  };
  return useRead(queryKeys.me(), read, { meta: { keep: true } });
};

/** `{user, boxes, invitations, box, mode}`. `box` is undefined until the person has joined one. */
export const useMe = () => useContext(MeContext);

/** The box that a class belongs to, which need not be the chosen one. */
export const useBoxOf = (session) => {
  const { boxes, box } = useMe();
  return boxes.find(({ id }) => id === session?.boxId) ?? box;
};

/** Today's date at the chosen box. */
export const useBoxToday = () => {
  const { timeZone } = useMe().box;
  return useNow((now) => dateIn(now, timeZone));
};

/** Moves to `place` ({boxId?, mode?}), which closes every screen. Resolves to false if unsaved edits are kept instead. */
export const useMoveTo = () => {
  const me = useMe();
  return async (place) => {
    const { boxId = me.box.id, mode = me.mode } = place;
    const agreed = (boxId === me.box.id && mode === me.mode) || (await confirmCloseAll());
    if (agreed) usePlace.setState(place);
    return agreed;
  };
};

export const useChangeMyBoxes = () => {
  const queryClient = useQueryClient();
  return (change) => queryClient.setQueryData(queryKeys.me(), (me) => ({ ...me, boxes: change(me.boxes) }));
};

/** A write that answers with a box of mine, whose schedule it then opens. */
export const useAddBox = (write, refreshes = [SUBJECTS.me]) => {
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite(write, {
    refreshes,
    onDone: (box) => {
      changeMyBoxes((boxes) => [...boxes.filter(({ id }) => id !== box.id), box]);
      openScreen('Schedule', undefined, { boxId: box.id, mode: 'member' });
    },
  });
};

export const useJoinBox = () => useAddBox((api, body) => api.boxes.join(body));

export const useCreateBox = () => useAddBox((api, body) => api.boxes.create(body));

/** Takes any of `leaderboardOptIn`, `monthlyOptIn` and `division`, for the chosen box or for `otherBox`. */
export const useSetOptIns = (otherBox) => {
  const me = useMe();
  const box = otherBox ?? me.box;
  const changeMyBoxes = useChangeMyBoxes();
  return useWrite((api, optIns) => api.boxes.setOptIns(box.id, optIns), {
    refreshes: [SUBJECTS.me, SUBJECTS.leaderboard, SUBJECTS.feed, SUBJECTS.month],
    onDone: ({ boxId, userId, role, ...choices }) =>
      changeMyBoxes((boxes) => boxes.map((mine) => (mine.id === boxId ? { ...mine, ...choices } : mine))),
  });
};
