import { personStore } from './keptStore';

/** By box, the ids of the announcements that were dismissed from its schedule. */
export const useDismissedAnnouncements = personStore('dismissedAnnouncements', {});
