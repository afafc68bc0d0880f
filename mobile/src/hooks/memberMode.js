import { useEffect } from 'react';
import { announcementsRead } from './announcements';
import { streakRead } from './calendar';
import { useMe } from './me';
import { myMembershipsRead } from './memberships';
import { useReadAhead } from './readAhead';

/** In coach mode, reads what sits above the member's schedule. A banner that came later would push the classes down. */
export const useMemberModeAhead = () => {
  const readAhead = useReadAhead();
  const { user, box, mode } = useMe();
  const { id: boxId, timeZone } = box ?? {};
  useEffect(() => {
    if (mode !== 'coach') return;
    readAhead(...myMembershipsRead(boxId, user.id));
    readAhead(...announcementsRead({ boxId }));
    readAhead(...streakRead(timeZone));
  }, [readAhead, mode, boxId, timeZone, user.id]);
};
