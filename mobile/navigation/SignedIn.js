import { isStaff } from '@kettlehour/rules/roles';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState } from 'react';
import { toast } from '../components';
import OpeningScreen from '../screens/auth/OpeningScreen';
import NotificationRelay from '../screens/common/notifications/NotificationRelay';
import TimerKeeper from '../screens/member/timer/TimerKeeper';
import { useMyClassesOnDevice } from '../src/hooks/calendar';
import { useFormatsOnAccount } from '../src/hooks/formats';
import { useRoom, useServerConnection } from '../src/hooks/live';
import { MeContext, useMeQuery } from '../src/hooks/me';
import { useProgressOnDevice } from '../src/hooks/progress';
import { useSavedTimersOnDevice } from '../src/hooks/savedTimers';
import { cacheOnDevice, forgetCacheAtSignOut } from '../src/services/deviceCache';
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
  useProgressOnDevice();
  useSavedTimersOnDevice();
  useEffect(() => void loadAllWhileIdle(), []);
};

/** For work that the first screen need not wait for. */
const useIsSettled = () => {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => void whenIdle().then(() => setSettled(true)), []);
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

const Restored = () => (useIsRestoring() ? null : <Person />);

/** Each person has a cache of their own, so a late reply for one cannot reach the next. */
const SignedIn = ({ userId }) => {
  const { storage } = useServices();
  const [cache] = useState(() => ({ client: createQueryClient(), persistOptions: cacheOnDevice(storage, userId) }));
  const [logbook] = useState(() => createDeviceLogbook(storage, userId));
  useEffect(() => forgetCacheAtSignOut(storage, userId), [storage, userId]);
  return (
    <PersistQueryClientProvider {...cache}>
      <LogbookContext value={logbook}>
        <Restored />
      </LogbookContext>
    </PersistQueryClientProvider>
  );
};

export default SignedIn;
