/** A switch between one phone and the server. The page's own files still load, as an installed app's do. */
export const networkSwitch = async (context) => {
  const sockets = new Set();
  let isCut = false;
  const refuse = (route) => route.abort('internetdisconnected');

  await context.routeWebSocket(/socket\.io/, (socket) => {
    if (isCut) return socket.close();
    return sockets.add(socket).add(socket.connectToServer());
  });

  return {
    cutNetwork: async () => {
      isCut = true;
      await context.route('**/api/**', refuse);
      await Promise.allSettled([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    restoreNetwork: async () => {
      isCut = false;
      await context.unroute('**/api/**', refuse);
    },
  };
};
