import { isOnSchedule } from '@kettlehour/rules/announcements';
import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { useDismissedAnnouncements } from '../stores/announcements';
import { toast } from '../stores/messages';
import { useBoxToday, useMe } from './me';
import { UNCACHED, useRead, useWrite } from './server';

// An audience is { boxId } or { sessionId }.

const idOf = ({ boxId, sessionId }) => sessionId ?? boxId;

const telling = (outcome) => ({
  refreshes: [SUBJECTS.announcements],
  onDone: () => toast.success(i18n.t(`announcements.${outcome}`)),
});

export const announcementsRead = (audience) => [
  queryKeys.announcements(idOf(audience)),
  (api) => api.announcements.list(audience),
];

export const useAnnouncements = (audience) => useRead(...announcementsRead(audience));

export const useReach = (audience) =>
  useRead(queryKeys.announcementReach(idOf(audience)), (api) => api.announcements.reach(audience), UNCACHED);

export const useSendAnnouncement = (audience) =>
  useWrite((api, body) => api.announcements.send(audience, body), telling('sent'));

export const useTakeDown = () => useWrite((api, id) => api.announcements.takeDown(id), telling('takeDown.done'));

/** The newest `announcement` for the schedule that is not dismissed, and the way to `dismiss` it. */
export const useScheduleAnnouncement = () => {
  const { id: boxId } = useMe().box;
  const today = useBoxToday();
  const { data = [], isLoading } = useAnnouncements({ boxId });
  const dismissedIds = useDismissedAnnouncements((byBox) => byBox[boxId]) ?? [];
  const announcement = data.find((each) => isOnSchedule(each, today) && !dismissedIds.includes(each.id));
  const dismiss = () => {
    const stillListed = dismissedIds.filter((id) => data.some((each) => each.id === id));
    useDismissedAnnouncements.setState({ [boxId]: [...stillListed, announcement.id] });
  };
  return { announcement, isLoading, dismiss };
};
