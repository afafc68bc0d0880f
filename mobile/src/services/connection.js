import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToEvents } from './liveUpdates';
import { expireEverything, pollQueries, refreshEverything } from './refresh';

const POLL_MS = 10_000;
const PROBE_MS = 3000;

// Online means that our server answers, so NetInfo's own check against a third party is off.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the socket up and the reads fresh: live while it is connected, polled while it is not. Returns the stop. */
export const keepConnected = ({ api, realtime }, queryClient) => {
  let live = false;
  // A server that fails this probe while the socket is down is as good as none.
  const probe = () => api.health().catch(() => live || onlineManager.setOnline(false));
  const every = (ms, work) => {
    const interval = setInterval(() => focusManager.isFocused() && work(), ms);
    return () => clearInterval(interval);
  };

  let lastNetwork;
  const followNetwork = ({ isConnected, type, details }) => {
    if (isConnected === false) return onlineManager.setOnline(false);
    const network = `${type} ${details?.ipAddress}`;
    // A socket on the old network hears nothing, and takes 45 s to find that out.
    if (lastNetwork && network !== lastNetwork) {
      realtime.disconnect();
      realtime.connect();
    }
    lastNetwork = network;
    return onlineManager.isOnline() || probe();
  };

  // The app may have come back while nothing here was listening.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const stops = [
    () => appState.remove(),
    NetInfo.addEventListener(followNetwork),
    onlineManager.subscribe((online) => online && realtime.connect()),
    focusManager.subscribe((isInForeground) => (isInForeground ? realtime.connect() : expireEverything(queryClient))),
    subscribeToEvents(realtime, queryClient),
    realtime.on('connect', () => {
      live = true;
      onlineManager.setOnline(true);
      refreshEverything(queryClient);
    }),
    realtime.on('disconnect', () => {
      live = false;
      probe();
    }),
    realtime.on('connect_error', probe),
    every(PROBE_MS, () => onlineManager.isOnline() || probe()),
    every(POLL_MS, () => live || pollQueries(queryClient)),
    realtime.disconnect,
  ];
  realtime.connect();
  return () => stops.forEach((stop) => stop());
};
