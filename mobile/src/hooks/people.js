import { isNewcomer, NEWCOMER_DAYS } from '@kettlehour/rules/boxPeople';
import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import { hasWords, searchable, searchWords } from '@kettlehour/rules/search';
import { addDays } from '@kettlehour/rules/time';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import i18n from '../i18n';
import { toast } from '../stores/messages';
import { useNow } from './clock';
import { useBoxToday, useMe } from './me';
import { useReadAhead } from './readAhead';
import { usePagedRead, useRead, useWrite } from './server';

const peopleRead = (boxId) => [queryKeys.people(boxId), (api) => api.boxes.people(boxId)];

/** The chosen box's people who have not lapsed, for staff. */
export const usePeople = (options) => useRead(...peopleRead(useMe().box.id), options);

export const usePeopleWithoutAccount = (options) => usePeople(options).data?.filter(({ noAccount }) => noAccount) ?? [];

/** Asks the list on the phone without watching it, which on a roster would read it again for every check-in. */
export const useHasNoAccount = (boxId) => {
  const queryClient = useQueryClient();
  return (userId) => queryClient.getQueryData(queryKeys.people(boxId))?.find(({ id }) => id === userId)?.noAccount;
};

/** Keeps them on the phone for walk-ins offline. Check-ins keep changing the list, so it is read once a minute at most. */
export const usePeopleOnDevice = () => {
  const readAhead = useReadAhead();
  const { id } = useMe().box;
  const minute = useNow();
  useEffect(() => readAhead(...peopleRead(id), { staleTime: Infinity }), [readAhead, id, minute]);
};

/** Tells whether someone else has joined the chosen box lately. */
export const useIsNewcomer = () => {
  'use memo';
  const { user, box } = useMe();
  const today = useBoxToday();
  // Most joined too long ago in any time zone, and need no date worked out.
  const earliest = addDays(today, -NEWCOMER_DAYS);
  return (person) =>
    (person.memberSince ?? person.joinedAt) >= earliest &&
    person.id !== user.id &&
    isNewcomer(person, today, box.timeZone);
};

/** Anyone in the chosen box, for admins. Only someone whom the current list lacks costs a request. */
export const usePerson = (userId) => {
  const { box } = useMe();
  const people = usePeople();
  const listed = people.data?.find(({ id }) => id === userId);
  const unlisted = useRead(queryKeys.person(box.id, userId), (api) => api.boxes.person(box.id, userId), {
    enabled: !listed,
    meta: { keep: false },
  });
  return listed ? { data: listed, error: people.error, refetch: people.refetch } : unlisted;
};

const keysOf = ({ name, email }) => ({ name: searchable(name), email: searchable(email ?? '') });

/**
 * Who is `found` by a search: the matches among the `current` people on the phone, then, `withLapsed`, those in the
 * `lapsed` pages from the server.
 */
export const usePeopleSearch = (boxId, text, { withLapsed }) => {
  const words = searchWords(text);
  const wanted = words.join(' ');
  // An address must hold the search in one piece, or "Ana M" would find every Ana at a .com.
  const matches = ({ name, email }) => hasWords(name, words) || email.includes(words.join(''));
  const current = useRead(...peopleRead(boxId));
  const lapsed = usePagedRead(
    queryKeys.lapsedPeople(boxId, wanted),
    (api, cursor) => api.boxes.lapsedPeople(boxId, wanted, cursor),
    { enabled: withLapsed, placeholderData: keepPreviousData, meta: { keep: false } },
  );
  const isSearch = wanted !== '';
  const keys = useMemo(
    () => new Map(current.data?.map((person) => [person.id, isSearch && keysOf(person)])),
    [current.data, isSearch],
  );
  const onPhone = current.data?.filter(({ id }) => !isSearch || matches(keys.get(id))) ?? [];
  // The pages may be those of the last search, or older than someone's return.
  const onServer = lapsed.data?.filter((person) => !keys.has(person.id) && matches(keysOf(person))) ?? [];
  return withLapsed ? { current, lapsed, found: [...onPhone, ...onServer] } : { current, found: onPhone };
};

const refreshes = [SUBJECTS.me, SUBJECTS.people, SUBJECTS.admin, SUBJECTS.boxInfo, SUBJECTS.schedule, SUBJECTS.class];

/** Takes `{role, successorId?}`. */
export const useSetRole = (person) => {
  const { box } = useMe();
  return useWrite((api, body) => api.boxes.setRole(box.id, person.id, body), {
    refreshes,
    onDone: ({ role }) => toast.success(i18n.t(`admin.person.now.${role}`, { name: person.name })),
  });
};

/** Takes `{replaceJoinCode}`. */
export const useRemovePerson = (person) => {
  const { box } = useMe();
  return useWrite((api, body) => api.boxes.removePerson(box.id, person.id, body), {
    refreshes,
    onDone: (_answer, { replaceJoinCode }) =>
      toast.success(
        i18n.t('admin.person.removed', { name: person.name, context: replaceJoinCode ? 'newCode' : undefined }),
      ),
  });
};

export const useRemovedPeople = () => {
  const { box } = useMe();
  return usePagedRead(queryKeys.removedPeople(box.id), (api, cursor) => api.boxes.removedPeople(box.id, cursor), {
    meta: { keep: false },
  });
};

export const useLetBack = () => {
  const { box } = useMe();
  return useWrite((api, { id }) => api.boxes.letBack(box.id, id), {
    refreshes: [queryKeys.removedPeople(box.id)],
    onDone: (_answer, { name }) => toast.success(i18n.t('admin.removed.done', { name })),
  });
};
