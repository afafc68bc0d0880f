import { id } from '@kettlehour/rules/inputs/fields';
import { parseInput, signedOut } from '@kettlehour/rules/refusal';
import { findCaller, listLiveLogins } from '../database/queries/access.js';
import { member, requireAccess } from '../middleware/access.js';
import { digest } from '../secrets.js';

const ROOM_ACCESS = { box: member(), class: member('classes', 'class') };
const roomId = id();

/** An audience is `{ box, class, user }`: any of them, each an id or a list of ids. */
export const roomsOf = (audience) =>
  Object.entries(audience).flatMap(([kind, ids]) => [ids ?? []].flat().map((each) => `${kind}:${each}`));

export const authenticateSocket = async ({ db, clock }, socket) => {
  const { token } = socket.handshake.auth;
  const caller = typeof token === 'string' && (await findCaller(db, { tokenHash: digest(token), now: clock.now() }));
  if (!caller) throw signedOut();
  socket.data = { userId: caller.userId, loginId: caller.loginId, boxOfRoom: new Map() };
};

export const joinRoom = async ({ db }, socket, kind, input) => {
  const rowId = parseInput(roomId, input);
  const box = await requireAccess(db, socket.data.userId, ROOM_ACCESS[kind], rowId);
  const [room] = roomsOf({ [kind]: rowId });
  socket.data.boxOfRoom.set(room, box.id);
  socket.join(room);
};

const putOut = (socket, room) => {
  socket.data.boxOfRoom.delete(room);
  socket.leave(room);
};

export const leaveRoom = (socket, kind, input) => putOut(socket, roomsOf({ [kind]: parseInput(roomId, input) })[0]);

/** Disconnects sockets whose login has ended, and empties the rooms of boxes that their person has left. */
export const recheckSockets = async ({ db, clock }, sockets) => {
  if (sockets.length === 0) return;
  const loginIds = sockets.map((socket) => socket.data.loginId);
  const logins = await listLiveLogins(db, loginIds, clock.now());
  const boxesOfLogin = new Map(logins.map((login) => [login.id, login.boxIds]));
  for (const socket of sockets) {
    const boxIds = boxesOfLogin.get(socket.data.loginId);
    if (!boxIds) socket.disconnect(true);
    else for (const [room, boxId] of socket.data.boxOfRoom) if (!boxIds.includes(boxId)) putOut(socket, room);
  }
};
