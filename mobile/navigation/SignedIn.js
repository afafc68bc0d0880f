import { isStaff } from '@kettlehour/rules/roles';
import { QueryClientProvider } from '@tanstack/react-query';
import { useContext, useEffect, useMemo, useState } from 'react';
import { toast } from '../components';
import OpeningScreen from '../screens/auth/OpeningScreen';
import NotificationRelay from '../screens/common/notifications/NotificationRelay';
import TimerKeeper from '../screens/member/timer/TimerKeeper';
import { useMyClassesOnDevice } from '../src/hooks/calendar';
import { useFormatsOnAccount } from '../src/hooks/formats';
import { useRoom, useServerConnection } from '../src/hooks/live';
import { MeContext, useMeQuery } from '../src/hooks/me';
import { useMemberModeAhead } from '../src/hooks/memberMode';
import { useWithdrawAtSignOut } from '../src/hooks/phoneNotifications';
import { useProgressOnDevice } from '../src/hooks/progress';
import { useSavedTimersOnDevice } from '../src/hooks/savedTimers';
import { createDeviceCache, DeviceCacheContext } from '../src/services/deviceCache';
import { createDeviceLogbook, LogbookContext } from '../src/services/deviceLogbook';
import { createQueryClient } from '../src/services/queryCache';
import { useServices } from '../src/services/ServicesContext';
import { usePlace } from '../src/stores/place';
import { loadAllWhileIdle } from '../src/utils/onDemand';
import { whenIdle } from '../src/utils/whenIdle';
import BoxNavigator from './BoxNavigator';

// The calendar shows every box, so the app listens to all of them.
const BoxRoom = ({ id }) => useRoom('box', id);

const ServerConnection = () => useServerConnection();

const ReadAhead = () => {
  useMyClassesOnDevice();
  useMemberModeAhead();
  useProgressOnDevice();
  useSavedTimersOnDevice();
  useEffect(() => void loadAllWhileIdle(), []);
};

/** True once the first screen is drawn, and every cached read is in memory, where events can reach it. */
const useIsSettled = () => {
  const { restoreRest } = useContext(DeviceCacheContext);
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    Promise.all([whenIdle(), restoreRest()]).then(() => setSettled(true));
  }, [restoreRest]);
  return isSettled;
};

const Person = () => {
  const meQuery = useMeQuery();
  const place = usePlace();
  const me = useMemo(() => {
    if (!meQuery.data) return null;
    const { user, boxes, invitations = [] } = meQuery.data;
    const box = boxes.find(({ id }) => id === place.boxId) ?? boxes[0];
    return { user, boxes, invitations, box, mode: box && isStaff(box.role) ? place.mode : 'member' };
  }, [meQuery.data, place]);

  const isSettled = useIsSettled();
  useFormatsOnAccount(meQuery);
  useEffect(() => toast.hide, []);

  return (
    <>
      {me ? (
        <MeContext value={me}>
          <BoxNavigator key={`${me.box?.id}/${me.mode === 'coach' ? me.box.role : me.mode}`} />
          {me.boxes.map(({ id }) => (
            <BoxRoom key={id} id={id} />
          ))}
          {isSettled && <ReadAhead />}
          {isSettled && <NotificationRelay />}
          <TimerKeeper />
        </MeContext>
      ) : (
        <OpeningScreen query={meQuery} />
      )}
      {isSettled && <ServerConnection />}
    </>
  );
};

/** Each person has a cache of their own, so a late reply for one cannot reach the next. */
const SignedIn = ({ userId }) => {
  const { storage } = useServices();
  const [client] = useState(createQueryClient);
  const [cache] = useState(() => createDeviceCache(client, storage, userId));
  const [logbook] = useState(() => createDeviceLogbook(storage, userId));
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    cache.restoreFirst().then(() => setRestored(true));
    return cache.keepSaved();
  }, [cache]);
  useWithdrawAtSignOut();
  return (
    <QueryClientProvider client={client}>
      <DeviceCacheContext value={cache}>
        <LogbookContext value={logbook}>{isRestored && <Person />}</LogbookContext>
      </DeviceCacheContext>
    </QueryClientProvider>
  );
};

export default SignedIn;
