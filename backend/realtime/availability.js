const QUIET_MS = 40;

/** Sends a class's first change at once, and of those that follow closely only the newest. */
export const throttleAvailability = (send) => {
  const bursts = new Map();

  const sendNewest = (sessionId) => {
    const change = bursts.get(sessionId);
    send(change.audience, change.payload);
    setTimeout(() => (bursts.get(sessionId) === change ? bursts.delete(sessionId) : sendNewest(sessionId)), QUIET_MS);
  };

  return (audience, payload) => {
    const newest = bursts.get(payload.sessionId);
    if (newest && payload.version < newest.payload.version) return;
    bursts.set(payload.sessionId, { audience, payload });
    if (!newest) sendNewest(payload.sessionId);
  };
};
