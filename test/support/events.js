import { STALE_KEYS } from '@kettlehour/rules/eventKeys';

/** What each of `people` hears of a change, and `stales(key)` for whether their phone would take that read as stale. */
export const overhear = async (server, { box }, people, change) => {
  const sockets = await Promise.all(people.map((person) => server.connect(person)));
  const drain = async (marker) => {
    await server.write((tx) => tx.announce({ user: people.map(({ id }) => id) }, marker, {}));
    await Promise.all(sockets.map((socket) => socket.next(marker)));
    return sockets.map(({ heard }) => heard.splice(0).filter(({ event }) => event in STALE_KEYS));
  };
  await Promise.all(sockets.map((socket) => socket.ask('box:join', box.id)));
  await drain('before');
  await change();
  const heard = await drain('after');
  for (const socket of sockets) socket.close();
  return heard.map((events) => {
    const keys = events.flatMap(({ event, payload }) => STALE_KEYS[event](payload));
    return { events, stales: (key) => keys.some((start) => start.every((part, index) => part === key[index])) };
  });
};
