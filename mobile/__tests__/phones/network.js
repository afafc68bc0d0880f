// What lies between the release entry and the in-memory API: axios's adapter, the socket and NetInfo.
import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { io } from 'socket.io-client';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

export const WIFI = { type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.20' } };
export const OTHER_WIFI = { ...WIFI, details: { ipAddress: '10.0.0.7' } };
export const CELLULAR = { type: 'cellular', isConnected: true, details: {} };
export const NO_NETWORK = { type: 'none', isConnected: false, details: null };

const watchers = new Set();
const socket = new EventEmitter();
let network;
let world;
let line;

export const http = jest.fn(async (config) => {
  if (!network.isConnected) throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config);
  const { method, url: path, params, data, headers } = config;
  const request = world.requestWith(() => headers.Authorization?.replace('Bearer ', ''));
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return request({ method: method.toUpperCase(), path, params, body, key: headers['Idempotency-Key'] }).then(
    (answer) => ({ status: answer ? 200 : 204, data: answer }),
    (error) => ({ status: error.status, data: { error } }),
  );
});

// It never tries again by itself, like a real one deep in its backoff.
const connect = async () => {
  await Promise.resolve();
  if (socket.connected) return;
  if (!network.isConnected) return void socket.emit('connect_error');
  socket.auth(({ token }) => (line = world.realtimeWith(() => token)));
  const events = socket.eventNames().filter((event) => event !== 'disconnect');
  for (const event of events) line.on(event, (payload) => socket.emit(event, payload));
  socket.connected = true;
  line.connect();
};

export const dropSocket = () => {
  if (!socket.connected) return socket;
  line.disconnect();
  socket.connected = false;
  socket.emit('disconnect');
  return socket;
};

for (const kind of ['box', 'class']) socket.on(`${kind}:join`, (id) => line.join(kind, id));

axios.defaults.adapter = http;
io.mockImplementation((_url, { auth }) =>
  Object.assign(socket, { active: true, auth, connect, disconnect: dropSocket, emitWithAck: socket.emit }),
);
NetInfo.addEventListener.mockImplementation((watcher) => {
  watchers.add(watcher);
  watcher(network);
  return () => watchers.delete(watcher);
});

export const serve = (gym) => {
  world = gym.world;
  network = WIFI;
};

/** A socket on the old network hears no more, and is not told so. */
export const moveTo = (next) =>
  act(async () => {
    line?.disconnect();
    network = next;
    watchers.forEach((watcher) => watcher(next));
  });
