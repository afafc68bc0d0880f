import { SHOWING_BALANCES } from '@kettlehour/rules/events';
import { useFileImport } from './fileImport';
import { useMe } from './me';

/** A `useFileImport` flow, which stores only what its preview showed. */
export const useMemberImport = (onDone) => {
  const { box } = useMe();
  const upload = (api, form) =>
    // With `columns`, a file whose headings are unknown is answered with them, and not refused.
    api.memberships.importMembers(box.id, { columns: {}, ...form, impactToken: flow.preview?.token });
  const flow = useFileImport(upload, { refreshes: SHOWING_BALANCES, onDone });
  return flow;
};
