import { useEffect } from 'react';
import { useServices } from '../../../src/services/ServicesContext';
import { startTicker } from '../../../src/services/timerTicker';
import { openScreen } from '../../../src/stores/place';
import { liveRun } from '../../../src/stores/timer';

/** Keeps the timer going on every screen. An app that was closed during a run opens on it. */
const TimerKeeper = () => {
  const services = useServices();
  useEffect(() => {
    if (liveRun()) openScreen('TimerRun');
    return startTicker(services);
  }, [services]);
  return null;
};

export default TimerKeeper;
