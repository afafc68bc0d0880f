import { loadModules } from '../../dev/loadModules.js';

const subjects = await loadModules(new URL('../../backend/__tests__/access/', import.meta.url));

export const accessTable = Object.assign({}, ...subjects.map((subject) => subject.default));

// The outsider is the admin of another box.
export const CALLERS = ['stranger', 'outsider', 'member', 'coach', 'admin'];
const LEVELS = ['anyone', 'signedIn', 'member', 'staff', 'admin'];

export const allowedCallers = (signature) => {
  const { allow } = accessTable[signature];
  return Array.isArray(allow) ? allow : CALLERS.slice(LEVELS.indexOf(allow));
};

/** A new gym, and a row's valid request as one of the five callers would send it there. */
export const arrangeCall = async (server, signature, callerName) => {
  const [gym, outsider] = await Promise.all([server.createGym(), server.signUp('Otto Berg')]);
  await server.createBox(outsider, { name: 'Harbour Strength' });
  const caller = { ...gym, outsider, stranger: server.stranger }[callerName];
  const actor = callerName === 'stranger' ? gym.member : caller;
  const request = await accessTable[signature].request?.({ server, ...gym, actor });
  return { caller, request: { ...request, params: { id: gym.box.id, ...request?.params } } };
};

export const pathOf = (pattern, { params, query }) => {
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
};

export const sendCall = (caller, signature, request) => {
  const [method, pattern] = signature.split(' ');
  return caller.send(method, pathOf(pattern, request), request.body, request.headers);
};
