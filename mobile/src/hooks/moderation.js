import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { useQueryClient } from '@tanstack/react-query';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useMe } from './me';
import { useConfirm } from './questions';
import { usePagedRead, useRead, useWrite } from './server';

const BOARDS = [SUBJECTS.feed, SUBJECTS.leaderboard, SUBJECTS.month];
const CHANGED_BY_BLOCKS = [...BOARDS, SUBJECTS.schedule, SUBJECTS.class, SUBJECTS.inbox, queryKeys.blockedPeople()];

// A read that is merely stale would still show them: offline, and while it is read again.
const forgetPerson = (queryClient, userId) => {
  const without = (session) =>
    session && {
      ...session,
      faces: session.faces.filter(({ id }) => id !== userId),
      ...(session.attendees && { attendees: session.attendees.filter(({ person }) => person?.id !== userId) }),
    };
  const withoutCheers = (page) => ({
    ...page,
    items: page.items.filter(({ kind, data }) => kind !== 'cheer' || data.userId !== userId),
  });
  queryClient.setQueryData(queryKeys.inbox(), (inbox) => inbox && { ...inbox, pages: inbox.pages.map(withoutCheers) });
  queryClient.setQueriesData({ queryKey: [SUBJECTS.schedule] }, (week) => week?.map(without));
  queryClient.setQueriesData({ queryKey: [SUBJECTS.class] }, without);
  for (const subject of BOARDS) queryClient.resetQueries({ queryKey: [subject] });
};

/** A write about someone, which `ask` makes once the question under `words` is agreed to. It resolves to whether it was. */
const useAskedWrite = (write, { words, name, yes, kind, facts = [], refreshes, onDone }) => {
  const say = (key) => i18n.t(`moderation.${words}.${key}`, { name });
  const confirm = useConfirm(...facts);
  const { run, busy } = useWrite(write, {
    refreshes,
    onDone: () => {
      onDone?.();
      toast.success(say('done'));
    },
  });
  const ask = async () =>
    (await confirm({ title: say('title'), message: say('message'), yes: yes ?? say('action'), kind })) && run();
  return { ask, busy };
};

export const useBlockedPeople = () => useRead(queryKeys.blockedPeople(), (api) => api.moderation.blockedPeople());

export const useBlock = ({ id, name }) => {
  const queryClient = useQueryClient();
  return useAskedWrite((api) => api.moderation.block(id), {
    words: 'block',
    name,
    refreshes: CHANGED_BY_BLOCKS,
    onDone: () => forgetPerson(queryClient, id),
  });
};

export const useUnblock = ({ id, name }) =>
  useAskedWrite((api) => api.moderation.unblock(id), {
    words: 'unblock',
    name,
    kind: 'main',
    refreshes: CHANGED_BY_BLOCKS,
  });

export const useSendFlag = (boxId) =>
  useWrite((api, flag) => api.moderation.flag(boxId, flag), {
    refreshes: [queryKeys.flags(boxId), queryKeys.overview(boxId)],
    onDone: () => toast.success(i18n.t('moderation.report.sent')),
  });

export const useFlags = () => {
  const { box } = useMe();
  return usePagedRead(queryKeys.flags(box.id), (api, cursor) => api.moderation.flags(box.id, cursor));
};

export const useDismissFlag = ({ id }) => {
  const { box } = useMe();
  return useAskedWrite((api) => api.moderation.closeFlag(box.id, id), {
    words: 'dismiss',
    refreshes: [SUBJECTS.admin],
  });
};

export const useRemoveFlagged = ({ id, kind, person, isCurrent }) => {
  const { box } = useMe();
  return useAskedWrite((api) => api.moderation.removeFlagged(box.id, id), {
    words: `remove.${kind}`,
    name: person.name,
    yes: i18n.t('moderation.remove.yes'),
    facts: [isCurrent],
    refreshes: [SUBJECTS.admin, SUBJECTS.feed],
  });
};

export const useTakeReviewDown = ({ id, athlete, text }) => {
  const { box } = useMe();
  return useAskedWrite((api) => api.moderation.removeReview(box.id, id, text), {
    words: 'remove.review',
    name: athlete.name,
    yes: i18n.t('moderation.remove.yes'),
    facts: [text],
    refreshes: [SUBJECTS.analytics],
  });
};
